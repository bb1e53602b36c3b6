import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The preset's window is as large as a tablet.
const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
