import uuid from 'react-native-uuid';
import { hasEnded, isIdle } from '../../episode/patientQuestion';
import { toastDismissed, toastShown } from '../overlaysSlice';
import type { AppThunk } from '../store';
import {
  patientQuestionSkipped,
  runEnded,
  runReset,
  runResumed,
  runStarted,
} from './episodesSlice';
import { removeExpiredRuns, verifyPatient } from './patientThunks';
import { selectActiveEpisode, selectRunStatus } from './selectors';

export const createRunStartedAction = (checklistId: string, now: number) =>
  runStarted({ episodeId: uuid.v4(), runId: uuid.v4(), checklistId, now });

export const startRun =
  (checklistId: string): AppThunk =>
  dispatch => {
    if (dispatch(verifyPatient('change'))) {
      dispatch(createRunStartedAction(checklistId, Date.now()));
    }
  };

/** Resuming names the run that the user means, so only 30 idle minutes raise the question. */
export const resumeRun =
  (checklistId: string): AppThunk =>
  dispatch => {
    if (dispatch(verifyPatient('touch'))) {
      dispatch(runResumed({ checklistId, now: Date.now() }));
    }
  };

/**
 * Starts or resumes the run in the active episode, and never asks about the
 * patient. Where the question was due, the episode is marked as unconfirmed.
 */
export const escalateToChecklist =
  (checklistId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(removeExpiredRuns());
    const now = Date.now();
    const episode = selectActiveEpisode(getState());
    if (episode && (isIdle(episode, now) || hasEnded(episode))) {
      dispatch(patientQuestionSkipped({ now }));
    }
    dispatch(
      selectRunStatus(getState(), checklistId) === 'ended'
        ? runResumed({ checklistId, now })
        : createRunStartedAction(checklistId, now),
    );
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
    if (dispatch(verifyPatient('touch'))) {
      dispatch(toastDismissed());
      dispatch(runReset(checklistId));
    }
  };
