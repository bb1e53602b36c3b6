import { StyleSheet } from 'react-native';
import { sizes, spacing } from './spacing';

export const layoutStyles = StyleSheet.create({
  /** A centered column that keeps a readable width on a tablet. */
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1, minWidth: 0 },
});
