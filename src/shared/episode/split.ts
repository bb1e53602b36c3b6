import type { ChecklistRun, Episode, EpisodeRecord } from './model';

// A time that the user moved earlier must not pass an entry to the earlier patient.
const wasRecordedSince = (record: EpisodeRecord, since: number): boolean =>
  (record.movedFrom ?? record.recordedAt) >= since;

const wasStartedSince = (run: ChecklistRun, since: number): boolean =>
  (run.movedFrom ?? run.startedAt) >= since;

export const listRecordsSince = (
  episode: Episode,
  since: number,
): EpisodeRecord[] =>
  episode.records.filter(record => wasRecordedSince(record, since));

/**
 * Divides an episode that a second patient joined at `since`. A checklist used
 * for both patients gets a run in each part. A part without runs is null.
 */
export const splitEpisode = (
  episode: Episode,
  since: number,
  laterEpisodeId: string,
): { earlier: Episode | null; later: Episode | null } => {
  const laterRecords = listRecordsSince(episode, since);
  const earlierRecords = episode.records.filter(
    record => !wasRecordedSince(record, since),
  );
  const hasRecord = (records: EpisodeRecord[], checklistId: string): boolean =>
    records.some(record => record.checklistId === checklistId);

  const earlierRuns = episode.runs.filter(
    run =>
      !wasStartedSince(run, since) ||
      hasRecord(earlierRecords, run.checklistId),
  );
  const laterRuns = episode.runs
    .filter(
      run => run.updatedAt >= since || hasRecord(laterRecords, run.checklistId),
    )
    .map(run =>
      wasStartedSince(run, since)
        ? run
        : { ...run, startedAt: since, movedFrom: undefined },
    );

  const common = { ...episode, unconfirmedSince: null };
  return {
    earlier:
      earlierRuns.length > 0
        ? { ...common, runs: earlierRuns, records: earlierRecords }
        : null,
    later:
      laterRuns.length > 0
        ? {
            ...common,
            id: laterEpisodeId,
            runs: laterRuns,
            records: laterRecords,
          }
        : null,
  };
};
