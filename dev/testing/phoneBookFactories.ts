export const createValues = (overrides = {}) => ({
  label: 'Blood Bank',
  number: '555 0100',
  extension: null,
  internalCode: null,
  category: 'blood_bank' as const,
  linkedChecklistIds: [],
  ...overrides,
});

export const createCsvDocument = (lines: string[], header = 'Name,Phone') => {
  const file = new File([[header, ...lines].join('\n')], 'numbers.csv');
  return { name: file.name, sizeBytes: file.size, formDataPart: file };
};
