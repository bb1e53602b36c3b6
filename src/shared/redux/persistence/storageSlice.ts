import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';

/** The storage engine rejected a read, as opposed to returning invalid data. */
export class StorageReadError extends Error {}

/** In the order of priority for the notice. */
const STORAGE_PROBLEMS = [
  'corrupt',
  'unreadable',
  'unwritable',
  'loading',
] as const;

type KeyStatus = (typeof STORAGE_PROBLEMS)[number] | 'ready';

const initialState: Record<string, KeyStatus> = {};

const classifyReadResult = (error: unknown): KeyStatus => {
  if (!error) {
    return 'ready';
  }
  return error instanceof StorageReadError ? 'unreadable' : 'corrupt';
};

/** The status of each storage key. */
export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    readStarted(state, { payload: key }: PayloadAction<string>) {
      state[key] = 'loading';
    },
    writeFailed(state, { payload: key }: PayloadAction<string>) {
      state[key] = 'unwritable';
    },
    writeRecovered(state, { payload: key }: PayloadAction<string>) {
      state[key] = 'ready';
    },
  },
  extraReducers: builder => {
    builder.addCase<typeof REHYDRATE, RehydrateAction>(
      REHYDRATE,
      (state, { key, err }) => {
        state[key] = classifyReadResult(err);
      },
    );
  },
  selectors: {
    selectKeyStatus: (state, key: string) => state[key],
    /** Until a key has been read, a write would destroy what it holds. */
    selectHasReadKey: (state, key: string) =>
      state[key] === 'ready' || state[key] === 'unwritable',
    selectIsStorageLoading: state => Object.values(state).includes('loading'),
    selectStorageProblem: state =>
      STORAGE_PROBLEMS.find(problem => Object.values(state).includes(problem)),
  },
});

export const { readStarted, writeFailed, writeRecovered } =
  storageSlice.actions;
export const {
  selectKeyStatus,
  selectHasReadKey,
  selectIsStorageLoading,
  selectStorageProblem,
} = storageSlice.selectors;
