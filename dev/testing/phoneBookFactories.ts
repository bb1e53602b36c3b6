import { createEntryValues } from '../seedEntries';

export const createValues = (overrides = {}) =>
  createEntryValues({
    label: 'Blood Bank',
    number: '555 0100',
    category: 'blood_bank',
    ...overrides,
  });

export const createCsvDocument = (lines: string[], header = 'Name,Phone') => {
  const file = new File([[header, ...lines].join('\n')], 'numbers.csv');
  return { name: file.name, sizeBytes: file.size, formDataPart: file };
};
