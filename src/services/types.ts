import type { PhoneBookApi } from './api/types';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  /** Resolves to null when no token is stored; rejects when the store is unreadable. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Dialer {
  /** Never rejects: a device that cannot call resolves to false. */
  canDial(dialUrl: string): Promise<boolean>;
  dial(dialUrl: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Network {
  /** Calls `listener` with the current state, then after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface Haptics {
  /** A light tick for a recorded check. */
  playConfirmation(): void;
  /** A strong pattern for a timer that has become due. */
  playAlert(): void;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  /** The value to append to a FormData body. */
  formDataPart: Blob | { uri: string; name: string; type: string };
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}

export interface SplashScreen {
  hide(): void;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  dialer: Dialer;
  clipboard: Clipboard;
  network: Network;
  keepAwake: KeepAwake;
  haptics: Haptics;
  documentPicker: DocumentPicker;
  splashScreen: SplashScreen;
}

export interface Services extends DeviceServices {
  api: PhoneBookApi;
}
