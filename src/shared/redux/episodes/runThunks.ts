import uuid from 'react-native-uuid';
import { toastDismissed, toastShown } from '../overlaysSlice';
import type { AppThunk } from '../store';
import { runEnded, runReset, runResumed, runStarted } from './episodesSlice';
import { verifyPatient } from './patientThunks';
import { selectRunStatus } from './selectors';

export const createRunStartedAction = (checklistId: string, now: number) =>
  runStarted({ episodeId: uuid.v4(), runId: uuid.v4(), checklistId, now });

/** Starts or resumes a run in the active episode, and never asks about the patient. */
export const escalateTo =
  (checklistId: string): AppThunk =>
  (dispatch, getState) => {
    const now = Date.now();
    dispatch(
      selectRunStatus(getState(), checklistId) === 'ended'
        ? runResumed({ checklistId, now })
        : createRunStartedAction(checklistId, now),
    );
  };

export const startRun =
  (checklistId: string): AppThunk =>
  dispatch => {
    if (dispatch(verifyPatient('change'))) {
      dispatch(escalateTo(checklistId));
    }
  };

export const endRun =
  (checklistId: string): AppThunk =>
  dispatch => {
    if (!dispatch(verifyPatient('change'))) {
      return;
    }
    const payload = { checklistId, now: Date.now() };
    dispatch(runEnded(payload));
    dispatch(
      toastShown({
        message: 'Ended. The clock and timers have stopped.',
        undoAction: runResumed(payload),
      }),
    );
  };

export const resetRun =
  (checklistId: string): AppThunk =>
  dispatch => {
    dispatch(toastDismissed());
    dispatch(runReset(checklistId));
  };
