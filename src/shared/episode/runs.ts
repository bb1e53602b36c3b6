import moment from 'moment';
import { findChecklist, findItem } from '../../content';
import type { ChecklistRun, Episode } from './model';

const RUN_LIFETIME_HOURS = 24;

export const findRun = (
  episode: Episode | null,
  checklistId: string,
): ChecklistRun | undefined =>
  episode?.runs.find(run => run.checklistId === checklistId);

export const isRunning = (run: ChecklistRun): boolean => run.endedAt === null;

/** `runs` must not be empty. Of runs that changed together, the one started later wins. */
export const getLastChangedRun = (runs: ChecklistRun[]): ChecklistRun =>
  runs.reduce((last, run) => (run.updatedAt >= last.updatedAt ? run : last));

export const getElapsedMs = (run: ChecklistRun, now: number): number =>
  Math.max(0, (run.endedAt ?? now) - run.startedAt);

export const getEpisodeStart = (episode: Episode): number =>
  Math.min(...episode.runs.map(run => run.startedAt));

/** From the first start to the last end, or to `now` while any run is running. */
export const getEpisodeElapsedMs = (episode: Episode, now: number): number =>
  Math.max(
    0,
    Math.max(...episode.runs.map(run => run.endedAt ?? now)) -
      getEpisodeStart(episode),
  );

export const isRunExpired = (run: ChecklistRun, now: number): boolean =>
  moment(now).diff(run.updatedAt, 'hours') >= RUN_LIFETIME_HOURS;

/** Removes the matching runs with their records. Returns null when no run is left. */
export const removeRuns = (
  episode: Episode,
  shouldRemove: (run: ChecklistRun) => boolean,
): Episode | null => {
  const runs = episode.runs.filter(run => !shouldRemove(run));
  if (runs.length === 0) {
    return null;
  }
  if (runs.length === episode.runs.length) {
    return episode;
  }
  const records = episode.records.filter(record =>
    runs.some(run => run.checklistId === record.checklistId),
  );
  return { ...episode, runs, records };
};

/** Drops the runs and records that refer to content which an app update removed. */
export const removeUnknownContent = (episode: Episode): Episode | null =>
  removeRuns(
    {
      ...episode,
      records: episode.records.filter(
        record =>
          !('itemId' in record) || findItem(record.checklistId, record.itemId),
      ),
    },
    run => !findChecklist(run.checklistId),
  );
