import { findItem } from '../../content';
import type { Item, MedicationItem } from '../../content/schema';
import { isSameRegimen, listPatientDoses } from './doses';
import type { BloodLossRecord, EpisodeRecord, ItemRecord } from './model';

/** A medication item itself, or the medication items that an action gives. */
export const listMedicationItems = (
  checklistId: string,
  item: Item,
): MedicationItem[] => {
  if ('medication' in item) {
    return [item];
  }
  const itemIds = 'medicationItemIds' in item ? item.medicationItemIds : [];
  return (itemIds ?? [])
    .map(itemId => findItem(checklistId, itemId))
    .filter(linked => linked !== undefined && 'medication' in linked);
};

/**
 * The records that make `item` checked, oldest first. For an item that gives a
 * drug, these are the patient's doses of that regimen in any checklist.
 */
export const listItemRecords = (
  records: EpisodeRecord[],
  checklistId: string,
  item: Item,
): ItemRecord[] => {
  const medicationItems = listMedicationItems(checklistId, item);
  if (medicationItems.length === 0) {
    return records.filter(
      (record): record is ItemRecord =>
        'itemId' in record && record.itemId === item.id,
    );
  }
  return listPatientDoses(records, checklistId)
    .filter(dose =>
      medicationItems.some(linked => isSameRegimen(linked, dose.item)),
    )
    .map(dose => dose.record);
};

export const countCheckedItems = (
  records: EpisodeRecord[],
  checklistId: string,
  items: Item[],
): number =>
  items.filter(item => listItemRecords(records, checklistId, item).length > 0)
    .length;

export const listBloodLossRecords = (
  records: EpisodeRecord[],
): BloodLossRecord[] => records.filter(record => record.kind === 'bloodLoss');

export const sumBloodLoss = (records: EpisodeRecord[]): number =>
  listBloodLossRecords(records).reduce(
    (totalMl, record) => totalMl + record.volumeMl,
    0,
  );
