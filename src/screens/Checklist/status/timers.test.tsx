import { screen } from '@testing-library/react-native';
import {
  pressCheckbox,
  renderChecklist,
} from '../../../../dev/testing/checklistActions';
import {
  advanceTime,
  moveClock,
  pressButton,
  queryButton,
} from '../../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../../shared/utils/time';

const HEMORRHAGE = 'Postpartum Hemorrhage';

let services;

beforeEach(async () => {
  services = await renderChecklist(HEMORRHAGE);
  await pressButton('Start');
  await pressButton('Arrest');
});

test('a timer counts down on its own checklist', async () => {
  await moveClock(MINUTE_MS);
  expect(queryButton('Start delivery 03:00 left')).toBeOnTheScreen();
});

test('a timer shows on another checklist only once it is due', async () => {
  await pressButton(`Switch to ${HEMORRHAGE}`);
  await moveClock(2 * MINUTE_MS);

  expect(queryButton(/^Rhythm check due/)).toBeOnTheScreen();
  expect(queryButton(/^Start delivery/)).toBeNull();
});

test('a timer vibrates once when it becomes due', async () => {
  await advanceTime(2 * MINUTE_MS + 10_000);
  expect(services.haptics.playAlert).toHaveBeenCalledTimes(1);
});

test("a check in the timer's sheet restarts it", async () => {
  await moveClock(2 * MINUTE_MS);
  await pressButton(/^Rhythm check due/);
  await pressCheckbox('Attach pads');
  await pressButton('Back to the checklist');

  expect(queryButton('Rhythm check 02:00 left')).toBeOnTheScreen();
});

test('an ended checklist says that its timers are off, and turns them on again', async () => {
  await pressButton('End');
  await pressButton(/^Ended: the clock and timers are off/);
  expect(queryButton(/^Rhythm check/)).toBeOnTheScreen();
});

test('due timers that do not fit are one tap away', async () => {
  await pressCheckbox('Epinephrine 0.1 mg/mL 1 mg');
  await pressButton('Open Massive Transfusion');
  await pressCheckbox('Send STAT labs');
  await pressCheckbox('Check temperature every 15 minutes');
  await moveClock(30 * MINUTE_MS + 1000);
  await pressButton('2 more due');
  await pressButton('Same patient: continue');
  await pressButton('2 more due');
  expect(screen.getAllByText(/^Overdue /)).toHaveLength(5);
});

test('End removes the timers', async () => {
  await pressButton('End');
  expect(queryButton(/^Rhythm check/)).toBeNull();
});
