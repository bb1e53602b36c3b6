import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The room for a sheet or dialog, in points. On iOS, Paper's Surface spreads a
 * style over two nested views, so a percentage or `maxWidth` has the wrong base.
 */
export const useModalBounds = (
  maximumWidth: number,
  margin: number,
): { width: number; maxHeight: number } => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sideInset = Math.max(insets.left, insets.right);
  return {
    width: Math.min(maximumWidth, width - 2 * (sideInset + margin)),
    maxHeight: height - insets.top - 2 * margin,
  };
};
