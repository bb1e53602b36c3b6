import uuid from 'react-native-uuid';
import { hasEnded, isIdle } from '../../episode/patientQuestion';
import { toastDismissed, toastShown } from '../overlaysSlice';
import type { AppThunk } from '../store';
import { runEnded, runReset, runResumed, runStarted } from './episodesSlice';
import { removeExpiredRuns, verifyPatient } from './patientThunks';
import { selectActiveEpisode, selectRunStatus } from './selectors';

export const createRunStartedAction = (checklistId: string, now: number) =>
  runStarted({ episodeId: uuid.v4(), runId: uuid.v4(), checklistId, now });

const startOrResumeRun =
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
      dispatch(startOrResumeRun(checklistId));
    }
  };

/**
 * Starts the run in the active episode, and never asks about the patient.
 * Returns the episode's id where the question was due, so that the checklist
 * can offer "Different patient" without standing in the way.
 */
export const escalateTo =
  (checklistId: string): AppThunk<string | undefined> =>
  (dispatch, getState) => {
    dispatch(removeExpiredRuns());
    const episode = selectActiveEpisode(getState());
    const isUncertain =
      episode && (isIdle(episode, Date.now()) || hasEnded(episode));
    dispatch(startOrResumeRun(checklistId));
    return isUncertain ? episode.id : undefined;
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
