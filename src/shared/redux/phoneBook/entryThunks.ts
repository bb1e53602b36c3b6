import type { PhoneEntryValues } from '../../../services/api/types';
import type { EntryScope, PhoneEntry } from '../../utils/phoneEntries';
import { episodesFormat } from '../episodes/episodesFormat';
import { episodesCleared } from '../episodes/episodesSlice';
import { toastShown } from '../overlaysSlice';
import { discardUnreadableData } from '../persistence/storageThunks';
import type { AppThunk } from '../store';
import {
  personalEntriesCleared,
  personalEntriesFormat,
  personalEntriesReordered,
  personalEntryDeleted,
  personalEntryRestored,
  personalEntrySaved,
  selectPersonalEntries,
} from './personalEntriesSlice';
import { selectAllEntries } from './selectors';
import {
  deleteSharedEntry,
  reorderSharedEntries,
  saveSharedEntry,
  type SaveTarget,
} from './sharedEntryThunks';

export interface EntryEdit {
  scope: EntryScope;
  target: SaveTarget;
  values: PhoneEntryValues;
  /** The entry that the editor opened. */
  original: PhoneEntry | undefined;
}

/** After a change of scope, deletes the original last, so that a failure loses neither entry. */
export const saveEntry =
  ({ scope, target, values, original }: EntryEdit): AppThunk<Promise<void>> =>
  async dispatch => {
    if (scope === 'shared') {
      await dispatch(saveSharedEntry(target, values));
      if (original?.scope === 'personal') {
        dispatch(personalEntryDeleted(original.id));
      }
      return;
    }
    const updatedAt = new Date().toISOString();
    dispatch(
      personalEntrySaved({ ...values, id: target.id, scope, updatedAt }),
    );
    if (original?.scope === 'shared') {
      await dispatch(deleteSharedEntry(original.id));
    }
  };

export const deletePersonalEntry =
  (entry: PhoneEntry): AppThunk =>
  (dispatch, getState) => {
    const index = selectPersonalEntries(getState()).findIndex(
      ({ id }) => id === entry.id,
    );
    dispatch(personalEntryDeleted(entry.id));
    dispatch(
      toastShown({
        message: `Deleted ${entry.label}`,
        undoAction: personalEntryRestored({ entry, index }),
      }),
    );
  };

export const reorderEntries =
  (scope: EntryScope, ids: string[]): AppThunk =>
  dispatch => {
    if (scope === 'shared') {
      dispatch(reorderSharedEntries(ids));
    } else {
      dispatch(personalEntriesReordered(ids));
    }
  };

/** Moves `entry` by `offset` positions, and stops at either end of its group. */
export const moveEntry =
  (entry: PhoneEntry, offset: number): AppThunk =>
  (dispatch, getState) => {
    const ids = selectAllEntries(getState())
      .filter(({ scope }) => scope === entry.scope)
      .map(({ id }) => id);
    const otherIds = ids.filter(id => id !== entry.id);
    otherIds.splice(Math.max(0, ids.indexOf(entry.id) + offset), 0, entry.id);
    dispatch(reorderEntries(entry.scope, otherIds));
  };

export const clearPersonalData =
  (): AppThunk<Promise<void>> => async dispatch => {
    dispatch(personalEntriesCleared());
    dispatch(episodesCleared());
    // Replaces any toast whose Undo would bring data back.
    dispatch(toastShown({ message: 'Personal data cleared' }));
    try {
      await dispatch(
        discardUnreadableData([personalEntriesFormat.key, episodesFormat.key]),
      );
    } catch {
      dispatch(
        toastShown({
          message: 'Some personal data could not be cleared. Try again.',
          isWarning: true,
        }),
      );
    }
  };
