import { getRegimenKey } from './regimen';
import { createFixture } from './validation/fixtures';

const { row } = createFixture();

test('rows that differ only in id have one regimen key', () => {
  expect(getRegimenKey({ ...row, id: 'other' })).toBe(getRegimenKey(row));
});

test.each([
  ['purpose', { text: 'Second purpose' }],
  ['drug', { medication: { ...row.medication, drugId: 'other' } }],
  ['route', { medication: { ...row.medication, route: 'IM' } }],
])('another %s gives another regimen key', (_name, changes) => {
  expect(getRegimenKey({ ...row, ...changes })).not.toBe(getRegimenKey(row));
});
