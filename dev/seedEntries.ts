import type { PhoneEntryValues } from '../src/services/api/types';

export const createEntryValues = (
  values: Partial<PhoneEntryValues> & Pick<PhoneEntryValues, 'label'>,
): PhoneEntryValues => ({
  number: '',
  extension: null,
  internalCode: null,
  category: 'other',
  linkedChecklistIds: [],
  ...values,
});

/** 555-0100 to 555-0199 are reserved for fiction. */
export const SEED_ENTRIES = (
  [
    {
      label: 'Blood Bank',
      number: '(202) 555-0100',
      extension: '12',
      category: 'blood_bank',
    },
    {
      label: 'MTP',
      number: '(202) 555-0101',
      internalCode: '50101',
      category: 'mtp',
    },
    { label: 'OB Code', internalCode: '*99', category: 'code_team' },
    {
      label: 'Anesthesia',
      number: '(202) 555-0106',
      linkedChecklistIds: ['postpartum-hemorrhage', 'failed-airway'],
    },
    { label: 'Stat Lab', number: '(202) 555-0124', category: 'lab' },
    { label: 'Pharmacy', number: '(202) 555-0126', category: 'pharmacy' },
  ] satisfies Partial<PhoneEntryValues>[]
).map(createEntryValues);
