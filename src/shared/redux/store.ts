import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore, PERSIST, REHYDRATE, FLUSH } from 'redux-persist';
import type { KeyValueStorage, Services } from '../../services/types';
import { disclaimerFormat, disclaimerSlice } from './disclaimerSlice';
import { episodesFormat } from './episodes/episodesFormat';
import { episodesSlice } from './episodes/episodesSlice';
import { overlaysSlice } from './overlaysSlice';
import { createGuardedStorage } from './persistence/guardedStorage';
import { persistSlice } from './persistence/persistSlice';
import { readStarted, storageSlice } from './persistence/storageSlice';
import { storedFormats } from './persistence/storedFormats';
import {
  personalEntriesFormat,
  personalEntriesSlice,
} from './phoneBook/personalEntriesSlice';
import { sessionFormat, sessionSlice } from './phoneBook/sessionSlice';
import {
  sharedEntriesFormat,
  sharedEntriesSlice,
} from './phoneBook/sharedEntriesSlice';
import { syncSlice } from './phoneBook/syncSlice';

const createRootReducer = (storage: KeyValueStorage) =>
  combineReducers({
    disclaimer: persistSlice(
      disclaimerSlice.reducer,
      disclaimerFormat,
      storage,
    ),
    episodes: persistSlice(episodesSlice.reducer, episodesFormat, storage),
    overlays: overlaysSlice.reducer,
    personalEntries: persistSlice(
      personalEntriesSlice.reducer,
      personalEntriesFormat,
      storage,
    ),
    session: persistSlice(sessionSlice.reducer, sessionFormat, storage),
    sharedEntries: persistSlice(
      sharedEntriesSlice.reducer,
      sharedEntriesFormat,
      storage,
    ),
    storage: storageSlice.reducer,
    sync: syncSlice.reducer,
  });

export const createAppStore = (services: Services) => {
  const storage: KeyValueStorage = createGuardedStorage(
    services.storage,
    () => store,
  );
  const store = configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Immer freezes the state, which already makes a mutation throw.
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
          ignoreState: true,
        },
      }),
  });
  for (const { key } of storedFormats) {
    store.dispatch(readStarted(key));
  }
  return { store, persistor: persistStore(store) };
};

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ReturnType<
  typeof createAppStore
>['store']['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
