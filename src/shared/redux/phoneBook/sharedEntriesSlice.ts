import {
  createSlice,
  isAnyOf,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import * as v from 'valibot';
import { serverEntrySchema } from '../../../services/api/responseSchemas';
import type { ServerEntry } from '../../../services/api/types';
import {
  sortByIds,
  upsertEntry,
  type PhoneEntry,
} from '../../utils/phoneEntries';
import { defineStoredFormat } from '../persistence/storedFormat';
import { signedIn, signedOut } from './sessionSlice';

interface SharedEntriesState {
  /** The session that downloaded `entries`. No other session shows them. */
  sessionId: string | null;
  entries: PhoneEntry[];
  /** A download, sign-in or sign-out since launch supersedes what is stored. */
  supersedesStored: boolean;
}

const initialState: SharedEntriesState = {
  sessionId: null,
  entries: [],
  supersedesStored: false,
};

const clearedState = { ...initialState, supersedesStored: true };

const toSharedEntry = (entry: ServerEntry): PhoneEntry => ({
  ...entry,
  scope: 'shared',
});

/** Keeps the identity of each unchanged entry, and of the array if nothing changed. */
const reconcileEntries = (
  cachedEntries: PhoneEntry[],
  serverEntries: ServerEntry[],
): PhoneEntry[] => {
  const cachedById = new Map(cachedEntries.map(entry => [entry.id, entry]));
  const entries = serverEntries.map(entry => {
    const cachedEntry = cachedById.get(entry.id);
    return cachedEntry?.updatedAt === entry.updatedAt
      ? cachedEntry
      : toSharedEntry(entry);
  });
  return shallowEqual(entries, cachedEntries) ? cachedEntries : entries;
};

export const sharedEntriesSlice = createSlice({
  name: 'sharedEntries',
  initialState,
  reducers: {
    sharedEntriesReceived(
      state,
      { payload }: PayloadAction<{ sessionId: string; entries: ServerEntry[] }>,
    ) {
      const cachedEntries = (original(state) ?? state).entries;
      state.entries = reconcileEntries(cachedEntries, payload.entries);
      state.sessionId = payload.sessionId;
      state.supersedesStored = true;
    },
    sharedEntrySaved(state, { payload: entry }: PayloadAction<ServerEntry>) {
      const hasNewerVersion = state.entries.some(
        ({ id, updatedAt }) =>
          id === entry.id &&
          Date.parse(updatedAt) >= Date.parse(entry.updatedAt),
      );
      if (!hasNewerVersion) {
        state.entries = upsertEntry(state.entries, toSharedEntry(entry));
      }
    },
    sharedEntryDeleted(state, { payload: entryId }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ id }) => id !== entryId);
    },
    sharedEntriesReordered(state, { payload: ids }: PayloadAction<string[]>) {
      state.entries = sortByIds(state.entries, ids);
    },
    sharedEntriesCleared: () => clearedState,
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => clearedState);
  },
});

export const sharedEntriesFormat = defineStoredFormat({
  key: sharedEntriesSlice.name,
  schema: v.object({
    sessionId: v.nullable(v.string()),
    entries: v.array(
      v.object({ ...serverEntrySchema.entries, scope: v.literal('shared') }),
    ),
  }),
  merge: (stored, current: SharedEntriesState) =>
    current.supersedesStored ? current : { ...current, ...stored },
});

export const {
  sharedEntriesReceived,
  sharedEntrySaved,
  sharedEntryDeleted,
  sharedEntriesReordered,
  sharedEntriesCleared,
} = sharedEntriesSlice.actions;
