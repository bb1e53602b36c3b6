import type { CareBundle } from '../schema';
import aimObstetricHemorrhage from './aim-obstetric-hemorrhage.json';
import postpartumHemorrhage from './postpartum-hemorrhage.json';

const careBundleFiles: Pick<CareBundle, 'id'>[] = [
  aimObstetricHemorrhage,
  postpartumHemorrhage,
];

/** content.test.ts validates every file against careBundleSchema. */
export const careBundles = careBundleFiles as CareBundle[];

export const getCareBundle = (careBundleId: string): CareBundle => {
  const careBundle = careBundles.find(entry => entry.id === careBundleId);
  if (!careBundle) {
    throw new Error(`careBundleId '${careBundleId}' is not in the content`);
  }
  return careBundle;
};
