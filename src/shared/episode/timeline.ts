import { findItem, getChecklist } from '../../content';
import type { MedicationItem } from '../../content/schema';
import { formatVolume } from '../utils/text';
import { formatClockTimeWithSeconds, MINUTE_MS } from '../utils/time';
import {
  describeMedication,
  getLastDoseWarning,
  getMaximumDoseCount,
  listCountedDoses,
} from './doses';
import { listItemRecords, sumBloodLoss } from './itemRecords';
import type { ChecklistRun, Episode, EpisodeRecord } from './model';
import { findRun } from './runs';

const MAXIMUM_SHIFT_MINUTES = 12 * 60;

/** The stored time that an entry shows. */
export interface TimeTarget {
  field: 'startedAt' | 'endedAt' | 'recordedAt';
  /** The id of a run, or of a record when `field` is `recordedAt`. */
  id: string;
}

interface Description {
  kind:
    | 'start'
    | 'end'
    | 'check'
    | 'dose'
    | 'lab'
    | 'criticalLab'
    | 'bloodLoss'
    | 'call';
  title: string;
  detail?: string;
  warning?: string;
}

export interface TimelineEntry extends Description {
  target: TimeTarget;
  time: number;
  checklistId: string;
}

const describeDose = (
  item: MedicationItem,
  checklistId: string,
  recordsSoFar: EpisodeRecord[],
): Description => {
  const countedDoses = listCountedDoses(recordsSoFar, checklistId, item);
  const maximum = getMaximumDoseCount(item);
  const isWithinLimit = maximum !== undefined && countedDoses.length <= maximum;
  return {
    kind: 'dose',
    title: describeMedication(item),
    detail: `Dose ${countedDoses.length}${isWithinLimit ? ` of ${maximum}` : ''}`,
    warning: getLastDoseWarning(item, countedDoses) ?? undefined,
  };
};

/** `recordsSoFar` ends with `record`. */
const describeRecord = (
  record: EpisodeRecord,
  recordsSoFar: EpisodeRecord[],
): Description | undefined => {
  if (record.kind === 'call') {
    return {
      kind: 'call',
      title: `Call to ${record.label}`,
      detail: 'Sent to the dialer',
    };
  }
  if (record.kind === 'bloodLoss') {
    return {
      kind: 'bloodLoss',
      title: `Blood loss ${formatVolume(record.volumeMl)}`,
      detail: `Total ${formatVolume(sumBloodLoss(recordsSoFar))}`,
    };
  }
  const item = findItem(record.checklistId, record.itemId);
  if (!item) {
    return undefined;
  }
  if ('medication' in item) {
    return describeDose(item, record.checklistId, recordsSoFar);
  }
  if (record.kind === 'lab') {
    const title = `${item.text}: ${record.labValue}`;
    return 'labOptions' in item && item.criticalLabPrompts?.[record.labValue]
      ? { kind: 'criticalLab', title, detail: 'Critical' }
      : { kind: 'lab', title };
  }
  const checkCount = listItemRecords(
    recordsSoFar,
    record.checklistId,
    item,
  ).length;
  return {
    kind: 'check',
    title: item.text,
    detail: 'isRepeatable' in item ? `Number ${checkCount}` : undefined,
  };
};

const createRunEntry = (
  run: ChecklistRun,
  field: 'startedAt' | 'endedAt',
): TimelineEntry[] => {
  const time = run[field];
  const description: Description =
    field === 'startedAt'
      ? { kind: 'start', title: 'Started' }
      : { kind: 'end', title: 'Ended' };
  const { id, checklistId } = run;
  return time === null
    ? []
    : [{ ...description, target: { field, id }, time, checklistId }];
};

const createRecordEntries = (records: EpisodeRecord[]): TimelineEntry[] =>
  records.flatMap((record, index) => {
    const description = describeRecord(record, records.slice(0, index + 1));
    const { id, recordedAt: time, checklistId } = record;
    return description
      ? [
          {
            ...description,
            target: { field: 'recordedAt', id },
            time,
            checklistId,
          },
        ]
      : [];
  });

/** In time order. At equal times, starts come first and ends last. */
export const buildTimeline = ({ runs, records }: Episode): TimelineEntry[] =>
  [
    ...runs.flatMap(run => createRunEntry(run, 'startedAt')),
    ...createRecordEntries(records),
    ...runs.flatMap(run => createRunEntry(run, 'endedAt')),
  ].sort((a, b) => a.time - b.time);

/** "Dose 2 of 8 · Postpartum Hemorrhage". */
export const describeContext = (
  entry: Pick<TimelineEntry, 'detail' | 'checklistId'>,
  separator = ' · ',
): string =>
  [entry.detail, getChecklist(entry.checklistId).title]
    .filter(part => part !== undefined)
    .join(separator);

/** Plain text for charting, with clock times and no date. */
export const formatTimelineText = (entries: TimelineEntry[]): string =>
  entries
    .map(
      entry =>
        `${formatClockTimeWithSeconds(entry.time)} ${entry.title} (${describeContext(entry, '; ')})`,
    )
    .join('\n');

/** How far `entry` may be moved earlier. An end cannot pass its own start. */
export const getMaximumShiftMinutes = (
  episode: Episode,
  entry: TimelineEntry,
): number => {
  const run = findRun(episode, entry.checklistId);
  return entry.kind === 'end' && run
    ? Math.floor((entry.time - run.startedAt) / MINUTE_MS)
    : MAXIMUM_SHIFT_MINUTES;
};
