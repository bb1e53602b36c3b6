import { findChecklist } from '../../content';
import type { PhoneEntryValues } from '../../services/api/types';
import { CATEGORY_LABELS } from './phoneCategories';
import { buildDialString, formatNumber } from './phoneNumbers';

export type EntryScope = 'personal' | 'shared';

export interface PhoneEntry extends PhoneEntryValues {
  id: string;
  scope: EntryScope;
  updatedAt: string;
}

/** Prefills the editor for a unit's first number. */
export const BLOOD_BANK_VALUES: Partial<PhoneEntryValues> = {
  label: 'Blood Bank',
  category: 'blood_bank',
};

/** "555 0100 ext. 12 · House phone 55". */
export const formatEntryNumbers = (values: PhoneEntryValues): string =>
  [
    formatNumber(values),
    values.internalCode && `House phone ${values.internalCode}`,
  ]
    .filter(Boolean)
    .join(' · ');

export const formatEntryDetails = (values: PhoneEntryValues): string =>
  `${formatEntryNumbers(values)} · ${CATEGORY_LABELS[values.category]}`;

export const hasSameValues = (
  first: PhoneEntryValues,
  second: PhoneEntryValues,
): boolean =>
  first.label === second.label &&
  formatEntryDetails(first) === formatEntryDetails(second) &&
  String([...first.linkedChecklistIds].sort()) ===
    String([...second.linkedChecklistIds].sort());

/** As the server does: ignores unknown ids, and keeps omitted entries in their order at the end. */
export const sortByIds = <Entry extends { id: string }>(
  entries: Entry[],
  ids: string[],
): Entry[] => {
  const indexById = new Map(ids.map((id, index) => [id, index]));
  const getIndex = ({ id }: Entry): number => indexById.get(id) ?? ids.length;
  return [...entries].sort((a, b) => getIndex(a) - getIndex(b));
};

/** Replaces the entry with the same id, or appends `entry`. */
export const upsertEntry = <Entry extends { id: string }>(
  entries: Entry[],
  entry: Entry,
): Entry[] =>
  entries.some(({ id }) => id === entry.id)
    ? entries.map(other => (other.id === entry.id ? entry : other))
    : [...entries, entry];

/** Keeps the entries whose label, numbers or category contain every word of `query`. A number's separators also split words. */
export const searchEntries = (
  entries: PhoneEntry[],
  query: string,
): PhoneEntry[] => {
  const words = query.toLowerCase().match(/[^\s().-]+/g);
  if (!words) {
    return entries;
  }
  return entries.filter(entry => {
    const text =
      `${entry.label} ${formatEntryDetails(entry)} ${buildDialString(entry)}`.toLowerCase();
    return words.every(word => text.includes(word));
  });
};

export const formatLinkedChecklists = (checklistIds: string[]): string =>
  checklistIds
    .map(id => findChecklist(id)?.title ?? 'A checklist of a newer app version')
    .join(', ');
