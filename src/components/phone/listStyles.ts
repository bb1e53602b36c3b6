import { StyleSheet } from 'react-native';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';

/** For a virtualized list of `CardCell`s, which must have no gap between them. */
export const listStyles = StyleSheet.create({
  content: { ...layoutStyles.column, gap: 0, paddingTop: 0 },
  block: { gap: spacing.md, paddingTop: spacing.md },
  heading: { paddingVertical: spacing.md },
});
