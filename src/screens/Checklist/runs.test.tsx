import { screen } from '@testing-library/react-native';
import {
  getCheckbox,
  openChecklist,
  pressCheckbox,
  renderChecklist,
} from '../../../dev/testing/checklistActions';
import {
  HOUR_MS,
  moveClock,
  pressButton,
  restartApp,
  setAppState,
} from '../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../shared/utils/time';

const HEMORRHAGE = 'Postpartum Hemorrhage';
const MASSAGE = 'Massage the fundus';

const getTimer = () => screen.getByRole('timer');

describe('clock', () => {
  test('stays at 00:00 until the run starts', async () => {
    await renderChecklist(HEMORRHAGE);
    await moveClock(MINUTE_MS);
    expect(getTimer()).toHaveTextContent('00:00');
  });

  test('shows hours past 59:59', async () => {
    await renderChecklist(HEMORRHAGE);
    await pressButton('Start');
    await moveClock(HOUR_MS + 5000);
    expect(getTimer()).toHaveTextContent('1:00:05');
  });

  test('counts the time spent in the background', async () => {
    await renderChecklist(HEMORRHAGE);
    await pressButton('Start');
    await setAppState('background');
    await moveClock(10 * MINUTE_MS);
    await setAppState('active');
    expect(getTimer()).toHaveTextContent('10:00');
  });

  test.each([
    ['midnight', '2027-01-11T23:55:00-05:00'],
    ['the start of daylight saving time', '2027-03-14T01:55:00-05:00'],
    ['the end of daylight saving time', '2027-11-07T01:55:00-04:00'],
  ])('is right across %s', async (_, startTime) => {
    jest.setSystemTime(new Date(startTime));
    await renderChecklist(HEMORRHAGE);
    await pressButton('Start');
    await moveClock(10 * MINUTE_MS);
    expect(getTimer()).toHaveTextContent('10:00');
  });

  test('is never negative after the device clock moves back', async () => {
    await renderChecklist(HEMORRHAGE);
    await pressButton('Start');
    await moveClock(-10 * MINUTE_MS);
    expect(getTimer()).toHaveTextContent('00:00');
  });

  test('stops at End', async () => {
    await renderChecklist(HEMORRHAGE);
    await pressButton('Start');
    await moveClock(MINUTE_MS);
    await pressButton('End');
    await moveClock(MINUTE_MS);
    expect(getTimer()).toHaveTextContent('01:00');
  });

  test('runs from the original start after End is undone', async () => {
    await renderChecklist(HEMORRHAGE);
    await pressButton('Start');
    await pressButton('End');
    await pressButton('Undo');
    await moveClock(2 * MINUTE_MS);
    expect(getTimer()).toHaveTextContent('02:00');
  });
});

describe('checks', () => {
  test('a second tap unchecks an action', async () => {
    await renderChecklist(HEMORRHAGE);
    await pressCheckbox(MASSAGE);
    await pressCheckbox(MASSAGE);
    expect(getCheckbox(MASSAGE)).not.toBeChecked();
  });

  test('checking again withdraws the Undo of the uncheck', async () => {
    await renderChecklist(HEMORRHAGE);
    await pressCheckbox(MASSAGE);
    await pressCheckbox(MASSAGE);
    await pressCheckbox(MASSAGE);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('Undo restores the original time', async () => {
    await renderChecklist(HEMORRHAGE);
    await pressCheckbox(MASSAGE);
    await moveClock(7 * MINUTE_MS);
    await pressCheckbox(MASSAGE);
    await pressButton('Undo');
    expect(getCheckbox(MASSAGE)).toHaveTextContent(/03:12/);
  });
});

describe('reset', () => {
  test('Cancel keeps the checks', async () => {
    await renderChecklist(HEMORRHAGE);
    await pressCheckbox(MASSAGE);
    await pressButton('Reset');
    await pressButton('Cancel');
    expect(getCheckbox(MASSAGE)).toBeChecked();
  });

  test('the confirmation names the doses that it erases', async () => {
    await renderChecklist(HEMORRHAGE);
    await pressCheckbox('Carboprost');
    await pressButton('Reset');
    expect(
      screen.getByText(/erases: 03:12 Carboprost 250 mcg IM/),
    ).toBeOnTheScreen();
  });
});

describe('expiry', () => {
  test('clears a run at launch 24 hours after its last change', async () => {
    const services = await renderChecklist(HEMORRHAGE);
    await pressCheckbox(MASSAGE);
    await restartApp(services, 24 * HOUR_MS);
    await openChecklist(HEMORRHAGE);
    expect(getCheckbox(MASSAGE)).not.toBeChecked();
  });

  test('clears a run on return to the foreground', async () => {
    await renderChecklist(HEMORRHAGE);
    await pressCheckbox(MASSAGE);
    await moveClock(24 * HOUR_MS);
    await setAppState('active');
    expect(getCheckbox(MASSAGE)).not.toBeChecked();
  });

  test('counts from the last change, not from the start', async () => {
    const services = await renderChecklist(HEMORRHAGE);
    await pressButton('Start');
    await moveClock(20 * MINUTE_MS);
    await pressCheckbox(MASSAGE);
    await restartApp(services, 24 * HOUR_MS - MINUTE_MS);
    await openChecklist(HEMORRHAGE);
    await pressButton('Same patient: continue');
    expect(getCheckbox(MASSAGE)).toBeChecked();
  });
});

describe('screen lock', () => {
  test('is left alone on an idle checklist', async () => {
    const { keepAwake } = await renderChecklist(HEMORRHAGE);
    expect(keepAwake.activate).not.toHaveBeenCalled();
  });

  test('is prevented on every screen while a checklist runs', async () => {
    const { keepAwake } = await renderChecklist(HEMORRHAGE);
    await pressButton('Start');
    await pressButton('Arrest');
    await pressButton('Timeline');
    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(keepAwake.deactivate).not.toHaveBeenCalled();
  });

  test('is allowed again when the last run ends', async () => {
    const { keepAwake } = await renderChecklist(HEMORRHAGE);
    await pressButton('Start');
    await pressButton('End');
    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });
});
