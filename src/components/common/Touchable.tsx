import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../styles/spacing';
import { createPressHandler, type PressProps } from './doubleTap';

interface Props
  extends Omit<PressableProps, 'style' | 'onPress'>, Partial<PressProps> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the minimum target size, a pressed state and double-tap handling. */
export const Touchable = ({
  style,
  onPress,
  ignoresDoubleTap,
  ...pressableProps
}: Props) => (
  <Pressable
    role="button"
    {...pressableProps}
    onPress={createPressHandler({ onPress, ignoresDoubleTap })}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.45 },
});
