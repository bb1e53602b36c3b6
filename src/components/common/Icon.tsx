import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control that holds an icon carries the accessible name. */
export const Icon = ({ name, color = 'primary', size = 24 }: Props) => (
  <MaterialDesignIcons
    name={name}
    size={size}
    color={useColors()[color]}
    aria-hidden
  />
);
