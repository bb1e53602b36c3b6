import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWindowLayout } from '../../shared/hooks/useWindowLayout';
import { spacing } from '../../styles/spacing';
import { AppButton } from './AppButton';
import { FooterActions } from './FooterActions';
import { FormContent } from './FormContent';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  title: string;
  /** Stays on screen while the fields scroll. */
  notice: ReactNode;
  submitButtonProps: ComponentProps<typeof AppButton>;
  children: ReactNode;
}

/** The submit button stays above the keyboard. On a phone on its side it moves to the header, to leave room for a field. */
export const FormScreen = ({
  title,
  notice,
  submitButtonProps,
  children,
}: Props) => {
  const isLandscape = useWindowLayout() === 'landscape';
  const header = (
    <ScreenHeader title={title}>
      {isLandscape && (
        <AppButton {...submitButtonProps} style={styles.headerButton} />
      )}
    </ScreenHeader>
  );
  const footer = (notice || !isLandscape) && (
    <FooterActions>
      {notice}
      {!isLandscape && <AppButton {...submitButtonProps} isLarge />}
    </FooterActions>
  );
  return (
    <Screen header={header} footer={footer}>
      <FormContent isLocked={submitButtonProps.isLoading ?? false}>
        {children}
      </FormContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  headerButton: { minWidth: 120, marginRight: spacing.md },
});
