import { screen } from '@testing-library/react-native';
import {
  getCheckbox,
  pressCheckbox,
  renderChecklist,
} from '../../../dev/testing/checklistActions';
import { moveClock, pressButton } from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../shared/utils/time';

const HEMORRHAGE = 'Postpartum Hemorrhage';

const repeatDoseAfter = async (minutes: number) => {
  await moveClock(minutes * MINUTE_MS);
  await pressButton(/^Given again/);
};

test('a repeat shows the count, the limit and the time since the last dose', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Carboprost');
  await repeatDoseAfter(16);
  await moveClock(8 * MINUTE_MS);

  expect(screen.getByText('2 of 8 doses given')).toBeOnTheScreen();
  expect(screen.getByText('Last 03:28, 8 min ago')).toBeOnTheScreen();
});

test('a double tap on "Given again" records one dose', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Carboprost');
  await repeatDoseAfter(16);
  await pressButton(/^Given again/);

  expect(screen.getByText('2 of 8 doses given')).toBeOnTheScreen();
});

test('a tap on a row that has a dose neither removes nor adds one', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Carboprost');
  await moveClock(20 * MINUTE_MS);
  await pressCheckbox('Carboprost');

  expect(screen.getByText('1 of 8 doses given')).toBeOnTheScreen();
});

test('an early dose is recorded with a warning', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Carboprost');
  await repeatDoseAfter(5);

  expect(screen.getByText('2 of 8 doses given')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Early dose: 5 min after .* minimum is 15 min/),
  ).toBeOnTheScreen();
});

test('a dose over the limit is recorded with a warning', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Misoprostol 800 mcg Sublingual');
  await pressCheckbox('Misoprostol 600 mcg Oral');

  expect(getCheckbox('Misoprostol 600 mcg Oral')).toBeChecked();
  expect(
    screen.getByText('Over the limit: dose 2, and the maximum is 1.'),
  ).toBeOnTheScreen();
});

test('"Remove last dose" leaves the earlier dose', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Carboprost');
  await repeatDoseAfter(16);
  await pressButton(/^Remove last dose/);

  expect(screen.getByText('Last 03:12, 16 min ago')).toBeOnTheScreen();
});

test('a dose shows in another checklist, with where and when, and counts toward the limit', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Tranexamic acid');
  await pressButton('Open Massive Transfusion');

  expect(getCheckbox('Tranexamic acid')).toBeChecked();
  expect(
    screen.getByText(/^Given 03:12 in Postpartum Hemorrhage/),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 doses given')).toBeOnTheScreen();
});

test('one step of a dose ladder does not check the next', async () => {
  await renderChecklist('Eclampsia');
  await pressCheckbox('Labetalol 20 mg');

  expect(getCheckbox('Labetalol 40 mg')).not.toBeChecked();
});

test("the mother's epinephrine does not show on the newborn's checklist", async () => {
  await renderChecklist('Maternal Cardiac Arrest');
  await pressCheckbox('Epinephrine 0.1 mg/mL 1 mg');
  await pressButton('Open Neonatal Resuscitation');

  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  expect(screen.queryByText(/^Given 03:12/)).toBeNull();
});

test('an action that gives a drug stays unchecked when its doses are only opened', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Add a second uterotonic');
  await pressButton('Back to the checklist');

  expect(getCheckbox('Add a second uterotonic')).not.toBeChecked();
});

test('an action that gives a drug is checked by a dose in its sheet', async () => {
  await renderChecklist(HEMORRHAGE);
  await pressCheckbox('Add a second uterotonic');
  await pressCheckbox('Carboprost');
  await pressButton('Back to the checklist');

  expect(getCheckbox('Add a second uterotonic')).toBeChecked();
});

test('shocks repeat and are counted', async () => {
  await renderChecklist('Maternal Cardiac Arrest');
  await pressCheckbox('Shock');
  await moveClock(2 * MINUTE_MS);
  await pressButton(/^Done again: Shock/);

  expect(screen.getByText('Done 2 times')).toBeOnTheScreen();
});
