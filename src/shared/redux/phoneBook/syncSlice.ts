import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './sessionSlice';

interface SyncState {
  isConnected: boolean;
  /** `pending` until the first refresh after launch, sign-in or a lost connection settles. */
  refreshStatus: 'pending' | 'succeeded' | 'failed';
  /** The sequence number of the last refresh that started. */
  lastRefreshNumber: number;
  /** The cache is at least as new as every refresh up to this number. */
  supersededRefreshNumber: number;
  /** The sequence number of the last sign-in attempt that started. */
  lastSignInNumber: number;
  /** The order that is shown while the server saves it. */
  pendingOrder: string[] | null;
}

const initialState: SyncState = {
  isConnected: true,
  refreshStatus: 'pending',
  lastRefreshNumber: 0,
  supersededRefreshNumber: 0,
  lastSignInNumber: 0,
  pendingOrder: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectionChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      if (state.isConnected !== isConnected) {
        state.isConnected = isConnected;
        state.refreshStatus = 'pending';
      }
    },
    signInStarted(state) {
      state.lastSignInNumber += 1;
    },
    refreshStarted(state) {
      state.lastRefreshNumber += 1;
    },
    refreshSucceeded(state, { payload: refreshNumber }: PayloadAction<number>) {
      state.refreshStatus = 'succeeded';
      state.supersededRefreshNumber = refreshNumber;
    },
    refreshFailed(state) {
      state.refreshStatus = 'failed';
    },
    /** A refresh that is in flight may have been answered before the write. */
    writeSucceeded(state) {
      state.supersededRefreshNumber = state.lastRefreshNumber;
    },
    pendingOrderChanged(state, { payload }: PayloadAction<string[] | null>) {
      state.pendingOrder = payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(signedIn, signedOut), state => {
      state.refreshStatus = 'pending';
      state.supersededRefreshNumber = state.lastRefreshNumber;
      state.pendingOrder = null;
    });
  },
  selectors: {
    selectIsConnected: state => state.isConnected,
    selectSyncStatus: state =>
      state.isConnected ? state.refreshStatus : 'offline',
    selectLastSignInNumber: state => state.lastSignInNumber,
    selectLastRefreshNumber: state => state.lastRefreshNumber,
    selectIsRefreshSuperseded: (state, refreshNumber: number) =>
      refreshNumber <= state.supersededRefreshNumber,
    selectPendingOrder: state => state.pendingOrder,
  },
});

export const {
  connectionChanged,
  signInStarted,
  refreshStarted,
  refreshSucceeded,
  refreshFailed,
  writeSucceeded,
  pendingOrderChanged,
} = syncSlice.actions;
export const {
  selectIsConnected,
  selectSyncStatus,
  selectLastSignInNumber,
  selectLastRefreshNumber,
  selectIsRefreshSuperseded,
  selectPendingOrder,
} = syncSlice.selectors;
