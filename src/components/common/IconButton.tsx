import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/colors';
import type { PressProps } from './doubleTap';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props extends PressProps {
  icon: IconName;
  accessibilityLabel: string;
  color?: ColorName;
}

export const IconButton = ({
  icon,
  accessibilityLabel,
  color = 'text',
  ...pressProps
}: Props) => (
  <Touchable
    aria-label={accessibilityLabel}

    {...pressProps}
    style={styles.button}
  >
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
