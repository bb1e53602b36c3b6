import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { entryValuesSchema } from '../../../services/api/responseSchemas';
import {
  sortByIds,
  upsertEntry,
  type PhoneEntry,
} from '../../utils/phoneEntries';
import { defineStoredFormat } from '../persistence/storedFormat';

interface PersonalEntriesState {
  entries: PhoneEntry[];
  /** Clearing also applies to stored entries that are read afterwards. */
  supersedesStored: boolean;
}

const initialState: PersonalEntriesState = {
  entries: [],
  supersedesStored: false,
};

export const personalEntriesSlice = createSlice({
  name: 'personalEntries',
  initialState,
  reducers: {
    personalEntrySaved(state, { payload }: PayloadAction<PhoneEntry>) {
      state.entries = upsertEntry(state.entries, payload);
    },
    personalEntryDeleted(state, { payload: entryId }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ id }) => id !== entryId);
    },
    personalEntryRestored(
      state,
      { payload }: PayloadAction<{ entry: PhoneEntry; index: number }>,
    ) {
      state.entries.splice(payload.index, 0, payload.entry);
    },
    personalEntriesReordered(state, { payload: ids }: PayloadAction<string[]>) {
      state.entries = sortByIds(state.entries, ids);
    },
    personalEntriesCleared: () => ({ entries: [], supersedesStored: true }),
  },
  selectors: { selectPersonalEntries: state => state.entries },
});

export const personalEntriesFormat = defineStoredFormat({
  key: personalEntriesSlice.name,
  schema: v.object({
    entries: v.array(
      v.object({
        ...entryValuesSchema.entries,
        id: v.string(),
        scope: v.literal('personal'),
        updatedAt: v.string(),
      }),
    ),
  }),
  merge: (stored, current: PersonalEntriesState) =>
    current.supersedesStored
      ? current
      : {
          ...current,
          entries: current.entries.reduce<PhoneEntry[]>(
            upsertEntry,
            stored.entries,
          ),
        },
});

export const {
  personalEntrySaved,
  personalEntryDeleted,
  personalEntryRestored,
  personalEntriesReordered,
  personalEntriesCleared,
} = personalEntriesSlice.actions;
export const { selectPersonalEntries } = personalEntriesSlice.selectors;
