import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../styles/theme';

interface Props {
  size: number;
  /** A white tile, for use on the brand color. */
  isInverted?: boolean;
}

export const BrandMark = ({ size, isInverted = false }: Props) => {
  const { brand, onBrand } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect
        width={64}
        height={64}
        rx={16}
        fill={isInverted ? onBrand : brand}
      />
      <Path
        d="M8 35h11l6.5-13L35 47 56 17"
        fill="none"
        stroke={isInverted ? brand : onBrand}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};
