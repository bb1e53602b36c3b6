import { fireEvent, screen } from '@testing-library/react-native';
import {
  addEntry,
  changeOnServer,
  editOnServer,
  fillFields,
  listEditableLabels,
  pressRadio,
  renderPhoneBook,
  renderSignedIn,
  signIn,
} from '../../../dev/testing/phoneBookActions';
import {
  advanceTime,
  pressButton,
  queryButton,
  setConnected,
} from '../../../dev/testing/renderApp';
import { ApiError } from '../../services/api/apiError';

const getNumberField = () => screen.getByLabelText('Number');

describe('a new entry, signed out', () => {
  beforeEach(async () => {
    await renderPhoneBook();
    await pressButton('Add');
  });

  test('offers no scope', () => {
    expect(screen.queryByRole('radio', { name: 'Shared' })).toBeNull();
  });

  test.each([
    ['Number', 'tel'],
    ['Extension (optional)', 'numeric'],
    ['House phone code (optional)', 'tel'],
  ])('%s has the %s keyboard and no autofill', (label, inputMode) => {
    expect(screen.getByLabelText(label).props).toMatchObject({
      inputMode,
      autoComplete: 'off',
    });
  });

  test('notes that six digits or fewer may need a hospital phone', () => {
    fillFields({ Number: '50-0111' });
    expect(screen.getByText(/only from a hospital phone/)).toBeOnTheScreen();
  });

  test('has no such note for seven digits', () => {
    fillFields({ Number: '555-0111' });
    expect(screen.queryByText(/only from a hospital phone/)).toBeNull();
  });

  test('closes without a prompt when it is unchanged', async () => {
    await pressButton('Back');
    expect(screen.queryByLabelText('Number')).toBeNull();
  });

  test('keeps a change after "Keep editing"', async () => {
    fillFields({ Number: '555' });
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(getNumberField()).toHaveDisplayValue('555');
  });

  test('closes after "Discard"', async () => {
    fillFields({ Number: '555' });

    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.queryByLabelText('Number')).toBeNull();
  });
});

describe('a shared entry', () => {
  let services;
  let phoneBook;

  beforeEach(async () => {
    services = await renderSignedIn([{ linkedChecklistIds: ['newer-list'] }]);
    ({ phoneBook } = services.backend);
    await pressButton('Edit');
    await pressButton('Edit Blood Bank');
    fillFields({ Number: '555 0111' });
  });

  test('keeps a linked checklist id that this version lacks', async () => {
    await pressButton('Save');
    expect(phoneBook.entries).toMatchObject([
      { number: '555 0111', linkedChecklistIds: ['newer-list'] },
    ]);
  });

  test('shows both versions of a conflict, and a confirmed save wins', async () => {
    await editOnServer(services, { number: '555 0199' });
    await pressButton('Save');
    expect(screen.getByText('555 0199 · Blood bank')).toBeOnTheScreen();
    expect(screen.getByText('555 0111 · Blood bank')).toBeOnTheScreen();

    await pressButton('Save mine');
    expect(phoneBook.entries).toMatchObject([{ number: '555 0111' }]);
  });

  test('keeps the form when a conflict is canceled', async () => {
    services.backend.setFault('conflict');
    await pressButton('Save');
    await pressButton('Cancel');
    expect(getNumberField()).toHaveDisplayValue('555 0111');
  });

  test('can be added again after another device deletes it', async () => {
    await changeOnServer(() => phoneBook.deleteEntry('Blood Bank'));
    await pressButton('Save');
    await pressButton('Add it again');
    expect(phoneBook.entries).toMatchObject([{ number: '555 0111' }]);
  });

  test('keeps the form after a timeout', async () => {
    services.backend.setFault('timeout');
    await pressButton('Save');
    await advanceTime(10_000);
    expect(screen.getByText(/^Not saved.*took too long/)).toBeOnTheScreen();
    expect(getNumberField()).toHaveDisplayValue('555 0111');
  });

  test('accepts no edit while it is being saved', async () => {
    services.backend.setFault('timeout');
    await pressButton('Save');
    pressRadio('Personal');
    expect(screen.getByRole('radio', { name: 'Shared' })).toBeChecked();
  });

  test('warns that leaving does not stop a save in flight', async () => {
    services.backend.setFault('timeout');
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.getByText(/may finish after you leave/)).toBeOnTheScreen();
  });

  test('does not become a personal entry with the shared id after a 401 during a conflict', async () => {
    await editOnServer(services, { number: '555 0199' });
    await pressButton('Save');
    await changeOnServer(services.backend.revokeSessions);
    await pressButton('Save mine');
    await pressButton('Save');
    await signIn();
    fireEvent.press(screen.getByText('555 0111 · Blood bank'));
    await pressButton('Call');
    expect(services.dialer.dial).toHaveBeenCalledWith('tel:5550111');
  });

  test('is blocked offline, and not queued', async () => {
    await setConnected(services, false);
    expect(queryButton('Save')).toBeDisabled();
    await setConnected(services, true);
    expect(phoneBook.entries).toMatchObject([{ number: '555 0100' }]);
  });

  test('can be kept as a personal entry after a 401', async () => {
    await changeOnServer(services.backend.revokeSessions);
    await pressButton('Save');
    expect(queryButton('Blood Bank')).toHaveTextContent(/555 0111/);
  });

  test('becomes personal after a confirmation', async () => {
    pressRadio('Personal');
    await pressButton('Save');
    await pressButton('Stop sharing');
    expect(phoneBook.entries).toEqual([]);
    expect(queryButton('Edit Blood Bank')).not.toHaveTextContent(/Shared/);
  });

  test('stays in both scopes when its deletion fails', async () => {
    services.backend.setFault('unavailable');
    pressRadio('Personal');
    await pressButton('Save');
    await pressButton('Stop sharing');
    expect(screen.getByText(/^Saved on this device, but/)).toBeOnTheScreen();
    expect(phoneBook.entries).toHaveLength(1);
    expect(services.storedValues.get('personalEntries')).toContain('555 0111');
  });
});

test('a personal entry is removed only once its shared copy is saved', async () => {
  const { backend, storedValues } = await renderSignedIn([]);
  await addEntry('Pager');
  await pressButton('Edit');
  await pressButton('Edit Pager');
  pressRadio('Shared');

  backend.setFault('unavailable');
  await pressButton('Save');
  expect(storedValues.get('personalEntries')).toContain('Pager');

  backend.setFault(null);
  await pressButton('Save');
  expect(listEditableLabels()).toEqual(['Pager']);
  expect(queryButton('Edit Pager')).toHaveTextContent(/Shared/);
});

test('a retry after a lost response creates no duplicate', async () => {
  const { api, backend } = await renderSignedIn([]);
  const { createEntry } = api;
  jest
    .spyOn(api, 'createEntry')
    .mockImplementationOnce(async (token, entry) => {
      await createEntry(token, entry);
      throw new ApiError({ kind: 'timeout' });
    });
  await addEntry('OB Code', 'Shared');
  await pressButton('Save');
  expect(backend.phoneBook.entries).toHaveLength(1);
  expect(queryButton('OB Code')).toBeOnTheScreen();
});
