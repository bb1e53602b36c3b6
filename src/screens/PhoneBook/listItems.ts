import type { EntryScope, PhoneEntry } from '../../shared/utils/phoneEntries';

export interface EntryItem {
  key: string;
  entry: PhoneEntry;
  isFirst: boolean;
  isLast: boolean;
}

export type ListItem = EntryItem | { key: EntryScope; heading: string };

/** One flat array, because the draggable list has no sections. */
export const buildListItems = (
  entries: PhoneEntry[],
  institutionName: string | undefined,
): ListItem[] => {
  const buildGroup = (scope: EntryScope, heading: string): ListItem[] => {
    const items = entries
      .filter(entry => entry.scope === scope)
      .map((entry, index, { length }) => ({
        key: entry.id,
        entry,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    return items.length > 0 ? [{ key: scope, heading }, ...items] : [];
  };
  return [
    ...(institutionName === undefined
      ? []
      : buildGroup('shared', institutionName)),
    ...buildGroup('personal', 'On this device only'),
  ];
};
