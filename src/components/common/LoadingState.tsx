import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';

export const LoadingState = ({ message }: { message: string }) => (
  <View style={styles.container}>
    <ActivityIndicator aria-label={message} />
    <AppText color="textSecondary" isCentered>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.xxl },
});
