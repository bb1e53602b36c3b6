import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  changeOnServer,
  editOnServer,
  pressDialogButton,
  renderSignedIn,
} from '../../../dev/testing/phoneBookActions';
import { pressButton, queryButton } from '../../../dev/testing/renderApp';

const openHistory = async () => {
  await pressButton('Edit');
  await pressButton('History');
};

test('restores the only entry after it was deleted', async () => {
  const { backend } = await renderSignedIn();
  await changeOnServer(() => backend.phoneBook.deleteEntry('Blood Bank'));
  await pressButton('History');

  await pressButton('Restore Blood Bank');
  await pressDialogButton('Restore');

  expect(screen.getByText('Restored Blood Bank')).toBeOnTheScreen();
  await pressButton('Back');
  expect(queryButton('Blood Bank')).toBeOnTheScreen();
});

test('lists an edit as it happens, with both versions', async () => {
  const services = await renderSignedIn();
  await openHistory();
  await editOnServer(services, { number: '555 0199' });
  expect(screen.getByText('Edited Blood Bank')).toBeOnTheScreen();
  expect(screen.getByText('555 0199 · Blood bank')).toBeOnTheScreen();
  expect(screen.getAllByText('555 0100 · Blood bank')).toHaveLength(2);
});

test('loads older changes until the last page', async () => {
  await renderSignedIn(
    Array.from({ length: 51 }, (_, index) => ({ label: `Unit ${index}` })),
  );
  await openHistory();
  await pressButton('Show older changes');
  expect(screen.UNSAFE_getAllByType(FlatList).at(-1).props.data).toHaveLength(
    51,
  );
  expect(queryButton('Show older changes')).toBeNull();
});

test('offers a retry after a failed load', async () => {
  const { backend } = await renderSignedIn();
  backend.setFault('unavailable');
  await openHistory();
  backend.setFault(null);
  await pressButton('Try again');
  expect(screen.getByText('Added Blood Bank')).toBeOnTheScreen();
});

test('closes on a 401', async () => {
  const { backend } = await renderSignedIn();
  await openHistory();
  await changeOnServer(backend.revokeSessions);
  expect(screen.queryByText('Added Blood Bank')).toBeNull();
  expect(screen.getByText(/^This device was signed out/)).toBeOnTheScreen();
});
