export const PHONE_CATEGORIES = [
  'blood_bank',
  'mtp',
  'code_team',
  'lab',
  'pharmacy',
  'other',
] as const;

export type PhoneCategory = (typeof PHONE_CATEGORIES)[number];
