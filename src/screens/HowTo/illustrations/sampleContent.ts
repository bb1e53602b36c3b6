import { findItem } from '../../../content';
import type { Item } from '../../../content/schema';

export const SAMPLE_CHECKLIST_ID = 'postpartum-hemorrhage';

export const getSampleItem = (itemId: string): Item => {
  const item = findItem(SAMPLE_CHECKLIST_ID, itemId);
  if (!item) {
    throw new Error(`itemId '${itemId}' is not in '${SAMPLE_CHECKLIST_ID}'`);
  }
  return item;
};

/** A timestamp that reads 03:`minute` in every time zone. */
export const getSampleTime = (minute: number, second = 0): number =>
  new Date(2027, 0, 1, 3, minute, second).getTime();
