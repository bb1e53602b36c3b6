import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import type { KeyValueStorage } from '../../../services/types';
import {
  FORMAT_VERSION,
  parseStoredState,
  type StoredFormat,
} from './storedFormat';

export const createPersistConfig = <State>(
  format: StoredFormat<unknown, State>,
  storage: KeyValueStorage,
): PersistConfig<State> => ({
  key: format.key,
  keyPrefix: '',
  version: FORMAT_VERSION,
  storage,
  // With a timeout, the result of a slow read is discarded.
  timeout: 0,
  whitelist: Object.keys(format.schema.entries),
  migrate: async storedState => parseStoredState(format, storedState),
  stateReconciler: (stored, _previous, current) =>
    format.merge(stored, current),
});

export const persistSlice = <State>(
  reducer: Reducer<State>,
  format: StoredFormat<unknown, State>,
  storage: KeyValueStorage,
) => persistReducer(createPersistConfig(format, storage), reducer);
