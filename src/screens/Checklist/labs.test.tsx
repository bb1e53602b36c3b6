import { screen } from '@testing-library/react-native';
import {
  getCheckbox,
  pressCheckbox,
  renderChecklist,
  selectLabValue,
} from '../../../dev/testing/checklistActions';
import { moveClock, pressButton } from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../shared/utils/time';

const CRITICAL_VALUE = '100 to 199 mg/dL';
const NORMAL_VALUE = '300 mg/dL or more';

const getDropdown = () =>
  screen.getByRole('button', { name: /^Fibrinogen value/ });

beforeEach(async () => {
  await renderChecklist('Postpartum Hemorrhage');
  await selectLabValue('Fibrinogen', CRITICAL_VALUE);
});

test('a value checks the row', async () => {
  await moveClock(MINUTE_MS);
  expect(getCheckbox('Fibrinogen. Done at 03:12')).toBeChecked();
});

test('a value starts the run', async () => {
  await moveClock(MINUTE_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('01:00');
});

test("a critical value shows the content's prompt", () => {
  expect(screen.getByText(/^Critical: Give cryoprecipitate/)).toBeOnTheScreen();
});

test('a later normal value removes the prompt', async () => {
  await selectLabValue('Fibrinogen', NORMAL_VALUE);
  expect(screen.queryByText(/^Critical:/)).toBeNull();
});

test('an earlier value stays in the timeline', async () => {
  await selectLabValue('Fibrinogen', NORMAL_VALUE);
  await pressButton('Timeline');
  expect(screen.getByText(`Fibrinogen: ${CRITICAL_VALUE}`)).toBeOnTheScreen();
});

test('the newest value shows even after the device clock moves back', async () => {
  await moveClock(-10 * MINUTE_MS);
  await selectLabValue('Fibrinogen', NORMAL_VALUE);
  expect(getDropdown()).toHaveAccessibleName(
    `Fibrinogen value: ${NORMAL_VALUE}`,
  );
});

test('a tap on a row that has a value opens the menu', async () => {
  await pressCheckbox('Fibrinogen. Done');
  expect(screen.getByRole('menuitem', { name: 'Pending' })).toBeOnTheScreen();
});

test('"Remove last value" returns to the value before it', async () => {
  await selectLabValue('Fibrinogen', NORMAL_VALUE);
  await selectLabValue('Fibrinogen', 'Remove last value');
  expect(getDropdown()).toHaveAccessibleName(
    `Fibrinogen value: ${CRITICAL_VALUE}`,
  );
});
