import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/spacing';

export const rowStyles = StyleSheet.create({
  target: {
    minHeight: sizes.row,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: spacing.xs,
    marginRight: -6,
  },
  /** Content below the row's target. */
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
