import { createSelector } from '@reduxjs/toolkit';
import { sortByIds, type PhoneEntry } from '../../utils/phoneEntries';
import type { RootState } from '../store';
import { selectPersonalEntries } from './personalEntriesSlice';
import { selectIsSignedIn, selectSession } from './sessionSlice';
import { selectPendingOrder, selectSyncStatus } from './syncSlice';

const NO_ENTRIES: PhoneEntry[] = [];

/** Whether the cache belongs to the current session. */
const selectHasSharedCache = (state: RootState): boolean =>
  state.sharedEntries.sessionId === selectSession(state)?.id;

export const selectLastSyncAt = (state: RootState): string | null =>
  selectHasSharedCache(state) ? state.session.lastSyncAt : null;

const selectCachedEntries = (state: RootState): PhoneEntry[] =>
  selectHasSharedCache(state) ? state.sharedEntries.entries : NO_ENTRIES;

const selectSharedEntries = createSelector(
  [selectCachedEntries, selectPendingOrder],
  (entries, pendingOrder) => sortByIds(entries, pendingOrder ?? []),
);

export const selectAllEntries = createSelector(
  [selectSharedEntries, selectPersonalEntries],
  (sharedEntries, personalEntries) => [...sharedEntries, ...personalEntries],
);

export const selectEntry = (
  state: RootState,
  entryId: string | undefined,
): PhoneEntry | undefined =>
  selectAllEntries(state).find(({ id }) => id === entryId);

export const selectCanEditShared = (state: RootState): boolean =>
  selectIsSignedIn(state) && selectSyncStatus(state) === 'succeeded';

/** The session's first download is in flight. */
export const selectIsDownloading = (state: RootState): boolean =>
  selectIsSignedIn(state) &&
  selectSyncStatus(state) === 'pending' &&
  !selectHasSharedCache(state);
