import { checklists } from './library';
import doseGroupList from './doseGroups.json';
import release from './version.json';
import type { Checklist, DoseGroup, Item } from './schema';

export { checklists };
export const CONTENT_VERSION: string = release.contentVersion;
export const CARDIAC_ARREST_ID = 'maternal-cardiac-arrest';

const checklistsById = new Map(checklists.map(entry => [entry.id, entry]));
const doseGroups: DoseGroup[] = doseGroupList;

export const findChecklist = (checklistId: string): Checklist | undefined =>
  checklistsById.get(checklistId);

/** For ids from the content or a route. A stored id may be unknown: use findChecklist. */
export const getChecklist = (checklistId: string): Checklist => {
  const checklist = findChecklist(checklistId);
  if (!checklist) {
    throw new Error(`checklistId '${checklistId}' is not in the content`);
  }
  return checklist;
};

export const getSectionItems = ({
  sections: [action, consider, lab, medication],
}: Checklist) => ({
  action: action.items,
  consider: consider.items,
  lab: lab.items,
  medication: medication.items,
});

export const listItems = (checklist: Checklist): Item[] =>
  checklist.sections.flatMap((section): Item[] => section.items);

const itemIndexes = new Map<string, Map<string, Item>>();

/** Indexes a checklist on first use: every row looks up the item of every record. */
export const findItem = (
  checklistId: string,
  itemId: string,
): Item | undefined => {
  const checklist = findChecklist(checklistId);
  if (checklist && !itemIndexes.has(checklistId)) {
    const entries = listItems(checklist).map(item => [item.id, item] as const);
    itemIndexes.set(checklistId, new Map(entries));
  }
  return itemIndexes.get(checklistId)?.get(itemId);
};

/** Cardiac arrest is an escalation from every other maternal checklist. */
export const offersArrest = ({ id, patientType }: Checklist): boolean =>
  patientType === 'maternal' && id !== CARDIAC_ARREST_ID;

export const findDoseGroup = (
  doseGroupId: string | undefined,
): DoseGroup | undefined => doseGroups.find(group => group.id === doseGroupId);
