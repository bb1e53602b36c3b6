import { screen } from '@testing-library/react-native';
import {
  addEntry,
  createBackendWith,
  renderSignedIn,
  signIn,
  signOut,
} from '../../../../dev/testing/phoneBookActions';
import {
  advanceTime,
  pressButton,
  queryButton,
  renderHome,
  restartApp,
  setConnected,
} from '../../../../dev/testing/renderApp';
import { createTestServices } from '../../../../dev/testing/testServices';
import storedPhoneBook from '../../../../fixtures/stored-phone-book-v1.json';

const PHONE_BOOK_KEYS = ['session', 'sharedEntries', 'personalEntries'];

test('opens format version 1 whole', async () => {
  const services = createTestServices();
  for (const [key, value] of Object.entries(storedPhoneBook)) {
    services.storedValues.set(key, JSON.stringify(value));
  }
  services.setConnected(false);
  await renderHome(services);
  await pressButton('Phone Book');

  expect(screen.getByText('Riverside Labor and Delivery')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated today 02:41/)).toBeOnTheScreen();
  expect(queryButton('Blood Bank')).toHaveTextContent(/555 0100 ext\. 12/);
  expect(queryButton('Code Blue')).toHaveTextContent(/House phone \*99/);
});

describe('after reads are rejected', () => {
  let services;
  let allowReads;

  const launchWithUnreadableKeys = async (keys: string[]) => {
    const readItem = services.storage.getItem.getMockImplementation();
    allowReads = () => services.storage.getItem.mockImplementation(readItem);
    services.storage.getItem.mockImplementation(key =>
      keys.includes(key) ? Promise.reject(new Error('I/O')) : readItem(key),
    );
    await restartApp(services);
    await pressButton('Phone Book');
  };
  const retryReads = async () => {
    allowReads();
    await pressButton('Retry');
  };
  const signInToLakeside = () => {
    const { api } = createBackendWith([{ label: 'NICU' }], 'Lakeside');
    Object.assign(services.api, api);
    return signIn();
  };

  beforeEach(async () => {
    services = await renderSignedIn();
    await addEntry('Anesthesia');
  });

  test('a retry restores the session, whose token was kept', async () => {
    await launchWithUnreadableKeys(PHONE_BOOK_KEYS);
    await retryReads();
    await advanceTime(100);
    expect(queryButton('Blood Bank')).toBeOnTheScreen();
    expect(screen.queryByText(/read-only/)).toBeNull();
  });

  test('a retry keeps stored and new personal entries', async () => {
    await launchWithUnreadableKeys(PHONE_BOOK_KEYS);
    await addEntry('Pager');
    await retryReads();
    expect(queryButton('Anesthesia')).toBeOnTheScreen();
    expect(queryButton('Pager')).toBeOnTheScreen();
  });

  test('a retry does not bring back a signed-out cache', async () => {
    await launchWithUnreadableKeys(['sharedEntries']);
    await signOut();
    await retryReads();
    expect(queryButton('Blood Bank')).toBeNull();
    expect(services.storedValues.get('sharedEntries')).not.toContain('555');
  });

  test('a retry does not replace a newer sign-in', async () => {
    await launchWithUnreadableKeys(PHONE_BOOK_KEYS);
    await signInToLakeside();
    await setConnected(services, false);
    await retryReads();
    expect(screen.getByText('Lakeside')).toBeOnTheScreen();
    expect(queryButton('Blood Bank')).toBeNull();
  });

  test('the next launch does not pair the stored session with a newer token', async () => {
    await launchWithUnreadableKeys(PHONE_BOOK_KEYS);
    await signInToLakeside();
    allowReads();
    await restartApp(services);
    await pressButton('Phone Book');
    expect(screen.getByText(/^This device was signed out/)).toBeOnTheScreen();
    expect(queryButton(/NICU|Blood Bank/)).toBeNull();
  });
});
