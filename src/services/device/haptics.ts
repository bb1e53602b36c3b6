import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

// Android reads pause and vibration durations in turn; iOS reads only pauses
// between vibrations of a fixed 400 ms. Both produce three pulses.
const ALERT_PATTERN_MS = Platform.select({
  android: [0, 400, 200, 400, 200, 400],
  default: [0, 600, 600],
});

export const haptics: Haptics = {
  playConfirmation: () => trigger('impactLight'),
  // A haptic tap is too weak to notice on a device that is not in the hand.
  playAlert: () => Vibration.vibrate(ALERT_PATTERN_MS),
};
