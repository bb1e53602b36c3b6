import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  accessibilityLabel,
  onPress,
  color = 'text',
  isDisabled,
}: Props) => (
  <Touchable
    aria-label={accessibilityLabel}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={styles.button}
  >
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
