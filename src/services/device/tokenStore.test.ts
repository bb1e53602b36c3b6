import * as Keychain from 'react-native-keychain';
import { tokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
    getGenericPassword: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      items.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

test('reads the token that was written', async () => {
  await tokenStore.writeToken('token-1');

  expect(await tokenStore.readToken()).toBe('token-1');
});

test('resolves to null after the token is deleted', async () => {
  await tokenStore.writeToken('token-1');

  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeNull();
});

test('stores the token for this device only, without a biometric prompt', async () => {
  await tokenStore.writeToken('token-1');

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

test('rejects when the keychain is unreadable', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Locked'));

  await expect(tokenStore.readToken()).rejects.toThrow('Locked');
});

test('rejects when the keychain does not store the token', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStore.writeToken('token-1')).rejects.toThrow(
    'returned false',
  );
});
