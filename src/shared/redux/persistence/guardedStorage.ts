import type { Store } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../../services/types';
import {
  selectHasReadKey,
  selectKeyStatus,
  StorageReadError,
  writeFailed,
  writeRecovered,
} from './storageSlice';

type StatusStore = Pick<
  Store<Parameters<typeof selectKeyStatus>[0]>,
  'dispatch' | 'getState'
>;

const readStorageKey = (
  storage: KeyValueStorage,
  key: string,
): Promise<string | null> =>
  storage.getItem(key).catch(() => {
    throw new StorageReadError(`getItem failed for key '${key}'`);
  });

/**
 * After a failed read, redux-persist writes the initial state over the stored
 * one. This engine drops every write to a key that has not been read, and
 * reports failed writes to the store.
 */
export const createGuardedStorage = (
  storage: KeyValueStorage,
  getStore: () => StatusStore,
): KeyValueStorage => ({
  getItem: key => readStorageKey(storage, key),
  removeItem: key => storage.removeItem(key),
  async setItem(key, value) {
    const { dispatch, getState } = getStore();
    if (!selectHasReadKey(getState(), key)) {
      return;
    }
    try {
      await storage.setItem(key, value);
      if (selectKeyStatus(getState(), key) === 'unwritable') {
        dispatch(writeRecovered(key));
      }
    } catch {
      dispatch(writeFailed(key));
    }
  },
});
