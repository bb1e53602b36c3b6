import BootSplash from 'react-native-bootsplash';
import { splashScreen } from './splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('hides the splash without an animation', () => {
  splashScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: false });
});
