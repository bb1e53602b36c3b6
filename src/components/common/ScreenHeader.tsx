import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../shared/hooks/useWindowLayout';
import { sizes, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export const ScreenHeader = ({ title, children }: Props) => {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        accessibilityLabel="Back"
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant={isNarrow ? 'rowTitle' : 'title'}
        isInBar
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.largeButton,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
