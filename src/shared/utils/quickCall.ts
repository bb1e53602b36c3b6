import type { Checklist } from '../../content/schema';
import type { PhoneEntry } from './phoneEntries';

const MAXIMUM_QUICK_CALL_COUNT = 4;

/** Linked entries, then entries in the checklist's default categories, each in phone book order. */
export const listQuickCallEntries = (
  entries: PhoneEntry[],
  checklist: Pick<Checklist, 'id' | 'defaultPhoneCategories'>,
): PhoneEntry[] => {
  const isLinked = (entry: PhoneEntry): boolean =>
    entry.linkedChecklistIds.includes(checklist.id);
  const defaultEntries = entries.filter(
    entry =>
      !isLinked(entry) &&
      checklist.defaultPhoneCategories.includes(entry.category),
  );
  return [...entries.filter(isLinked), ...defaultEntries].slice(
    0,
    MAXIMUM_QUICK_CALL_COUNT,
  );
};
