import { TurboModuleRegistry } from 'react-native';

// The real library runs on a mock of the native store that iOS excludes from backup.
const storedValues = new Map();
const nativeModule = {
  legacy_multiGet: jest.fn(async ([key]) => [[key, storedValues.get(key)]]),
  legacy_multiSet: async ([[key, value]]) => storedValues.set(key, value),
  legacy_multiRemove: async ([key]) => storedValues.delete(key),
};
jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeModule);
const { storage } = require('./storage');

beforeEach(() => storedValues.clear());

test('writes to the native store that is excluded from backup', async () => {
  await storage.setItem('runs', '[]');

  expect(storedValues.get('runs')).toBe('[]');
});

test('reads a stored value', async () => {
  storedValues.set('runs', '[]');

  expect(await storage.getItem('runs')).toBe('[]');
});

test('resolves to null for a removed key', async () => {
  storedValues.set('runs', '[]');

  await storage.removeItem('runs');

  expect(await storage.getItem('runs')).toBeNull();
});

test('rejects on a read failure instead of reporting no data', async () => {
  nativeModule.legacy_multiGet.mockRejectedValueOnce(new Error('I/O error'));

  await expect(storage.getItem('runs')).rejects.toThrow('I/O error');
});
