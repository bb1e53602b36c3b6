import type { MedicationItem } from './schema';

/**
 * Identifies one drug, for one purpose, by one route. Medication items with
 * equal keys share their recorded doses across checklists.
 */
export const getRegimenKey = ({ text, medication }: MedicationItem): string =>
  [medication.drugId, text, medication.route].join('|');
