import type { Episode, EpisodeRecord } from './model';

export const listRecordsSince = (
  episode: Episode,
  since: number,
): EpisodeRecord[] =>
  episode.records.filter(record => record.recordedAt >= since);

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
    record => record.recordedAt < since,
  );
  const hasRecord = (records: EpisodeRecord[], checklistId: string): boolean =>
    records.some(record => record.checklistId === checklistId);

  const earlierRuns = episode.runs.filter(
    run => run.startedAt < since || hasRecord(earlierRecords, run.checklistId),
  );
  const laterRuns = episode.runs
    .filter(
      run => run.updatedAt >= since || hasRecord(laterRecords, run.checklistId),
    )
    .map(run => ({ ...run, startedAt: Math.max(run.startedAt, since) }));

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
