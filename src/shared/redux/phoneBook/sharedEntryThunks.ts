import { getApiFailure } from '../../../services/api/apiError';
import type {
  ImportResult,
  PhoneEntryValues,
  ServerEntry,
} from '../../../services/api/types';
import { describeFailure } from '../../utils/failureMessages';
import { hasSameValues } from '../../utils/phoneEntries';
import { toastShown } from '../overlaysSlice';
import type { AppThunk } from '../store';
import { selectSession, syncTimeRecorded } from './sessionSlice';
import { sendRequest, type ApiRequest } from './sessionThunks';
import {
  sharedEntriesReceived,
  sharedEntriesReordered,
  sharedEntryDeleted,
  sharedEntrySaved,
} from './sharedEntriesSlice';
import {
  pendingOrderChanged,
  refreshFailed,
  refreshStarted,
  refreshSucceeded,
  selectIsRefreshSuperseded,
  selectLastRefreshNumber,
  selectPendingOrder,
  writeSucceeded,
} from './syncSlice';

/** Never rejects: a failure leaves the cache as it is, read-only. */
export const refreshSharedEntries =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const session = selectSession(getState());
    if (!session) {
      return;
    }
    dispatch(refreshStarted());
    const refreshNumber = selectLastRefreshNumber(getState());
    const list = await dispatch(
      sendRequest((api, token) => api.listEntries(token)),
    ).catch(() => null);
    if (selectIsRefreshSuperseded(getState(), refreshNumber)) {
      return;
    }
    if (!list) {
      dispatch(refreshFailed());
      return;
    }
    dispatch(
      sharedEntriesReceived({ sessionId: session.id, entries: list.entries }),
    );
    dispatch(syncTimeRecorded(list.lastSyncAt));
    dispatch(refreshSucceeded(refreshNumber));
  };

/** Refreshes after a failure too, because a write that timed out may have been applied. */
const sendWrite =
  <Result>(request: ApiRequest<Result>): AppThunk<Promise<Result>> =>
  async dispatch => {
    try {
      const result = await dispatch(sendRequest(request));
      dispatch(writeSucceeded());
      return result;
    } finally {
      dispatch(refreshSharedEntries());
    }
  };

/** The entry to write, and the version that the edit is based on: null creates the entry. */
export interface SaveTarget {
  id: string;
  updatedAt: string | null;
}

export const saveSharedEntry =
  (
    { id, updatedAt }: SaveTarget,
    values: PhoneEntryValues,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    const request: ApiRequest<ServerEntry> = (api, token) =>
      (updatedAt === null
        ? api.createEntry(token, { ...values, id })
        : api.updateEntry(token, id, { ...values, updatedAt })
      ).catch(error => {
        // A retry conflicts with its own first attempt if that was applied.
        const failure = getApiFailure(error);
        if (
          failure.kind === 'conflict' &&
          hasSameValues(failure.storedEntry, values)
        ) {
          return failure.storedEntry;
        }
        throw error;
      });
    dispatch(sharedEntrySaved(await dispatch(sendWrite(request))));
  };

/** An entry that another device has already deleted counts as deleted. */
export const deleteSharedEntry =
  (entryId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const request: ApiRequest<void> = (api, token) =>
      api.deleteEntry(token, entryId).catch(error => {
        if (getApiFailure(error).kind !== 'notFound') {
          throw error;
        }
      });
    await dispatch(sendWrite(request));
    dispatch(sharedEntryDeleted(entryId));
  };

const savePendingOrder =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const ids = selectPendingOrder(getState());
    if (!ids) {
      return;
    }
    await dispatch(sendWrite((api, token) => api.reorderEntries(token, ids)));
    dispatch(sharedEntriesReordered(ids));
    if (selectPendingOrder(getState()) !== ids) {
      await dispatch(savePendingOrder());
    }
  };

/** Shows the order at once. One request is in flight at a time, so the last move wins. */
export const reorderSharedEntries =
  (ids: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const isSaving = selectPendingOrder(getState()) !== null;
    dispatch(pendingOrderChanged(ids));
    if (isSaving) {
      return;
    }
    try {
      await dispatch(savePendingOrder());
    } catch (error) {
      dispatch(showFailure('The order was not saved.', error));
    }
    dispatch(pendingOrderChanged(null));
  };

export const restoreChange =
  (changeId: number): AppThunk<Promise<void>> =>
  async dispatch => {
    const entry = await dispatch(
      sendWrite((api, token) => api.restoreChange(token, changeId)),
    );
    dispatch(sharedEntrySaved(entry));
  };

export const confirmImport = (
  importId: string,
  replaceRowNumbers: number[],
): AppThunk<Promise<ImportResult>> =>
  sendWrite((api, token) =>
    api.confirmImport(token, importId, replaceRowNumbers),
  );

export const showFailure = (outcome: string, error: unknown) =>
  toastShown({
    message: `${outcome} ${describeFailure(getApiFailure(error))}`,
    isWarning: true,
  });
