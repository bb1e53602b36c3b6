import type {
  DeviceServices,
  DocumentPicker,
  KeyValueStorage,
  Network,
} from '../../src/services/types';

const TOKEN_KEY = 'preview.token';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const network: Network = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    notifyListener();
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

const documentPicker: DocumentPicker = {
  pickSpreadsheet: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? { name: file.name, sizeBytes: file.size, formDataPart: file }
            : null,
        );
      };
      input.click();
    }),
};

const doNothing = (): void => {};

export const createBrowserServices = ({
  canDial,
}: {
  canDial: boolean;
}): DeviceServices => ({
  storage,
  network,
  documentPicker,
  tokenStore: {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: token => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  },
  dialer: {
    canDial: async () => canDial,
    dial: async dialUrl => console.info(dialUrl),
  },
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  keepAwake: { activate: doNothing, deactivate: doNothing },
  haptics: { playConfirmation: doNothing, playAlert: doNothing },
  splashScreen: { hide: doNothing },
});
