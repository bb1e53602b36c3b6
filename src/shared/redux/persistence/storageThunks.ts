import { getStoredState, REHYDRATE, type PersistedState } from 'redux-persist';
import type { AppThunk } from '../store';
import { createGuardedStorage } from './guardedStorage';
import { createPersistConfig } from './persistSlice';
import { readStarted, selectKeyStatus } from './storageSlice';
import { parseStoredState, type StoredFormat } from './storedFormat';
import { storedFormats } from './storedFormats';
import { toastShown } from '../overlaysSlice';

const getBackupKey = (key: string): string => `${key}.unreadable`;

/** Keeps the slice's state as it is, and makes redux-persist write it. */
const resumeWriting = (key: string) => ({ type: REHYDRATE, key });

const retryRead =
  (format: StoredFormat<unknown, unknown>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const { key } = format;
    const guardedStorage = createGuardedStorage(storage, () => ({
      dispatch,
      getState,
    }));
    dispatch(readStarted(key));
    try {
      const storedState = await getStoredState(
        createPersistConfig(format, guardedStorage),
      );
      const payload = parseStoredState(format, storedState as PersistedState);
      dispatch({ type: REHYDRATE, key, payload });
    } catch (err) {
      dispatch({ type: REHYDRATE, key, err });
    }
  };

export const retryStorage = (): AppThunk => (dispatch, getState) => {
  for (const format of storedFormats) {
    const status = selectKeyStatus(getState(), format.key);
    if (status === 'unwritable') {
      dispatch(resumeWriting(format.key));
    } else if (status === 'unreadable' || status === 'corrupt') {
      dispatch(retryRead(format));
    }
  }
};

/** Appends each corrupt value to a backup key, then lets the app write to its key again. */
export const setAsideUnreadableData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const corruptKeys = storedFormats
      .map(format => format.key)
      .filter(key => selectKeyStatus(getState(), key) === 'corrupt');
    try {
      for (const key of corruptKeys) {
        const values = [
          await storage.getItem(getBackupKey(key)),
          await storage.getItem(key),
        ];
        await storage.setItem(
          getBackupKey(key),
          values.filter(value => value !== null).join('\n'),
        );
        dispatch(resumeWriting(key));
      }
    } catch {
      dispatch(
        toastShown({
          message: 'The damaged data could not be set aside. Try again.',
          isWarning: true,
        }),
      );
    }
  };

/** Removes the backups of `keys`, and overwrites their data if it was never read. */
export const discardUnreadableData =
  (keys: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    for (const key of keys) {
      const status = selectKeyStatus(getState(), key);
      if (status === 'unreadable' || status === 'corrupt') {
        dispatch(resumeWriting(key));
      }
    }
    await Promise.all(keys.map(key => storage.removeItem(getBackupKey(key))));
  };
