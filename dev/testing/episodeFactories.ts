import { checklists, listItems } from '../../src/content';
import { MINUTE_MS } from '../../src/shared/utils/time';

let idCount = 0;

const findChecklistId = (itemId: string) =>
  checklists.find(checklist =>
    listItems(checklist).some(item => item.id === itemId),
  )!.id;

/** A check of `itemId`, `minutes` after time zero. */
export const createCheck = (itemId: string, minutes: number) => ({
  id: `record-${++idCount}`,
  kind: 'check' as const,
  checklistId: findChecklistId(itemId),
  itemId,
  recordedAt: minutes * MINUTE_MS,
});

export const createRun = (checklistId: string, overrides = {}) => ({
  id: `run-${++idCount}`,
  checklistId,
  startedAt: 0,
  endedAt: null,
  updatedAt: 0,
  ...overrides,
});

export const createEpisode = (
  runs: ReturnType<typeof createRun>[],
  records: ReturnType<typeof createCheck>[] = [],
) => ({
  id: `episode-${++idCount}`,
  lastActiveAt: 0,
  unconfirmedSince: null,
  runs,
  records,
});
