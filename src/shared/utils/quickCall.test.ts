import { createValues } from '../../../dev/testing/phoneBookFactories';
import { listQuickCallEntries } from './quickCall';

const checklist = { id: 'pph', defaultPhoneCategories: ['blood_bank', 'mtp'] };

const listLabels = (entries: object[]) =>
  listQuickCallEntries(entries.map(createValues), checklist).map(
    ({ label }) => label,
  );

test('lists linked entries before category matches, each once', () => {
  expect(
    listLabels([
      { label: 'MTP', category: 'mtp' },
      { label: 'Lab', category: 'lab' },
      { label: 'Blood Bank', linkedChecklistIds: ['pph'] },
      { label: 'Anesthesia', category: 'other', linkedChecklistIds: ['pph'] },
    ]),
  ).toEqual(['Blood Bank', 'Anesthesia', 'MTP']);
});

test('lists at most four entries', () => {
  expect(listLabels([...'ABCDE'].map(label => ({ label })))).toEqual([
    ...'ABCD',
  ]);
});
