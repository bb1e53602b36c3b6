import { fireEvent, screen } from '@testing-library/react-native';
import {
  getCheckbox,
  openChecklist,
  pressCheckbox,
  selectLabValue,
} from '../../dev/testing/checklistActions';
import {
  ACCEPT_LABEL,
  moveClock,
  pressButton,
  renderApp,
  renderHome,
  restartApp,
  setConnected,
} from '../../dev/testing/renderApp';
import { getChecklist, listItems } from '../../src/content';
import { MINUTE_MS } from '../../src/shared/utils/time';

test('1. a fresh install shows Home only after the disclaimer is accepted', async () => {
  await renderApp();
  expect(screen.getByText('For licensed providers')).toBeOnTheScreen();
  expect(screen.queryByText('Postpartum Hemorrhage')).toBeNull();

  await pressButton(ACCEPT_LABEL);

  expect(screen.getByRole('heading', { name: 'Common' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Rare' })).toBeOnTheScreen();
  expect(screen.getByText('Postpartum Hemorrhage')).toBeOnTheScreen();
});

test('2. in airplane mode a checklist shows all sections and its references', async () => {
  const services = await renderHome();
  await setConnected(services, false);
  const checklist = getChecklist('eclampsia');

  await openChecklist('Eclampsia');
  expect(screen.getAllByRole('checkbox')).toHaveLength(
    listItems(checklist).length,
  );

  await pressButton('References');
  for (const { citation } of checklist.references) {
    expect(screen.getByText(citation)).toBeOnTheScreen();
  }
});

test('3. the first check starts the timer, shows its time and survives a restart', async () => {
  const services = await renderHome();
  await openChecklist('Postpartum Hemorrhage');

  await pressCheckbox('Massage the fundus');
  await restartApp(services, 2 * MINUTE_MS);
  await openChecklist('Postpartum Hemorrhage');

  expect(getCheckbox('Massage the fundus')).toBeChecked();
  expect(getCheckbox('Massage the fundus')).toHaveTextContent(/03:12/);
  expect(screen.getByRole('timer')).toHaveTextContent('02:00');
});

test('4. a confirmed reset clears checks, lab values and the timer', async () => {
  await renderHome();
  await openChecklist('Postpartum Hemorrhage');
  await pressCheckbox('Massage the fundus');
  await selectLabValue('Fibrinogen', '100 to 199 mg/dL');
  await moveClock(5 * MINUTE_MS);

  await pressButton('Reset');
  await pressButton('Reset checklist');

  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  expect(screen.queryByText('100 to 199 mg/dL')).toBeNull();
  expect(screen.getByRole('timer')).toHaveTextContent('00:00');
});

test('11. a search for "zzz" shows "No checklist found"', async () => {
  await renderHome();

  fireEvent.changeText(screen.getByLabelText('Search checklists'), 'zzz');

  expect(screen.getByText('No checklist found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clear' })).toBeOnTheScreen();
});
