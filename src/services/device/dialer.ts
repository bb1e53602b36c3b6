import { Linking } from 'react-native';
import type { Dialer } from '../types';

export const dialer: Dialer = {
  // iOS can reject instead of resolving to false on a device without telephony.
  canDial: dialUrl => Linking.canOpenURL(dialUrl).catch(() => false),
  dial: dialUrl => Linking.openURL(dialUrl),
};
