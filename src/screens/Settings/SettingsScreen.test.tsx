import { screen } from '@testing-library/react-native';
import {
  openChecklist,
  pressCheckbox,
} from '../../../dev/testing/checklistActions';
import {
  addEntry,
  renderSignedIn,
} from '../../../dev/testing/phoneBookActions';
import { pressButton, queryButton } from '../../../dev/testing/renderApp';
import { TEST_INSTITUTION_NAME } from '../../../dev/testLogin';
import { CONTENT_VERSION } from '../../content';

let services;

const openSettings = async () => {
  await pressButton('Back');
  await pressButton('Settings');
};

const clearPersonalData = async () => {
  await openSettings();
  await pressButton('Clear personal data');
  await pressButton('Clear data');
};

beforeEach(async () => {
  services = await renderSignedIn();
});

test('shows the content version', async () => {
  await openSettings();
  expect(screen.getByText(CONTENT_VERSION)).toBeOnTheScreen();
});

test('shows the institution', async () => {
  await openSettings();

  expect(screen.getByText(TEST_INSTITUTION_NAME)).toBeOnTheScreen();
});

test('shows the disclaimer', async () => {
  await openSettings();
  await pressButton('Disclaimer');
  expect(screen.getByText('For licensed providers')).toBeOnTheScreen();
});

test('clearing removes personal entries, runs and their backups, and keeps shared entries', async () => {
  services.storedValues.set('personalEntries.unreadable', 'Old Pager');
  await addEntry('Pager');
  await pressButton('Back');
  await openChecklist('Postpartum Hemorrhage');
  await pressCheckbox('Massage the fundus');

  await clearPersonalData();

  const storedText = [...services.storedValues.values()].join();
  expect(storedText).not.toMatch(/Pager|postpartum-hemorrhage/);
  expect(storedText).toContain('Blood Bank');
});

test('clearing removes a pending Undo', async () => {
  await addEntry('Pager');
  await pressButton('Edit');
  await pressButton('Delete Pager');
  await clearPersonalData();
  expect(queryButton('Undo')).toBeNull();
});
