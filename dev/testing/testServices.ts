import { createFakeBackend } from '../fakeBackend';

/**
 * In-memory services whose device methods are spies. Reuse one set to restart
 * the app on the same device, and one `backend` for several devices.
 */
export const createTestServices = (backend = createFakeBackend()) => {
  const storedValues = new Map<string, string>();
  const networkListeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  let token: string | null = null;

  return {
    backend,
    api: backend.api,
    storedValues,
    setConnected(value: boolean) {
      isConnected = value;
      networkListeners.forEach(listener => listener(value));
    },
    storage: {
      getItem: jest.fn(async (key: string) => storedValues.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => {
        storedValues.set(key, value);
      }),
      removeItem: jest.fn(async (key: string) => {
        storedValues.delete(key);
      }),
    },
    tokenStore: {
      readToken: jest.fn(async () => token),
      writeToken: jest.fn(async (value: string) => {
        token = value;
      }),
      deleteToken: jest.fn(async () => {
        token = null;
      }),
    },
    network: {
      subscribe(listener: (isConnected: boolean) => void) {
        networkListeners.add(listener);
        listener(isConnected);
        return () => {
          networkListeners.delete(listener);
        };
      },
    },
    dialer: {
      canDial: jest.fn(async () => true),
      dial: jest.fn(async () => {}),
    },
    clipboard: { copyText: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    haptics: { playConfirmation: jest.fn(), playAlert: jest.fn() },
    documentPicker: { pickSpreadsheet: jest.fn() },
    splashScreen: { hide: jest.fn() },
  };
};

export type TestServices = ReturnType<typeof createTestServices>;
