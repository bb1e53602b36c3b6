import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Episode, EpisodeRecord } from '../../episode/model';
import { findRun, isRunExpired, removeRuns } from '../../episode/runs';
import { splitEpisode } from '../../episode/split';
import type { TimeTarget } from '../../episode/timeline';

export interface EpisodesState {
  activeEpisode: Episode | null;
  earlierEpisodes: Episode[];
  /** "Is this the same patient?" It returns to `unasked` when a run ends. Not stored. */
  patientQuestion: 'unasked' | 'open' | 'answered';
}

type TimedAction<Payload = object> = PayloadAction<Payload & { now: number }>;
type RunAction = TimedAction<{ checklistId: string }>;

const initialState: EpisodesState = {
  activeEpisode: null,
  earlierEpisodes: [],
  patientQuestion: 'unasked',
};

const markChanged = (episode: Episode, checklistId: string, now: number) => {
  episode.lastActiveAt = now;
  const run = findRun(episode, checklistId);
  if (run) {
    run.updatedAt = now;
  }
};

const setRunEnd = (
  { activeEpisode }: EpisodesState,
  { checklistId, now }: RunAction['payload'],
  endedAt: number | null,
) => {
  const run = findRun(activeEpisode, checklistId);
  if (activeEpisode && run) {
    run.endedAt = endedAt === null ? null : Math.max(endedAt, run.startedAt);
    markChanged(activeEpisode, checklistId, now);
  }
};

const getMovedFrom = (firstTime: number, time: number): number | undefined =>
  time === firstTime ? undefined : firstTime;

const moveRecord = (
  episode: Episode,
  record: EpisodeRecord,
  time: number,
  index: number | undefined,
) => {
  const records = episode.records.filter(other => other.id !== record.id);
  const laterIndex = records.findIndex(other => other.recordedAt > time);
  const sortedIndex = laterIndex === -1 ? records.length : laterIndex;
  records.splice(index ?? sortedIndex, 0, {
    ...record,
    recordedAt: time,
    movedFrom: getMovedFrom(record.movedFrom ?? record.recordedAt, time),
  });
  episode.records = records;
};

const archiveActiveEpisode = (state: EpisodesState) => {
  if (state.activeEpisode) {
    state.earlierEpisodes.push(state.activeEpisode);
    state.activeEpisode = null;
  }
};

export const episodesSlice = createSlice({
  name: 'episodes',
  initialState,
  reducers: {
    /** `episodeId` is used only when no episode is active. */
    runStarted(
      state,
      {
        payload: { episodeId, runId, checklistId, now },
      }: TimedAction<{ episodeId: string; runId: string; checklistId: string }>,
    ) {
      state.activeEpisode ??= {
        id: episodeId,
        lastActiveAt: now,
        unconfirmedSince: null,
        runs: [],
        records: [],
      };
      if (!findRun(state.activeEpisode, checklistId)) {
        state.activeEpisode.runs.push({
          id: runId,
          checklistId,
          startedAt: now,
          endedAt: null,
          updatedAt: now,
        });
      }
      markChanged(state.activeEpisode, checklistId, now);
    },
    runEnded(state, { payload }: RunAction) {
      setRunEnd(state, payload, payload.now);
      state.patientQuestion = 'unasked';
    },
    runResumed(state, { payload }: RunAction) {
      setRunEnd(state, payload, null);
    },
    runReset(state, { payload: checklistId }: PayloadAction<string>) {
      state.activeEpisode &&= removeRuns(
        state.activeEpisode,
        run => run.checklistId === checklistId,
      );
    },
    /** Appends the record, or puts a removed one back at `index`. Its run must exist. */
    recordAdded(
      { activeEpisode },
      {
        payload: { record, index, now },
      }: TimedAction<{ record: EpisodeRecord; index?: number }>,
    ) {
      if (activeEpisode && findRun(activeEpisode, record.checklistId)) {
        const { records } = activeEpisode;
        records.splice(index ?? records.length, 0, record);
        markChanged(activeEpisode, record.checklistId, now);
      }
    },
    recordRemoved(
      { activeEpisode },
      { payload: { recordId, now } }: TimedAction<{ recordId: string }>,
    ) {
      const record = activeEpisode?.records.find(({ id }) => id === recordId);
      if (activeEpisode && record) {
        activeEpisode.records.splice(activeEpisode.records.indexOf(record), 1);
        markChanged(activeEpisode, record.checklistId, now);
      }
    },
    /** A record moves to its position in time order, or back to `index` on an undo. */
    timeChanged(
      { activeEpisode },
      {
        payload: { target, time, index, now },
      }: TimedAction<{ target: TimeTarget; time: number; index?: number }>,
    ) {
      const run = activeEpisode?.runs.find(({ id }) => id === target.id);
      const record = activeEpisode?.records.find(({ id }) => id === target.id);
      if (activeEpisode && record) {
        moveRecord(activeEpisode, record, time, index);
        markChanged(activeEpisode, record.checklistId, now);
      } else if (activeEpisode && run && target.field !== 'recordedAt') {
        if (target.field === 'startedAt') {
          run.movedFrom = getMovedFrom(run.movedFrom ?? run.startedAt, time);
        }
        run[target.field] = time;
        markChanged(activeEpisode, run.checklistId, now);
      }
    },
    patientQuestionAsked(state) {
      state.patientQuestion = 'open';
    },
    patientQuestionSkipped(
      { activeEpisode },
      { payload: { now } }: TimedAction,
    ) {
      if (activeEpisode) {
        activeEpisode.unconfirmedSince = now;
      }
    },
    samePatientConfirmed(state, { payload: { now } }: TimedAction) {
      if (state.activeEpisode) {
        state.activeEpisode.lastActiveAt = now;
        state.activeEpisode.unconfirmedSince = null;
      }
      state.patientQuestion = 'answered';
    },
    newPatientChosen(state) {
      archiveActiveEpisode(state);
      state.patientQuestion = 'unasked';
    },
    episodeSplit(
      state,
      {
        payload: { since, laterEpisodeId },
      }: PayloadAction<{ since: number; laterEpisodeId: string }>,
    ) {
      if (state.activeEpisode) {
        const { earlier, later } = splitEpisode(
          state.activeEpisode,
          since,
          laterEpisodeId,
        );
        state.activeEpisode = earlier;
        archiveActiveEpisode(state);
        state.activeEpisode = later;
        state.patientQuestion = 'unasked';
      }
    },
    episodeResumed(
      state,
      { payload: { episodeId, now } }: TimedAction<{ episodeId: string }>,
    ) {
      const episode = state.earlierEpisodes.find(({ id }) => id === episodeId);
      if (episode) {
        state.earlierEpisodes.splice(state.earlierEpisodes.indexOf(episode), 1);
        archiveActiveEpisode(state);
        state.activeEpisode = {
          ...episode,
          lastActiveAt: now,
          unconfirmedSince: null,
        };
        state.patientQuestion = 'answered';
      }
    },
    expiredRunsRemoved(state, { payload: { now } }: TimedAction) {
      const removeExpiredRuns = (episode: Episode) =>
        removeRuns(episode, run => isRunExpired(run, now));
      state.activeEpisode &&= removeExpiredRuns(state.activeEpisode);
      state.earlierEpisodes = state.earlierEpisodes.flatMap(
        episode => removeExpiredRuns(episode) ?? [],
      );
      if (!state.activeEpisode) {
        state.patientQuestion = 'unasked';
      }
    },
    episodesCleared: () => initialState,
  },
});

export const {
  runStarted,
  runEnded,
  runResumed,
  runReset,
  recordAdded,
  recordRemoved,
  timeChanged,
  patientQuestionAsked,
  patientQuestionSkipped,
  episodeSplit,
  samePatientConfirmed,
  newPatientChosen,
  episodeResumed,
  expiredRunsRemoved,
  episodesCleared,
} = episodesSlice.actions;
