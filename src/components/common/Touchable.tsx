import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../styles/spacing';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a glove-sized target that shows when it is pressed. */
export const Touchable = ({ style, ...pressableProps }: Props) => (
  <Pressable
    role="button"
    {...pressableProps}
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
