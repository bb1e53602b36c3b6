import uuid from 'react-native-uuid';
import type { Continuation } from '../../episode/model';
import {
  shouldAskAboutPatient,
  type QuestionTrigger,
} from '../../episode/patientQuestion';
import { getEpisodeStart, isRunExpired } from '../../episode/runs';
import { listRecordsSince } from '../../episode/split';
import { formatClockTime } from '../../utils/time';
import { toastDismissed, toastShown } from '../overlaysSlice';
import type { AppThunk } from '../store';
import {
  episodeResumed,
  episodeSplit,
  expiredRunsRemoved,
  newPatientChosen,
  patientQuestionAsked,
} from './episodesSlice';
import { selectActiveEpisode } from './selectors';

export const removeExpiredRuns = (): AppThunk => (dispatch, getState) => {
  const now = Date.now();
  const { activeEpisode, earlierEpisodes } = getState().episodes;
  const hasExpiredRun = [activeEpisode, ...earlierEpisodes].some(episode =>
    episode?.runs.some(run => isRunExpired(run, now)),
  );
  if (hasExpiredRun) {
    dispatch(expiredRunsRemoved({ now }));
  }
};

/**
 * Opens the question "Is this the same patient?" when it is due. Returns true
 * when the caller may go on, and false while the question is open.
 */
export const verifyPatient =
  (trigger: QuestionTrigger): AppThunk<boolean> =>
  (dispatch, getState) => {
    if (trigger === 'open') {
      dispatch(removeExpiredRuns());
    }
    const { activeEpisode, patientQuestion } = getState().episodes;
    if (patientQuestion === 'open') {
      return false;
    }
    const isAnswered = patientQuestion === 'answered';
    if (
      activeEpisode &&
      shouldAskAboutPatient(activeEpisode, trigger, isAnswered, Date.now())
    ) {
      dispatch(toastDismissed());
      dispatch(patientQuestionAsked());
      return false;
    }
    return true;
  };

export const startNewEpisode = (): AppThunk => (dispatch, getState) => {
  const episode = selectActiveEpisode(getState());
  dispatch(newPatientChosen());
  if (episode) {
    dispatch(
      toastShown({
        message: `New event. The one from ${formatClockTime(getEpisodeStart(episode))} is kept under Events.`,
        undoAction: episodeResumed({ episodeId: episode.id, now: Date.now() }),
      }),
    );
  }
};

export const resumeEpisode =
  (episodeId: string): AppThunk =>
  dispatch => {
    dispatch(episodeResumed({ episodeId, now: Date.now() }));
    // Replaces any toast whose Undo belongs to the episode that was active.
    dispatch(toastShown({ message: 'This is now the current event.' }));
  };

/** Moves what was started or recorded since `since` into a new episode. */
export const moveToNewEpisode =
  (since: number): AppThunk =>
  dispatch => {
    dispatch(episodeSplit({ since, laterEpisodeId: uuid.v4() }));
    dispatch(
      toastShown({
        message: 'New event. The earlier one is kept under Events.',
      }),
    );
  };

/**
 * Answers "Different patient" for a checklist that joined the episode at
 * `since`. Returns false, and changes nothing, when records were made since
 * then: the user must say whose they are.
 */
export const separatePatients =
  (since: number): AppThunk<boolean> =>
  (dispatch, getState) => {
    const episode = selectActiveEpisode(getState());
    if (episode && listRecordsSince(episode, since).length > 0) {
      return false;
    }
    const hasStartedRun = episode?.runs.some(run => run.updatedAt >= since);
    dispatch(hasStartedRun ? moveToNewEpisode(since) : startNewEpisode());
    return true;
  };

/** Returns the continuation when a checklist opened from Home joins an episode without the question. */
export const prepareToOpenChecklist =
  (): AppThunk<Continuation | undefined> => (dispatch, getState) => {
    const isPatientVerified = dispatch(verifyPatient('open'));
    const episode = selectActiveEpisode(getState());
    return isPatientVerified && episode
      ? { episodeId: episode.id, since: Date.now() }
      : undefined;
  };
