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

// react-native-draggable-flatlist causes these on every render of a list in edit mode.
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|outdated JSX transform|InteractionManager has been deprecated/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(message))) {
    logWarning(message, ...details);
  }
};
