import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Episode, EpisodeRecord } from '../../episode/model';
import { findRun, isRunning } from '../../episode/runs';
import { listActiveTimers, type ActiveTimer } from '../../episode/timers';
import type { RootState } from '../store';

const NO_RECORDS: EpisodeRecord[] = [];

export const selectActiveEpisode = (state: RootState): Episode | null =>
  state.episodes.activeEpisode;

export const selectEarlierEpisodes = (state: RootState): Episode[] =>
  state.episodes.earlierEpisodes;

export const selectRecords = (state: RootState): EpisodeRecord[] =>
  selectActiveEpisode(state)?.records ?? NO_RECORDS;

export const selectRun = (state: RootState, checklistId: string) =>
  findRun(selectActiveEpisode(state), checklistId);

export const selectRunStatus = (
  state: RootState,
  checklistId: string,
): 'idle' | 'running' | 'ended' => {
  const run = selectRun(state, checklistId);
  if (!run) {
    return 'idle';
  }
  return isRunning(run) ? 'running' : 'ended';
};

export const selectIsPatientQuestionOpen = (state: RootState): boolean =>
  state.episodes.patientQuestion === 'open';

export const selectActiveTimers = createSelector(
  [selectActiveEpisode],
  listActiveTimers,
  {
    // Keeps the list's identity across a check that starts or cancels no timer.
    memoize: lruMemoize,
    memoizeOptions: {
      resultEqualityCheck: (a: ActiveTimer[], b: ActiveTimer[]) =>
        a.length === b.length &&
        a.every((timer, index) => shallowEqual(timer, b[index])),
    },
  },
);

export const selectRunningChecklistIds = createSelector(
  [selectActiveEpisode],
  episode =>
    (episode?.runs ?? []).filter(isRunning).map(run => run.checklistId),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

export const selectHasRunningChecklist = (state: RootState): boolean =>
  selectRunningChecklistIds(state).length > 0;
