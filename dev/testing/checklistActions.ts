import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, pressButton, renderHome } from './renderApp';

const createPrefixPattern = (text: string) =>
  new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);

/** The checkbox whose name starts with `text`. */
export const getCheckbox = (text: string) =>
  screen.getByRole('checkbox', { name: createPrefixPattern(text) });

export const pressCheckbox = async (text: string) => {
  fireEvent.press(getCheckbox(text));
  await flushUpdates();
};

/** Presses the checklist's row in the Common or Rare group of Home. */
export const openChecklist = async (title: string) => {
  fireEvent.press(screen.getByLabelText(title));
  await flushUpdates();
};

export const renderChecklist = async (title: string) => {
  const services = await renderHome();
  await openChecklist(title);
  return services;
};

export const selectLabValue = async (labName: string, labValue: string) => {
  await pressButton(createPrefixPattern(`${labName} value`));
  fireEvent.press(screen.getByRole('menuitem', { name: labValue }));
  await flushUpdates();
};
