import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';

export const GroupLabel = ({ children }: { children: string }) => (
  <AppText
    role="heading"
    variant="label"
    color="textSecondary"
    style={styles.label}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, marginBottom: -spacing.xs, marginLeft: 2 },
});
