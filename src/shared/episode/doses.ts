import { weakMapMemoize } from '@reduxjs/toolkit';
import { findDoseGroup, findItem, getChecklist } from '../../content';
import { getRegimenKey } from '../../content/regimen';
import type { MedicationItem } from '../../content/schema';
import { formatClockTime, formatMinutes } from '../utils/time';
import { formatCount } from '../utils/text';
import type { EpisodeRecord, ItemRecord } from './model';

/** A check on a medication item. */
export interface Dose {
  record: ItemRecord;
  item: MedicationItem;
}

export const listDoses = (records: EpisodeRecord[]): Dose[] =>
  records.flatMap(record => {
    if (record.kind !== 'check') {
      return [];
    }
    const item = findItem(record.checklistId, record.itemId);
    return item && 'medication' in item ? [{ record, item }] : [];
  });

/**
 * The doses of the patient that `checklistId` treats: the mother or the newborn.
 * Memoized, because every medication row asks for them after every change.
 */
export const listPatientDoses = weakMapMemoize(
  (records: EpisodeRecord[], checklistId: string): Dose[] => {
    const { patientType } = getChecklist(checklistId);
    return listDoses(records).filter(
      dose => getChecklist(dose.record.checklistId).patientType === patientType,
    );
  },
);

/** True for the same row, in the same checklist or in another. */
export const isSameRegimen = (a: MedicationItem, b: MedicationItem): boolean =>
  getRegimenKey(a) === getRegimenKey(b);

/** Rows without a dose group count only their own doses. */
export const isCountedTogether = (
  a: MedicationItem,
  b: MedicationItem,
): boolean =>
  a.medication.doseGroupId === undefined
    ? isSameRegimen(a, b)
    : a.medication.doseGroupId === b.medication.doseGroupId;

/** The patient's doses that count toward the limit and interval of `item`. */
export const listCountedDoses = (
  records: EpisodeRecord[],
  checklistId: string,
  item: MedicationItem,
): Dose[] =>
  listPatientDoses(records, checklistId).filter(dose =>
    isCountedTogether(item, dose.item),
  );

/** Whether a row of `a` shows a dose of `b`. */
export const isRelatedMedication = (
  a: MedicationItem,
  b: MedicationItem,
): boolean =>
  a.medication.drugId === b.medication.drugId || isCountedTogether(a, b);

export const describeMedication = ({ medication }: MedicationItem): string =>
  `${medication.drug} ${medication.dose} ${medication.route}`;

export const getMaximumDoseCount = (item: MedicationItem): number | undefined =>
  findDoseGroup(item.medication.doseGroupId)?.maximumDoseCount;

const getMinimumIntervalMs = (item: MedicationItem): number =>
  (findDoseGroup(item.medication.doseGroupId)?.minimumIntervalSeconds ?? 0) *
  1000;

/** "2 of 8 doses given", or "2 doses given" when there is no limit or it is exceeded. */
export const describeDoseCount = (
  item: MedicationItem,
  doseCount: number,
): string => {
  const maximum = getMaximumDoseCount(item);
  return maximum === undefined || doseCount > maximum
    ? `${formatCount(doseCount, 'dose')} given`
    : `${doseCount} of ${formatCount(maximum, 'dose')} given`;
};

/** What is wrong with the last of `countedDoses`, which has been recorded anyway. */
export const getLastDoseWarning = (
  item: MedicationItem,
  countedDoses: Dose[],
): string | null => {
  const maximum = getMaximumDoseCount(item);
  if (maximum !== undefined && countedDoses.length > maximum) {
    return `Over the limit: dose ${countedDoses.length}, and the maximum is ${maximum}.`;
  }
  const [previous, last] = countedDoses.slice(-2);
  if (!previous || !last) {
    return null;
  }
  const intervalMs = Math.max(
    0,
    last.record.recordedAt - previous.record.recordedAt,
  );
  const minimumMs = getMinimumIntervalMs(item);
  return intervalMs < minimumMs
    ? `Early dose: ${formatMinutes(intervalMs)} after the one before, and the minimum is ${formatMinutes(minimumMs)}.`
    : null;
};

/** What would be wrong with one more dose at `now`. */
export const getNextDoseWarning = (
  item: MedicationItem,
  countedDoses: Dose[],
  now: number,
): string | null => {
  const last = countedDoses.at(-1);
  if (!last) {
    return null;
  }
  const maximum = getMaximumDoseCount(item);
  if (maximum !== undefined && countedDoses.length >= maximum) {
    return `Limit of ${formatCount(maximum, 'dose')} reached.`;
  }
  const minimumMs = getMinimumIntervalMs(item);
  const earliestAt = last.record.recordedAt + minimumMs;
  return minimumMs > 0 && now < earliestAt
    ? `If repeated: not before ${formatClockTime(earliestAt)}.`
    : null;
};
