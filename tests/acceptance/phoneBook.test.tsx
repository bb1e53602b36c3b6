import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../dev/fakeBackend';
import { openChecklist } from '../../dev/testing/checklistActions';
import {
  addEntry,
  fillFields,
  listEditableLabels,
  pullToRefresh,
  renderPhoneBook,
  renderSignedIn,
  signIn,
  signOut,
} from '../../dev/testing/phoneBookActions';
import {
  pressButton,
  queryButton,
  renderApp,
  setConnected,
} from '../../dev/testing/renderApp';
import { createTestServices } from '../../dev/testing/testServices';

const EMPTY_MESSAGE = 'No numbers yet – add your blood bank first';

test('5. an entry added to the empty phone book is dialed with its extension', async () => {
  const { dialer } = await renderPhoneBook();
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();

  await pressButton('Add');
  fillFields({
    Label: 'Blood Bank',
    Number: '555 0100',
    'Extension (optional)': '12',
  });
  await pressButton('Save');
  await pressButton('Blood Bank');
  await pressButton('Call');

  expect(dialer.dial.mock.calls).toEqual([['tel:5550100,12']]);
});

test('6. the number "12" blocks Save with an error about 3–20 digits', async () => {
  await renderPhoneBook();
  await pressButton('Add');

  fillFields({ Number: '12' });
  await pressButton('Save');

  expect(
    screen.getByText('The number must have 3–20 digits'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('12');
});

test('7. a linked blood bank entry appears in the quick-call bar', async () => {
  await renderPhoneBook();
  await pressButton('Add');
  fillFields({ Number: '555 0100' });
  await pressButton('Linked checklists');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Eclampsia' }));
  await pressButton('Done');
  await pressButton('Save');
  await pressButton('Back');

  await openChecklist('Eclampsia');

  expect(queryButton('Call Blood Bank')).toBeOnTheScreen();
});

test('8. a shared entry added on one device appears on another, with the Shared badge', async () => {
  const backend = createFakeBackend();
  const deviceB = await renderPhoneBook(createTestServices(backend));
  await signIn();
  screen.unmount();
  await renderPhoneBook(createTestServices(backend));
  await signIn();

  await addEntry('OB Code', 'Shared');
  screen.unmount();
  await renderApp(deviceB);
  await pressButton('Phone Book');
  await pullToRefresh();

  expect(queryButton('OB Code')).toHaveTextContent(/Shared/);
});

test('9. offline, shared entries are read-only with a last-updated note, and personal ones are editable', async () => {
  const services = await renderSignedIn();
  await addEntry('Anesthesia');

  await setConnected(services, false);
  await pressButton('Edit');

  expect(screen.getByText(/Last updated today 03:12/)).toBeOnTheScreen();
  expect(screen.getByText('Blood Bank')).toBeOnTheScreen();
  expect(listEditableLabels()).toEqual(['Anesthesia']);

  await pressButton('Edit Anesthesia');
  fillFields({ Number: '555 0177' });
  await pressButton('Save');
  expect(queryButton('Edit Anesthesia')).toHaveTextContent(/555 0177/);
});

test('10. signing out removes shared entries and keeps personal ones', async () => {
  await renderSignedIn();
  await addEntry('Anesthesia');

  await signOut();

  expect(queryButton('Blood Bank')).toBeNull();
  expect(queryButton('Anesthesia')).toBeOnTheScreen();
});

test('12. a device that cannot call shows the message and a Copy button', async () => {
  const { dialer, clipboard } = await renderPhoneBook();
  dialer.canDial.mockResolvedValue(false);
  await addEntry('Blood Bank');

  await pressButton('Blood Bank');

  expect(
    screen.getByText('Calling not available on this device'),
  ).toBeOnTheScreen();
  expect(queryButton('Call')).toBeNull();
  await pressButton('Copy');
  expect(clipboard.copyText).toHaveBeenCalledWith('5550176');
});
