import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from '../types';

export const splashScreen: SplashScreen = {
  // No fade: the splash intercepts touches until its animation ends.
  hide: () => BootSplash.hide({ fade: false }),
};
