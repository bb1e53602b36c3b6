import { keepAwake } from './keepAwake';

let mockIsAwake;
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsAwake = true),
  deactivateKeepAwake: () => (mockIsAwake = false),
}));

test('keeps the screen awake from activate until deactivate', () => {
  keepAwake.activate();
  expect(mockIsAwake).toBe(true);

  keepAwake.deactivate();
  expect(mockIsAwake).toBe(false);
});
