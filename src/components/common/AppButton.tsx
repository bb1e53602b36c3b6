import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import type { ColorName } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/spacing';
import { useColors } from '../../styles/theme';
import { AppText } from './AppText';
import { createPressHandler, type PressProps } from './doubleTap';
import { Icon, type IconName } from './Icon';

interface Props extends PressProps {
  label: string;
  variant?: 'filled' | 'tonal' | 'outlined' | 'text';
  color?: ColorName;
  icon?: IconName;
  /** For the main action of a screen or sheet. */
  isLarge?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for a screen reader. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple, because Paper's Button truncates a label that needs two lines. */
export const AppButton = ({
  label,
  onPress,
  ignoresDoubleTap,
  variant = 'filled',
  color = 'primary',
  icon,
  isLarge = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: Props) => {
  const colors = useColors();
  const contentColor = variant === 'filled' ? 'onPrimary' : color;
  return (
    <TouchableRipple
      accessibilityRole="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={createPressHandler({ onPress, ignoresDoubleTap })}
      borderless
      style={[
        styles.button,
        isLarge && styles.large,
        variant === 'filled' && { backgroundColor: colors[color] },
        variant === 'tonal' && { backgroundColor: colors.primaryContainer },
        variant === 'outlined' && [
          styles.outlined,
          { borderColor: colors[color] },
        ],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {isLoading ? (
          <ActivityIndicator
            size={20}
            color={colors[contentColor]}
            aria-hidden
          />
        ) : (
          icon && <Icon name={icon} color={contentColor} size={22} />
        )}
        <AppText
          variant={isLarge ? 'rowTitle' : 'button'}
          color={contentColor}
          isCentered
          isInBar
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.largeButton },
  outlined: { borderWidth: 1.5 },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
