import { getSectionItems } from '../index';
import type { Checklist } from '../schema';
import { createChecklistRule, listIds, reportViolationIf } from './violations';

const MAXIMUM_ANSWER_ITEM_COUNT = 3;

/** Replaces each linked action with the medication items whose dose checks it. */
const resolveItemIds = (checklist: Checklist, itemIds: string[]): string[] =>
  itemIds.flatMap(
    itemId =>
      getSectionItems(checklist).action.find(item => item.id === itemId)
        ?.medicationItemIds ?? [itemId],
  );

const listRepeatableIds = (checklist: Checklist): string[] => {
  const { action: actions, medication: medications } =
    getSectionItems(checklist);
  return listIds([
    ...actions.filter(item => item.isRepeatable),
    ...medications,
  ]);
};

/** A due timer needs a check that cancels or restarts it, and none that does both. */
export const findTimerViolations = createChecklistRule(checklist => {
  const repeatableIds = listRepeatableIds(checklist);
  return checklist.timers.flatMap(timer => {
    const startIds = resolveItemIds(checklist, timer.startItemIds);
    const cancelIds = resolveItemIds(checklist, timer.cancelItemIds);
    return [
      ...reportViolationIf(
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

/** A check of any row that a timer's chip opens must restart or cancel that timer. */
export const findTimerAnswerViolations = createChecklistRule(checklist =>
  checklist.timers.flatMap(timer => {
    const effectiveIds = [
      ...resolveItemIds(checklist, timer.startItemIds).filter(id =>
        listRepeatableIds(checklist).includes(id),
      ),
      ...resolveItemIds(checklist, timer.cancelItemIds),
    ];
    return [
      ...resolveItemIds(checklist, timer.answerItemIds)
        .filter(id => !effectiveIds.includes(id))
        .map(
          id =>
            `${timer.id}: answer item '${id}' neither restarts nor cancels the timer`,
        ),
      ...reportViolationIf(
        timer.answerItemIds.length > MAXIMUM_ANSWER_ITEM_COUNT,
        `${timer.id}: more than ${MAXIMUM_ANSWER_ITEM_COUNT} answerItemIds`,
      ),
    ];
  }),
);
