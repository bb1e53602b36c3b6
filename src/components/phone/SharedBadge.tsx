import { View } from 'react-native';
import { spacing } from '../../styles/spacing';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';

export const SharedBadge = () => (
  <View style={useStyles().badge}>
    <AppText variant="caption" color="primary">
      Shared
    </AppText>
  </View>
);

const useStyles = createThemedStyles(colors => ({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.primaryContainer,
  },
}));
