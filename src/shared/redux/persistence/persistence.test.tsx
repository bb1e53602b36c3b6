import { screen } from '@testing-library/react-native';
import {
  getCheckbox,
  openChecklist,
  pressCheckbox,
  renderChecklist,
} from '../../../../dev/testing/checklistActions';
import {
  ACCEPT_LABEL,
  advanceTime,
  pressButton,
  restartApp,
  setAppState,
} from '../../../../dev/testing/renderApp';

const HEMORRHAGE = 'Postpartum Hemorrhage';
const STORED_CHECK = 'Massage the fundus';
const NEW_CHECK = 'Confirm a 16- or 18-gauge IV';
const NOT_SAVING = /^Changes are not being saved/;

let services;
let storedEpisodes;

const replaceInStorage = (
  key: string,
  oldText: string | RegExp,
  newText: string,
) =>
  services.storedValues.set(
    key,
    services.storedValues.get(key).replace(oldText, newText),
  );

const makeNewCheck = async () => {
  await openChecklist(HEMORRHAGE);
  await pressCheckbox(NEW_CHECK);
};

beforeEach(async () => {
  services = await renderChecklist(HEMORRHAGE);
  await pressCheckbox(STORED_CHECK);
  storedEpisodes = services.storedValues.get('episodes');
});

describe('storage that rejects reads', () => {
  let readFromStorage;

  beforeEach(async () => {
    readFromStorage = services.storage.getItem.getMockImplementation();
    services.storage.getItem.mockRejectedValue(new Error('disk I/O error'));
    await restartApp(services);
    await pressButton(ACCEPT_LABEL);
  });

  test('leaves the checklists usable, with a notice', async () => {
    await makeNewCheck();
    expect(getCheckbox(NEW_CHECK)).toBeChecked();
    expect(screen.getByText(NOT_SAVING)).toBeOnTheScreen();
  });

  test('is never written over', async () => {
    await makeNewCheck();
    await setAppState('background');
    expect(services.storedValues.get('episodes')).toBe(storedEpisodes);
  });

  test('gives back the stored checks after Retry', async () => {
    services.storage.getItem.mockImplementation(readFromStorage);
    await pressButton('Retry');
    await openChecklist(HEMORRHAGE);
    expect(getCheckbox(STORED_CHECK)).toBeChecked();
    expect(screen.queryByText(NOT_SAVING)).toBeNull();
  });

  test('keeps both the stored event and the new one after Retry', async () => {
    await makeNewCheck();
    services.storage.getItem.mockImplementation(readFromStorage);
    await pressButton('Retry');
    await restartApp(services);
    await pressButton('Events');
    expect(screen.getAllByRole('button', { name: /^Started/ })).toHaveLength(2);
  });
});

describe('storage that takes 20 seconds to read', () => {
  beforeEach(async () => {
    services.storage.getItem.mockImplementation(
      key =>
        new Promise(resolve =>
          setTimeout(
            () => resolve(services.storedValues.get(key) ?? null),
            20_000,
          ),
        ),
    );
    await restartApp(services);
    await advanceTime(1500);
    await pressButton(ACCEPT_LABEL);
    await makeNewCheck();
  });

  test('is not written before it is read', async () => {
    await advanceTime(10_000);
    expect(services.storedValues.get('episodes')).toBe(storedEpisodes);
  });

  test('does not mix its event into the one begun meanwhile', async () => {
    await advanceTime(20_000);
    expect(getCheckbox(NEW_CHECK)).toBeChecked();
    expect(getCheckbox(STORED_CHECK)).not.toBeChecked();
  });

  test('ends up holding both events', async () => {
    await advanceTime(20_000);
    expect(services.storedValues.get('episodes')).toMatch(
      /pph-confirm-iv.*pph-massage-fundus/,
    );
  });
});

describe.each([
  ['truncated JSON', /.{40}$/, ''],
  ['a field of the wrong type', /startedAt\\":[0-9]+/, 'startedAt\\":null'],
  ['a later format version', /version\\":1/, 'version\\":2'],
])('storage that holds %s', (_, oldText, newText) => {
  let corruptValue;

  beforeEach(async () => {
    // redux-persist logs the failed read in development.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    replaceInStorage('episodes', oldText, newText);
    corruptValue = services.storedValues.get('episodes');
    await restartApp(services);
    await makeNewCheck();
  });

  test('is never written over', () => {
    expect(screen.getByText(NOT_SAVING)).toBeOnTheScreen();
    expect(services.storedValues.get('episodes')).toBe(corruptValue);
  });

  test('is kept in a backup when the user sets it aside', async () => {
    await pressButton('Set it aside');
    expect(services.storedValues.get('episodes.unreadable')).toBe(corruptValue);
    expect(services.storedValues.get('episodes')).toContain('pph-confirm-iv');
  });
});

describe('storage that is full', () => {
  beforeEach(async () => {
    services.storage.setItem.mockRejectedValueOnce(
      new Error('database or disk is full'),
    );
    await pressCheckbox(NEW_CHECK);
  });

  test('keeps the check on screen, with a notice', () => {
    expect(getCheckbox(NEW_CHECK)).toBeChecked();
    expect(screen.getByText(NOT_SAVING)).toBeOnTheScreen();
  });

  test('takes the check after Retry', async () => {
    await pressButton('Retry');
    await restartApp(services);
    await openChecklist(HEMORRHAGE);
    expect(getCheckbox(NEW_CHECK)).toBeChecked();
  });

  test('clears the notice with the next write that succeeds', async () => {
    await pressCheckbox('Carboprost');
    expect(screen.queryByText(NOT_SAVING)).toBeNull();
  });
});

describe('a content update during a run', () => {
  beforeEach(async () => {
    await pressCheckbox(NEW_CHECK);
    replaceInStorage('episodes', 'pph-confirm-iv', 'pph-removed-item');
    replaceInStorage('disclaimer', /[0-9]{4}\.[0-9]+/, '2000.1');
    await restartApp(services);
  });

  test('shows the disclaimer again', () => {
    expect(screen.getByText(/^The checklists were updated/)).toBeOnTheScreen();
  });

  test('continues the run, less the items that no longer exist', async () => {
    await pressButton(ACCEPT_LABEL);
    expect(screen.getByText('In progress · 1 done')).toBeOnTheScreen();
    await openChecklist(HEMORRHAGE);
    expect(getCheckbox(STORED_CHECK)).toBeChecked();
  });
});
