import type { Checklist } from '../schema';
import { createChecklistRule, listIds, reportIf } from './violations';

/** Replaces each linked action with the medication items whose dose checks it. */
const resolveItemIds = (checklist: Checklist, itemIds: string[]): string[] =>
  itemIds.flatMap(
    itemId =>
      checklist.sections[0].items.find(item => item.id === itemId)
        ?.medicationItemIds ?? [itemId],
  );

/** A due timer needs a check that cancels or restarts it, and none that does both. */
export const findTimerViolations = createChecklistRule(checklist => {
  const [actions, , , medications] = checklist.sections;
  const repeatableIds = listIds([
    ...actions.items.filter(item => item.isRepeatable),
    ...medications.items,
  ]);
  return checklist.timers.flatMap(timer => {
    const startIds = resolveItemIds(checklist, timer.startItemIds);
    const cancelIds = resolveItemIds(checklist, timer.cancelItemIds);
    return [
      ...reportIf(
        cancelIds.length === 0 &&
          !startIds.some(id => repeatableIds.includes(id)),
        `${timer.id}: no cancel item and no repeatable start item`,
      ),
      ...startIds
        .filter(id => cancelIds.includes(id))
        .map(id => `${timer.id}: '${id}' both starts and cancels the timer`),
    ];
  });
});
