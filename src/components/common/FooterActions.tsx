import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';

export const FooterActions = ({ children }: { children: ReactNode }) => (
  <View style={[layoutStyles.column, styles.actions]}>{children}</View>
);

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingVertical: 10 },
});
