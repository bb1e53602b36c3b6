import { freeze, type Reducer } from '@reduxjs/toolkit';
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
  // Immer would otherwise deep-freeze everything stored during the first tap.
  stateReconciler: (stored, _previous, current) =>
    freeze(format.merge(stored, current), true),
});

export const persistSlice = <State>(
  reducer: Reducer<State>,
  format: StoredFormat<unknown, State>,
  storage: KeyValueStorage,
) => persistReducer(createPersistConfig(format, storage), reducer);
