import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../fakeBackend';
import { TEST_LOGIN } from '../testLogin';
import { createValues } from './phoneBookFactories';
import { flushUpdates, pressButton, renderHome } from './renderApp';
import { createTestServices, type TestServices } from './testServices';

export const fillFields = (textByLabel: Record<string, string>) => {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
};

export const pressRadio = (name: string) =>
  fireEvent.press(screen.getByRole('radio', { name }));

/** The last button with `name`: a dialog's, where the screen has one of the same name. */
export const pressDialogButton = async (name: string) => {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushUpdates();
};

/** The labels of the editable rows, in order. Phone Book must be in edit mode. */
export const listEditableLabels = () =>
  screen
    .queryAllByRole('button', { name: /^Move / })
    .map(button => button.props.accessibilityLabel.replace('Move ', ''));

/** Starts and ends on Phone Book. */
export const addEntry = async (label: string, scope?: 'Shared') => {
  await pressButton(/^Add( number)?$/);
  fillFields({ Label: label, Number: '555 0176' });
  if (scope) {
    pressRadio(scope);
  }
  await pressButton('Save');
};

/** Starts on Phone Book, and ends there if the sign-in succeeds. */
export const signIn = async (password = TEST_LOGIN.password) => {
  await pressButton('Sign in');
  fillFields({ Username: TEST_LOGIN.username, Password: password });
  await pressButton('Sign in');
};

/** Starts and ends on Phone Book. */
export const signOut = async () => {
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressDialogButton('Sign out');
  await pressButton('Back');
  await pressButton('Phone Book');
};

export const renderPhoneBook = async (services = createTestServices()) => {
  await renderHome(services);
  await pressButton('Phone Book');
  return services;
};

/** Each entry's id is its label. */
export const createBackendWith = (entries: object[], name?: string) => {
  const backend = createFakeBackend(name);
  for (const values of entries.map(createValues)) {
    backend.phoneBook.writeEntry(values.label, values);
  }
  return backend;
};

/** Opens Phone Book, signed in to an institution that has `entries`. */
export const renderSignedIn = async (entries: object[] = [{}]) => {
  const services = createTestServices(createBackendWith(entries));
  await renderPhoneBook(services);
  await signIn();
  return services;
};

export const changeOnServer = async (change: () => void) => {
  act(() => {
    change();
  });
  await flushUpdates();
};

/** Edits the Blood Bank entry as another device would. */
export const editOnServer = (services: TestServices, overrides: object) =>
  changeOnServer(() =>
    services.backend.phoneBook.writeEntry(
      'Blood Bank',
      createValues(overrides),
    ),
  );

export const pullToRefresh = async () => {
  const [list] = screen.UNSAFE_root.findAll(node => node.props.refreshControl);
  act(() => {
    list.props.refreshControl.props.onRefresh();
  });
  await flushUpdates();
};
