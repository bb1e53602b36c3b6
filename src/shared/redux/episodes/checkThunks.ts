import type { Item } from '../../../content/schema';
import { getLastDoseWarning, listCountedDoses } from '../../episode/doses';
import { listItemRecords } from '../../episode/itemRecords';
import type { EpisodeRecord } from '../../episode/model';
import { formatClockTime } from '../../utils/time';
import { toastShown } from '../overlaysSlice';
import type { AppThunk, RootState } from '../store';
import { recordRemoved } from './episodesSlice';
import { verifyPatient } from './patientThunks';
import { addRecord, removeRecord } from './recordThunks';
import { selectRecords } from './selectors';

const REPEAT_WINDOW_MS = 2000;

const wasJustRecorded = ({ recordedAt }: EpisodeRecord): boolean =>
  Math.abs(Date.now() - recordedAt) < REPEAT_WINDOW_MS;

const selectLastRecord = (state: RootState, checklistId: string, item: Item) =>
  listItemRecords(selectRecords(state), checklistId, item).at(-1);

/** Records a check or a dose, once per double tap. An early or over-limit dose is recorded with a warning. */
export const checkItem =
  (checklistId: string, item: Item): AppThunk =>
  (dispatch, getState) => {
    const now = Date.now();
    const lastRecord = selectLastRecord(getState(), checklistId, item);
    if (lastRecord && wasJustRecorded(lastRecord)) {
      return;
    }
    const recordId = dispatch(
      addRecord(checklistId, { kind: 'check', itemId: item.id }),
    );
    if (recordId === null || !('medication' in item)) {
      return;
    }
    const warning = getLastDoseWarning(
      item,
      listCountedDoses(selectRecords(getState()), checklistId, item),
    );
    if (warning) {
      dispatch(
        toastShown({
          message: `${item.medication.drug} recorded. ${warning}`,
          isWarning: true,
          undoAction: recordRemoved({ recordId, now }),
        }),
      );
    }
  };

/** A tap on an item that is done once: checks it, or unchecks it with Undo. */
export const toggleItem =
  (checklistId: string, item: Item): AppThunk =>
  (dispatch, getState) => {
    const record = selectLastRecord(getState(), checklistId, item);
    dispatch(
      record
        ? removeRecord(record.id, `Unchecked: ${item.text}`)
        : checkItem(checklistId, item),
    );
  };

/** A tap on an item that repeats. Only the row's own buttons add another record or remove one. */
export const checkFirstTime =
  (checklistId: string, item: Item): AppThunk =>
  (dispatch, getState) => {
    const record = selectLastRecord(getState(), checklistId, item);
    if (!record) {
      dispatch(checkItem(checklistId, item));
    } else if (dispatch(verifyPatient('change')) && !wasJustRecorded(record)) {
      dispatch(
        toastShown({
          message: `Last recorded at ${formatClockTime(record.recordedAt)}. To add another, tap “${'medication' in item ? 'Given' : 'Done'} again”.`,
        }),
      );
    }
  };
