import { findItem, getChecklist } from '../../content';
import type { Item, Timer } from '../../content/schema';
import { listItemRecords, listMedicationItems } from './itemRecords';
import type { ChecklistRun, Episode, ItemRecord } from './model';
import { isRunning } from './runs';

export interface ActiveTimer {
  timer: Timer;
  checklistId: string;
  dueAt: number;
}

const listTimerItems = (checklistId: string, itemIds: string[]): Item[] =>
  itemIds.flatMap(itemId => findItem(checklistId, itemId) ?? []);

const canRepeat = (checklistId: string, item: Item): boolean =>
  'isRepeatable' in item || listMedicationItems(checklistId, item).length > 0;

const findDueTime = (
  { records }: Episode,
  { checklistId, startedAt }: ChecklistRun,
  timer: Timer,
): number | null => {
  const listRecords = (item: Item): ItemRecord[] =>
    listItemRecords(records, checklistId, item);
  const startItems = listTimerItems(checklistId, timer.startItemIds);
  // A dose from another checklist starts the timer only if it came during this run.
  const startIndex = Math.max(
    -1,
    ...startItems
      .flatMap(listRecords)
      .filter(
        record =>
          record.checklistId === checklistId || record.recordedAt >= startedAt,
      )
      .map(record => records.indexOf(record)),
  );
  const startRecord = records[startIndex];
  if (startItems.length > 0 && !startRecord) {
    return null;
  }

  // One-time steps are often checked late, so their order says nothing:
  // "Body born" cancels the timer even when "Head born" is checked after it.
  const isStartedOnce = !startItems.some(item => canRepeat(checklistId, item));
  const isCanceled = listTimerItems(checklistId, timer.cancelItemIds).some(
    item =>
      listRecords(item).some(
        record =>
          records.indexOf(record) >= startIndex ||
          (isStartedOnce && !canRepeat(checklistId, item)),
      ),
  );
  return isCanceled
    ? null
    : (startRecord?.recordedAt ?? startedAt) + timer.durationSeconds * 1000;
};

/** The started, uncanceled timers of all running runs, soonest first. */
export const listActiveTimers = (episode: Episode | null): ActiveTimer[] => {
  if (!episode) {
    return [];
  }
  return episode.runs
    .filter(isRunning)
    .flatMap(run =>
      getChecklist(run.checklistId).timers.flatMap(timer => {
        const dueAt = findDueTime(episode, run, timer);
        return dueAt === null
          ? []
          : [{ timer, checklistId: run.checklistId, dueAt }];
      }),
    )
    .sort((a, b) => a.dueAt - b.dueAt);
};

export const countDueTimers = (timers: ActiveTimer[], now: number): number =>
  timers.filter(({ dueAt }) => dueAt <= now).length;

/**
 * What a checklist shows: its own timers, and the due ones of other checklists.
 * Two checklists can time the same thing from one dose; it is shown once.
 * `timers` is sorted by due time, so its first `dueCount` entries are due.
 */
export const listVisibleTimers = (
  timers: ActiveTimer[],
  dueCount: number,
  checklistId: string,
): ActiveTimer[] => {
  const ownTimers = timers.filter(entry => entry.checklistId === checklistId);
  const isShownAlready = ({ timer, dueAt }: ActiveTimer): boolean =>
    ownTimers.some(
      own => own.timer.label === timer.label && own.dueAt === dueAt,
    );
  return timers.filter(
    (entry, index) =>
      ownTimers.includes(entry) || (index < dueCount && !isShownAlready(entry)),
  );
};

/** The rows that a timer's chip opens, with each drug action replaced by its medication items. */
export const listAnswerItems = ({ timer, checklistId }: ActiveTimer): Item[] =>
  listTimerItems(checklistId, timer.answerItemIds).flatMap((item): Item[] => {
    const medicationItems = listMedicationItems(checklistId, item);
    return medicationItems.length > 0 ? medicationItems : [item];
  });
