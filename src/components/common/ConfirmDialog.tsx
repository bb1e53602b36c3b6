import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useModalBounds } from '../../shared/hooks/useModalBounds';
import { useModalRegistration } from '../../shared/hooks/useModalRegistration';
import { useWindowLayout } from '../../shared/hooks/useWindowLayout';
import { radii, spacing } from '../../styles/spacing';
import { AppButton } from './AppButton';
import { AppText } from './AppText';

const DIALOG_WIDTH = 420;
const LANDSCAPE_DIALOG_WIDTH = 600;

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Details, shown below the message. */
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: Props) => {
  const isLandscape = useWindowLayout() === 'landscape';
  const { width, maxHeight } = useModalBounds(
    isLandscape ? LANDSCAPE_DIALOG_WIDTH : DIALOG_WIDTH,
    spacing.lg,
  );
  useModalRegistration();
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={[styles.dialog, { width }]}>
        <View
          role="alertdialog"
          aria-label={title}
          style={[styles.body, { maxHeight: maxHeight - spacing.xl }]}
        >
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <AppButton
              label={cancelLabel}
              variant="outlined"
              onPress={onCancel}
              style={styles.action}
            />
            <AppButton
              label={confirmLabel}
              color={isDestructive ? 'critical' : 'primary'}
              ignoresDoubleTap
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radii.sheet,
  },
  body: { gap: spacing.lg, padding: 20, paddingTop: 0 },
  content: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: 110 },
});
