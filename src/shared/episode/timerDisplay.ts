import type { Item } from '../../content/schema';
import { listMedicationItems } from './itemRecords';
import { listTimerItems, type ActiveTimer } from './timers';

export const countDueTimers = (timers: ActiveTimer[], now: number): number =>
  timers.filter(({ dueAt }) => dueAt <= now).length;

/** Two checklists can time the same thing; the first entry stands for both. */
export const removeDuplicateTimers = (timers: ActiveTimer[]): ActiveTimer[] =>
  timers.filter(
    ({ timer, dueAt }, index) =>
      index ===
      timers.findIndex(
        other => other.timer.label === timer.label && other.dueAt === dueAt,
      ),
  );

/**
 * What a checklist shows: every due timer, its own first, and its own upcoming
 * ones. `timers` is sorted by due time, so its first `dueCount` entries are due.
 */
export const listVisibleTimers = (
  timers: ActiveTimer[],
  dueCount: number,
  checklistId: string,
): { due: ActiveTimer[]; upcoming: ActiveTimer[] } => {
  const isOwn = (entry: ActiveTimer): boolean =>
    entry.checklistId === checklistId;
  const due = timers.slice(0, dueCount);
  return {
    due: removeDuplicateTimers([
      ...due.filter(isOwn),
      ...due.filter(entry => !isOwn(entry)),
    ]),
    upcoming: timers.slice(dueCount).filter(isOwn),
  };
};

/** The rows that a timer's chip opens, with each drug action replaced by its medication items. */
export const listAnswerItems = ({ timer, checklistId }: ActiveTimer): Item[] =>
  listTimerItems(checklistId, timer.answerItemIds).flatMap((item): Item[] => {
    const medicationItems = listMedicationItems(checklistId, item);
    return medicationItems.length > 0 ? medicationItems : [item];
  });
