import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes } from '../../styles/spacing';

/** A lower bound on what a screen's header, footer and first heading take together. */
const MINIMUM_FRAME_HEIGHT = 200;

/**
 * On mount, the number of rows that fills the window. React then renders again
 * with Infinity, at a priority that does not block taps.
 */
export const useDeferredRowLimit = (): number => {
  const { height } = useWindowDimensions();
  const visibleRowCount = Math.ceil(
    (height - MINIMUM_FRAME_HEIGHT) / sizes.row,
  );
  return useDeferredValue(Infinity, visibleRowCount);
};
