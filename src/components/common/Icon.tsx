import { createIconSet } from '@react-native-vector-icons/common';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import glyphMap from './glyphMap.json';

/** To add a name, run `npm run generate:glyphs -- <name>`. */
export type IconName = keyof typeof glyphMap;

// The map of all the font's glyphs would add 0.2 MB of bytecode.
const MaterialDesignIcons = createIconSet(glyphMap, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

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
