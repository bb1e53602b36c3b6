import { createEntryValues, SEED_ENTRIES } from '../../dev/seedEntries';
import type { PhoneEntryValues } from '../../src/services/api/types';
import { chooseSampleFile, signIn } from '../support/actions';
import type { Device } from '../support/device';
import { seedInstitution } from '../support/institution';

const LONGEST_INSTITUTION_NAME =
  'Riverside Regional Women’s and Children’s Medical Center, Labor and Delivery, North Tower, 4th Floor';

export const LONGEST_LABEL = 'Maternal-Fetal Medicine attending nights';

/** Each field is at its length limit, and all four entries reach the quick-call bar. */
const LONGEST_ENTRIES = [
  LONGEST_LABEL,
  'Massive transfusion protocol coordinator',
  'Obstetric anesthesia attending, weekends',
  'InterventionalRadiologyOnCallCoordinator',
].map(label =>
  createEntryValues({
    label,
    number: '+1 202 555 0100 000 000 000',
    extension: '12345678',
    internalCode: '*123456789',
    category: 'mtp',
    linkedChecklistIds: ['postpartum-hemorrhage', 'amniotic-fluid-embolism'],
  }),
);

/** Ends on the Phone Book of a new institution. */
export const signInWithEntries = async (
  device: Device,
  entries: PhoneEntryValues[] = SEED_ENTRIES,
  institutionName?: string,
) => {
  const institution = await seedInstitution(
    device.servers,
    entries,
    institutionName,
  );
  await signIn(device, institution.login);
  return institution;
};

export const signInWithLongestText = (device: Device) =>
  signInWithEntries(device, LONGEST_ENTRIES, LONGEST_INSTITUTION_NAME);

/** Ends on the result of importing 40 numbers. */
export const importUnitList = async (device: Device) => {
  await signInWithEntries(device, []);
  await device.tapButtons('Import');
  await chooseSampleFile(device, 'unit-list.csv');
  await device.tapButtons('Add 40 numbers');
};
