import { Platform, TurboModuleRegistry } from 'react-native';

// The real library runs on a mock of its native module.
const pick = jest.fn();
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({ pick });
const { documentPicker } = require('./documentPicker');

const uri = 'content://documents/1';
const createNativeError = code => Object.assign(new Error(code), { code });

test('returns the picked file as a FormData part', async () => {
  pick.mockResolvedValue([{ uri, name: 'a.csv', type: 'text/csv', size: 90 }]);

  expect(await documentPicker.pickSpreadsheet()).toEqual({
    name: 'a.csv',
    sizeBytes: 90,
    formDataPart: { uri, name: 'a.csv', type: 'text/csv' },
  });
});

test('offers CSV and Excel files', async () => {
  pick.mockResolvedValue([{ uri, name: 'a.csv', type: 'text/csv', size: 90 }]);
  const expectedTypes = Platform.select({
    android: [
      'text/csv',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    ],
    ios: [
      'public.comma-separated-values-text',
      'org.openxmlformats.spreadsheetml.sheet',
    ],
  });

  await documentPicker.pickSpreadsheet();

  expect(pick.mock.lastCall[0].type).toEqual(
    expect.arrayContaining(expectedTypes),
  );
});

test('supplies a name and content type when the provider has none', async () => {
  pick.mockResolvedValue([{ uri, name: null, type: null, size: null }]);

  const { formDataPart } = await documentPicker.pickSpreadsheet();

  expect(formDataPart).toEqual({
    uri,
    name: 'Spreadsheet',
    type: 'application/octet-stream',
  });
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});

test('rejects on any other picker error', async () => {
  pick.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow(
    'UNABLE_TO_OPEN_FILE_TYPE',
  );
});
