import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 640;
const NARROW_WINDOW_WIDTH = 360;
const TABLET_SIDE = 700;

/** `landscape` is a phone on its side. A tablet is `tablet` in both orientations. */
export const useWindowLayout = (): 'portrait' | 'landscape' | 'tablet' => {
  const { width, height } = useWindowDimensions();
  if (width >= TABLET_SIDE && height >= SHORT_WINDOW_HEIGHT) {
    return 'tablet';
  }
  return width > height ? 'landscape' : 'portrait';
};

export const useIsShortWindow = (): boolean =>
  useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

export const useIsNarrowWindow = (): boolean =>
  useWindowDimensions().width < NARROW_WINDOW_WIDTH;
