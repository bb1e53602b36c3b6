import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('a confirmation is a light impact', () => {
  haptics.playConfirmation();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});

test('an alert is three vibrations', () => {
  const entriesPerVibration = Platform.OS === 'android' ? 2 : 1;

  haptics.playAlert();

  const [pattern] = Vibration.vibrate.mock.lastCall;
  expect(pattern.length / entriesPerVibration).toBe(3);
});
