import { screen } from '@testing-library/react-native';
import { pressCheckbox } from '../../../dev/testing/checklistActions';
import {
  editOnServer,
  renderSignedIn,
} from '../../../dev/testing/phoneBookActions';
import { createCsvDocument } from '../../../dev/testing/phoneBookFactories';
import { pressButton, queryButton } from '../../../dev/testing/renderApp';

const LINES = ['Blood Bank,555 0199', 'NICU,555 0160', 'Chaplain,12'];

let services;

const chooseFile = async (file: object | null) => {
  services.documentPicker.pickSpreadsheet.mockResolvedValue(file);
  await pressButton('Choose file');
};
const listServerNumbers = () =>
  services.backend.phoneBook.entries.map(({ number }) => number);

beforeEach(async () => {
  services = await renderSignedIn();
  await pressButton('Edit');
  await pressButton('Import');
});

test('the preview names each error and changes nothing', async () => {
  await chooseFile(createCsvDocument(LINES));
  expect(screen.getByText('Row 4: Chaplain')).toBeOnTheScreen();
  expect(screen.getByText(/must have 3–20 digits/)).toBeOnTheScreen();
  expect(listServerNumbers()).toEqual(['555 0100']);
});

test('adds new rows and replaces none by default', async () => {
  await chooseFile(createCsvDocument(LINES));
  await pressButton('Add 1 number');
  await pressButton('Done');
  expect(listServerNumbers()).toEqual(['555 0100', '555 0160']);
  expect(queryButton('Edit NICU')).toBeOnTheScreen();
});

test('replaces a changed row that is checked', async () => {
  await chooseFile(createCsvDocument(LINES));
  await pressCheckbox('Replace Blood Bank');
  await pressButton('Add 1 and replace 1');
  expect(listServerNumbers()).toEqual(['555 0199', '555 0160']);
});

test('names a row that another device changed after the preview', async () => {
  await chooseFile(createCsvDocument(LINES));
  await pressCheckbox('Replace Blood Bank');
  await editOnServer(services, { number: '555 0111' });
  await pressButton('Add 1 and replace 1');
  expect(screen.getByText(/^Left out.*: Blood Bank\./)).toBeOnTheScreen();
});

test('keeps the preview after a failed confirmation', async () => {
  await chooseFile(createCsvDocument(LINES));
  services.backend.setFault('unavailable');
  await pressButton('Add 1 number');
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
  expect(queryButton('Add 1 number')).toBeEnabled();
});

test('shows why the server refused a file', async () => {
  await chooseFile(createCsvDocument([], 'Hello'));
  expect(screen.getByText(/^The first row must be/)).toBeOnTheScreen();
});

test('refuses a file over 2 MB without uploading it', async () => {
  const previewImport = jest.spyOn(services.api, 'previewImport');
  await chooseFile({ ...createCsvDocument(LINES), sizeBytes: 3_000_000 });
  expect(screen.getByText(/larger than 2 MB/)).toBeOnTheScreen();
  expect(previewImport).not.toHaveBeenCalled();
});

test('stays ready when the picker is canceled', async () => {
  await chooseFile(null);
  expect(queryButton('Choose file')).toBeEnabled();
});

test('a double tap opens one picker', async () => {
  const { pickSpreadsheet } = services.documentPicker;
  pickSpreadsheet.mockReturnValue(new Promise(() => {}));
  await pressButton('Choose file');
  await pressButton('Choose file');
  expect(pickSpreadsheet).toHaveBeenCalledTimes(1);
});

test('opens the picker again after it fails', async () => {
  services.documentPicker.pickSpreadsheet.mockRejectedValueOnce(new Error());
  await pressButton('Choose file');
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  await chooseFile(createCsvDocument(LINES));
  expect(queryButton('Add 1 number')).toBeOnTheScreen();
});
