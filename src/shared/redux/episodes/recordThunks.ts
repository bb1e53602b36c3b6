import uuid from 'react-native-uuid';
import type { RecordDetails } from '../../episode/model';
import { hasEnded, isIdle } from '../../episode/patientQuestion';
import { getLastChangedRun, isRunning } from '../../episode/runs';
import type { TimelineEntry } from '../../episode/timeline';
import { formatVolume } from '../../utils/text';
import { formatClockTime, MINUTE_MS } from '../../utils/time';
import { selectToast, toastDismissed, toastShown } from '../overlaysSlice';
import type { AppThunk, RootState } from '../store';
import { recordAdded, recordRemoved, timeChanged } from './episodesSlice';
import { verifyPatient } from './patientThunks';
import { createRunStartedAction } from './runThunks';
import { selectActiveEpisode, selectRecords, selectRun } from './selectors';

/** True when the pending Undo would put back a record of the item that is being recorded anew. */
const wouldUndoDuplicate = (
  state: RootState,
  details: RecordDetails,
): boolean => {
  const undoAction = selectToast(state)?.undoAction;
  if (!recordAdded.match(undoAction)) {
    return false;
  }
  const { record } = undoAction.payload;
  return (
    'itemId' in record &&
    'itemId' in details &&
    record.itemId === details.itemId
  );
};

/** Starts the run if it is idle. Returns the record's id, or null when the patient question opens instead. */
export const addRecord =
  (checklistId: string, details: RecordDetails): AppThunk<string | null> =>
  (dispatch, getState, { haptics }) => {
    if (!dispatch(verifyPatient('change'))) {
      return null;
    }
    const now = Date.now();
    if (!selectRun(getState(), checklistId)) {
      dispatch(createRunStartedAction(checklistId, now));
    }
    if (wouldUndoDuplicate(getState(), details)) {
      dispatch(toastDismissed());
    }
    const record = { ...details, id: uuid.v4(), checklistId, recordedAt: now };
    dispatch(recordAdded({ record, now }));
    haptics.playConfirmation();
    return record.id;
  };

/** Shows `message` with an Undo that puts the record back with its original time. */
export const removeRecord =
  (recordId: string, message: string): AppThunk =>
  (dispatch, getState) => {
    const records = selectRecords(getState());
    const index = records.findIndex(({ id }) => id === recordId);
    const record = records[index];
    if (record && dispatch(verifyPatient('change'))) {
      const now = Date.now();
      dispatch(recordRemoved({ recordId, now }));
      dispatch(
        toastShown({
          message,
          undoAction: recordAdded({ record, index, now }),
        }),
      );
    }
  };

export const addBloodLoss =
  (checklistId: string, volumeMl: number): AppThunk =>
  dispatch => {
    const recordId = dispatch(
      addRecord(checklistId, { kind: 'bloodLoss', volumeMl }),
    );
    if (recordId !== null) {
      dispatch(
        toastShown({
          message: `Added ${formatVolume(volumeMl)}`,
          undoAction: recordRemoved({ recordId, now: Date.now() }),
        }),
      );
    }
  };

/** Adds the call to the run that changed last. A call never starts a run or joins an idle episode. */
export const recordCall =
  (label: string): AppThunk =>
  (dispatch, getState) => {
    const now = Date.now();
    const episode = selectActiveEpisode(getState());
    if (episode && !hasEnded(episode) && !isIdle(episode, now)) {
      const { checklistId } = getLastChangedRun(episode.runs.filter(isRunning));
      dispatch(addRecord(checklistId, { kind: 'call', label }));
    }
  };

export const moveTimeEarlier =
  ({ target, time }: TimelineEntry, minutes: number): AppThunk =>
  (dispatch, getState) => {
    if (!dispatch(verifyPatient('touch'))) {
      return;
    }
    const now = Date.now();
    const index = selectRecords(getState()).findIndex(
      ({ id }) => id === target.id,
    );
    const earlierTime = time - minutes * MINUTE_MS;
    dispatch(timeChanged({ target, time: earlierTime, now }));
    dispatch(
      toastShown({
        message: `Moved from ${formatClockTime(time)} to ${formatClockTime(earlierTime)}`,
        undoAction: timeChanged({ target, time, index, now }),
      }),
    );
  };
