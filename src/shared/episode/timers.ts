import { findItem, getChecklist } from '../../content';
import type { Item, Timer } from '../../content/schema';
import { listItemRecords, listMedicationItems } from './itemRecords';
import type { ChecklistRun, Episode } from './model';
import { isRunning } from './runs';

export interface ActiveTimer {
  timer: Timer;
  checklistId: string;
  dueAt: number;
}

export const listTimerItems = (
  checklistId: string,
  itemIds: string[],
): Item[] => itemIds.flatMap(itemId => findItem(checklistId, itemId) ?? []);

const canRepeat = (checklistId: string, item: Item): boolean =>
  'isRepeatable' in item || listMedicationItems(checklistId, item).length > 0;

/** An item, with the checklist that holds it. */
type LocatedItem = [checklistId: string, item: Item];

const locateItems = (checklistId: string, itemIds: string[]): LocatedItem[] =>
  listTimerItems(checklistId, itemIds).map(item => [checklistId, item]);

/**
 * The timer's own cancel items, and the answers to a timer of the same label in
 * another checklist: a delivery started under one checklist is started for all.
 * A recurring timer takes no such answer, which would end its series.
 */
const listCancelItems = (
  { runs }: Episode,
  checklistId: string,
  timer: Timer,
): LocatedItem[] => {
  const ownItems = locateItems(checklistId, timer.cancelItemIds);
  const isRecurring = listTimerItems(checklistId, timer.startItemIds).some(
    item => 'isRepeatable' in item,
  );
  if (isRecurring) {
    return ownItems;
  }
  const { patientType } = getChecklist(checklistId);
  const otherAnswers = runs
    .map(run => getChecklist(run.checklistId))
    .filter(
      other => other.id !== checklistId && other.patientType === patientType,
    )
    .flatMap(other =>
      other.timers
        .filter(({ label }) => label === timer.label)
        .flatMap(({ answerItemIds }) => locateItems(other.id, answerItemIds)),
    );
  return [...ownItems, ...otherAnswers];
};

const findDueTime = (
  episode: Episode,
  { checklistId, startedAt }: ChecklistRun,
  timer: Timer,
): number | null => {
  const { records } = episode;
  const startItems = locateItems(checklistId, timer.startItemIds);
  // A dose from another checklist starts the timer only if it came during this run.
  const startRecord = startItems
    .flatMap(located => listItemRecords(records, ...located))
    .filter(
      record =>
        record.checklistId === checklistId || record.recordedAt >= startedAt,
    )
    .sort((a, b) => records.indexOf(a) - records.indexOf(b))
    .at(-1);
  if (startItems.length > 0 && !startRecord) {
    return null;
  }

  const startIndex = startRecord ? records.indexOf(startRecord) : -1;
  // One-time steps are often checked late, so their order says nothing:
  // "Body born" cancels the timer even when "Head born" is checked after it.
  const isStartedOnce = !startItems.some(located => canRepeat(...located));
  // A dose in another checklist from before the timer's own span does not answer it.
  const earliestAnswerAt = startedAt - timer.durationSeconds * 1000;
  const isCanceled = listCancelItems(episode, checklistId, timer).some(
    located =>
      listItemRecords(records, ...located).some(
        record =>
          (isStartedOnce && !canRepeat(...located)) ||
          (records.indexOf(record) > startIndex &&
            (record.checklistId === checklistId ||
              record.recordedAt >= earliestAnswerAt)),
      ),
  );
  return isCanceled
    ? null
    : (startRecord?.recordedAt ?? startedAt) + timer.durationSeconds * 1000;
};

const isOneTime = ({ timer, checklistId }: ActiveTimer): boolean =>
  !listTimerItems(checklistId, timer.startItemIds).some(item =>
    canRepeat(checklistId, item),
  );

/** An escalation must not restart a deadline: one-time timers with one label share the earliest. */
const shareDeadline = (
  entry: ActiveTimer,
  timers: ActiveTimer[],
): ActiveTimer => {
  if (!isOneTime(entry)) {
    return entry;
  }
  const dueTimes = timers
    .filter(
      other =>
        other.timer.label === entry.timer.label &&
        isOneTime(other) &&
        getChecklist(other.checklistId).patientType ===
          getChecklist(entry.checklistId).patientType,
    )
    .map(other => other.dueAt);
  return { ...entry, dueAt: Math.min(...dueTimes) };
};

/** The started, uncanceled timers of all running runs, soonest first. */
export const listActiveTimers = (episode: Episode | null): ActiveTimer[] => {
  if (!episode) {
    return [];
  }
  const timers = episode.runs.filter(isRunning).flatMap(run =>
    getChecklist(run.checklistId).timers.flatMap(timer => {
      const dueAt = findDueTime(episode, run, timer);
      return dueAt === null
        ? []
        : [{ timer, checklistId: run.checklistId, dueAt }];
    }),
  );
  return timers
    .map(entry => shareDeadline(entry, timers))
    .sort((a, b) => a.dueAt - b.dueAt);
};
