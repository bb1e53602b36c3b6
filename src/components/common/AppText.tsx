import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import {
  BAR_FONT_SCALE_LIMIT,
  typography,
  type TextVariant,
} from '../../styles/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits font scaling. Never set it on clinical text. */
  isInBar?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isInBar = false,
  style,
  ...textProps
}: Props) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={isInBar ? BAR_FONT_SCALE_LIMIT : undefined}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && CENTERED,
        style,
      ]}
    />
  );
};

const CENTERED = { textAlign: 'center' } as const;
