import { screen } from '@testing-library/react-native';
import {
  openChecklist,
  pressCheckbox,
} from '../../../dev/testing/checklistActions';
import {
  addEntry,
  changeOnServer,
  createBackendWith,
  editOnServer,
  pullToRefresh,
  renderSignedIn,
  signIn,
  signOut,
} from '../../../dev/testing/phoneBookActions';
import {
  advanceTime,
  pressButton,
  queryButton,
  restartApp,
  setAppState,
  setConnected,
} from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../shared/utils/time';

const SIGNED_OUT = /^This device was signed out/;
const READ_ONLY = /read-only\. Last updated today 03:12/;

let services;

const getStoredText = () => [...services.storedValues.values()].join();

const relaunchPhoneBook = async () => {
  await restartApp(services);
  await pressButton('Phone Book');
};

/** Starts a refresh whose response, the list as it is now, arrives after `delayMs`. */
const startSlowRefresh = async (delayMs: number) => {
  const { listEntries } = services.api;
  jest
    .spyOn(services.api, 'listEntries')
    .mockImplementationOnce(async token => {
      const list = await listEntries(token);
      await new Promise(resolve => setTimeout(resolve, delayMs));
      return list;
    });
  await pullToRefresh();
};

beforeEach(async () => {
  services = await renderSignedIn();
});

describe('refresh', () => {
  test('shows an edit from another device at once', async () => {
    await editOnServer(services, { number: '555 0199' });
    expect(queryButton('Blood Bank')).toHaveTextContent(/555 0199/);
  });

  test.each([
    [
      'in the background',
      value => setAppState(value ? 'active' : 'background'),
    ],
    ['offline', value => setConnected(services, value)],
  ])('closes the socket %s, and catches up after', async (_, setActive) => {
    await setActive(false);
    expect(services.backend.getSubscriberCount()).toBe(0);
    await editOnServer(services, { number: '555 0199' });
    await setActive(true);
    expect(queryButton('Blood Bank')).toHaveTextContent(/555 0199/);
  });

  test('works by pulling where WebSockets are blocked', async () => {
    jest.spyOn(services.api, 'subscribe').mockReturnValue(() => {});
    await relaunchPhoneBook();
    await editOnServer(services, { number: '555 0199' });
    await pullToRefresh();
    expect(queryButton('Blood Bank')).toHaveTextContent(/555 0199/);
  });

  test('catches up within a minute after the refresh for an edit fails', async () => {
    services.backend.setFault('unavailable');
    await editOnServer(services, { number: '555 0199' });
    services.backend.setFault(null);
    await advanceTime(MINUTE_MS);
    expect(queryButton('Blood Bank')).toHaveTextContent(/555 0199/);
  });

  test('does not poll in the background', async () => {
    const listEntries = jest.spyOn(services.api, 'listEntries');
    await setAppState('background');
    await advanceTime(MINUTE_MS);
    expect(listEntries).not.toHaveBeenCalled();
  });

  test('writes no entries to storage when nothing changed', async () => {
    services.storage.setItem.mockClear();
    await pullToRefresh();
    expect(services.storage.setItem.mock.calls.map(([key]) => key)).toEqual([
      'session',
    ]);
  });

  test('ignores a response that arrives after a newer one', async () => {
    await startSlowRefresh(5000);
    await editOnServer(services, { number: '555 0199' });
    await advanceTime(5000);
    expect(queryButton('Blood Bank')).toHaveTextContent(/555 0199/);
  });

  test('shows the cache at launch while the server hangs', async () => {
    services.backend.setFault('timeout');
    await relaunchPhoneBook();
    expect(queryButton('Blood Bank')).toBeOnTheScreen();
  });

  test('keeps the cache read-only behind a captive portal, until a retry succeeds', async () => {
    services.backend.setFault('unavailable');
    await pullToRefresh();
    expect(queryButton('Blood Bank')).toBeOnTheScreen();
    expect(screen.getByText(READ_ONLY)).toBeOnTheScreen();

    services.backend.setFault(null);
    await pressButton('Try again');
    expect(screen.queryByText(READ_ONLY)).toBeNull();
  });
});

describe('a 401', () => {
  beforeEach(() => changeOnServer(services.backend.revokeSessions));

  test('clears the cache and the token', async () => {
    expect(queryButton('Blood Bank')).toBeNull();
    expect(getStoredText()).not.toContain('555 0100');
    expect(await services.tokenStore.readToken()).toBeNull();
  });

  test('is reported on Phone Book and Home until it is dismissed', async () => {
    expect(screen.getByText(SIGNED_OUT)).toBeOnTheScreen();
    await restartApp(services);
    expect(screen.getByText(SIGNED_OUT)).toBeOnTheScreen();
    await pressButton('Dismiss');
    expect(screen.queryByText(SIGNED_OUT)).toBeNull();
  });
});

describe('sign-out', () => {
  test('revokes the token', async () => {
    const signOutSpy = jest.spyOn(services.api, 'signOut');
    await signOut();
    await expect(signOutSpy.mock.results[0].value).resolves.toBeUndefined();
  });

  test('closes the socket', async () => {
    await signOut();

    expect(services.backend.getSubscriberCount()).toBe(0);
  });

  test('succeeds on the device while the server hangs', async () => {
    services.backend.setFault('timeout');
    await signOut();
    expect(getStoredText()).not.toContain('555 0100');
    expect(await services.tokenStore.readToken()).toBeNull();
  });

  test('is not undone by a response that arrives later', async () => {
    await startSlowRefresh(5000);
    await signOut();
    await advanceTime(5000);
    expect(getStoredText()).not.toContain('555 0100');
  });

  test('and a sign-in to another institution show only its entries', async () => {
    await startSlowRefresh(5000);
    await signOut();
    Object.assign(
      services.api,
      createBackendWith([{ label: 'NICU' }], 'Lakeside').api,
    );
    await signIn();
    await advanceTime(5000);
    expect(screen.getByText('Lakeside')).toBeOnTheScreen();
    expect(queryButton('NICU')).toBeOnTheScreen();
    expect(queryButton('Blood Bank')).toBeNull();
  });
});

describe('keychain', () => {
  test('when unreadable, counts as offline and sends no request', async () => {
    const listEntries = jest.spyOn(services.api, 'listEntries');
    services.tokenStore.readToken.mockRejectedValue(new Error('locked'));
    await relaunchPhoneBook();
    expect(listEntries).not.toHaveBeenCalled();
    expect(screen.getByText(READ_ONLY)).toBeOnTheScreen();
    expect(queryButton('Blood Bank')).toBeOnTheScreen();
  });

  test('without the token, ends the session', async () => {
    await services.tokenStore.deleteToken();
    await restartApp(services);
    expect(screen.getByText(SIGNED_OUT)).toBeOnTheScreen();
  });

  test('loses a token that survived an uninstall', async () => {
    services.storedValues.delete('session');
    await restartApp(services);
    expect(await services.tokenStore.readToken()).toBeNull();
  });
});

describe('privacy', () => {
  test('the token never reaches storage', async () => {
    await setAppState('background');
    expect(await services.tokenStore.readToken()).toContain('fake-token');
    expect(services.storage.setItem.mock.calls.join()).not.toContain(
      'fake-token',
    );
  });

  test('no request carries a personal entry or a run', async () => {
    const spies = Object.keys(services.api).map(name =>
      jest.spyOn(services.api, name),
    );
    await addEntry('My Pager');
    await addEntry('OB Code', 'Shared');
    await pressButton('Edit');
    await pressButton('Move OB Code');
    await pressButton('Up');
    await pressButton('Close');
    await pressButton('Back');
    await openChecklist('Postpartum Hemorrhage');
    await pressCheckbox('Massage the fundus');
    await setAppState('background');
    await setAppState('active');

    const [{ id }] = JSON.parse(
      JSON.parse(services.storedValues.get('personalEntries')).entries,
    );
    const sentText = JSON.stringify(spies.map(spy => spy.mock.calls));
    expect(sentText).toContain('OB Code');
    expect(sentText).not.toMatch(new RegExp(`My Pager|${id}|postpartum|pph`));
  });
});
