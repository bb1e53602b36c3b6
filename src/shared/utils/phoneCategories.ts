export const PHONE_CATEGORIES = [
  'blood_bank',
  'mtp',
  'code_team',
  'lab',
  'pharmacy',
  'other',
] as const;

export type PhoneCategory = (typeof PHONE_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<PhoneCategory, string> = {
  blood_bank: 'Blood bank',
  mtp: 'Massive transfusion',
  code_team: 'Code team',
  lab: 'Lab',
  pharmacy: 'Pharmacy',
  other: 'Other',
};
