import { fireEvent, screen } from '@testing-library/react-native';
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

const SAME_PATIENT = 'Same patient: continue';
const NEW_PATIENT = 'New patient: start clean';
const LOAD = 'Magnesium sulfate 4 to 6 g';
const INFUSION = 'Magnesium sulfate 1 to 2 g/hour';
const OXYGEN = 'Give 100% oxygen';

const queryQuestion = () => screen.queryByText('Is this the same patient?');

const openFromHome = async (title: string) => {
  await pressButton('Back');
  await openChecklist(title);
};

let services;

beforeEach(async () => {
  services = await renderChecklist('Eclampsia');
  await pressCheckbox(LOAD);
  await pressCheckbox(INFUSION);
});

describe('within 30 minutes', () => {
  beforeEach(() => moveClock(29 * MINUTE_MS));

  test('another checklist opens with a banner and no question', async () => {
    await openFromHome('Severe Hypertension');
    expect(queryQuestion()).toBeNull();
    expect(
      screen.getByText('Continuing the event from 03:12'),
    ).toBeOnTheScreen();
  });

  test('"Different patient" starts clean', async () => {
    await openFromHome('Severe Hypertension');
    await pressButton('Different patient');
    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  test('opening a checklist asks once every run has ended', async () => {
    await pressButton('End');
    await openFromHome('Eclampsia');
    expect(queryQuestion()).toBeOnTheScreen();
  });

  test('a check asks once every run has ended', async () => {
    await pressButton('End');
    await pressCheckbox(OXYGEN);
    expect(queryQuestion()).toBeOnTheScreen();
  });

  test('the timeline opens straight after End', async () => {
    await pressButton('End');
    await pressButton('Timeline');
    expect(screen.getByText('Ended')).toBeOnTheScreen();
  });
});

describe('after 30 minutes without a change', () => {
  beforeEach(() => moveClock(30 * MINUTE_MS));

  test('opening a checklist asks, hides the checks and lists the last doses', async () => {
    await openFromHome('Eclampsia');
    expect(queryQuestion()).toBeOnTheScreen();
    expect(screen.queryAllByRole('checkbox')).toEqual([]);
    expect(screen.getByText(`${INFUSION} IV infusion`)).toBeOnTheScreen();
  });

  test('a return to the foreground asks', async () => {
    await setAppState('active');
    expect(queryQuestion()).toBeOnTheScreen();
  });

  test('a touch on the open list asks', () => {
    fireEvent(screen.getByTestId('checklist-sections'), 'touchStart');
    expect(queryQuestion()).toBeOnTheScreen();
  });

  test('the tap that raises the question changes nothing', async () => {
    await pressCheckbox(OXYGEN);
    await pressButton(SAME_PATIENT);
    expect(getCheckbox(OXYGEN)).not.toBeChecked();
  });

  test('"Same patient" restarts the 30 minutes', async () => {
    await setAppState('active');
    await pressButton(SAME_PATIENT);
    await moveClock(29 * MINUTE_MS);
    await pressCheckbox(OXYGEN);
    expect(getCheckbox(OXYGEN)).toBeChecked();
  });

  test('an escalation does not ask, and offers "Different patient"', async () => {
    await pressButton('Arrest');
    expect(queryQuestion()).toBeNull();
    expect(screen.getByText('Different patient')).toBeOnTheScreen();
  });
});

test('the question closes an open dose sheet', async () => {
  await pressCheckbox('Load magnesium sulfate');
  await moveClock(30 * MINUTE_MS);
  await setAppState('active');
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
  expect(queryQuestion()).toBeOnTheScreen();
});

test('a clock that moved back by hours asks', async () => {
  await restartApp(services, -3 * HOUR_MS);
  await openChecklist('Eclampsia');
  expect(queryQuestion()).toBeOnTheScreen();
});

describe('a new event six hours later', () => {
  beforeEach(async () => {
    await restartApp(services, 6 * HOUR_MS);
    await openChecklist('Severe Hypertension');
    await pressButton(NEW_PATIENT);
  });

  test('shows nothing of the first patient', async () => {
    await pressButton('Open Eclampsia');
    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
    expect(screen.queryByText(/^Given |doses? given|^Last /)).toBeNull();

    await pressButton('Timeline');
    expect(screen.queryByText(/Magnesium/)).toBeNull();
  });

  test('is undone with the magnesium infusion intact', async () => {
    await pressButton('Undo');
    expect(getCheckbox(INFUSION)).toHaveTextContent(/03:12/);
  });

  describe('after work in the new event', () => {
    beforeEach(async () => {
      await pressCheckbox('Labetalol 40 mg');
      await pressButton('Back');
      await pressButton('Events');
      await pressButton('Started today 03:12');
    });

    test('the first event can be read', () => {
      expect(screen.getByText(`${INFUSION} IV infusion`)).toBeOnTheScreen();
    });

    test('the first event can be resumed', async () => {
      await pressButton('Resume this event');
      expect(getCheckbox(INFUSION)).toBeChecked();
      expect(getCheckbox('Labetalol 40 mg')).not.toBeChecked();
    });

    test('resuming the first event keeps the second', async () => {
      await pressButton('Resume this event');
      await pressButton('Back');
      await pressButton('Events');
      await pressButton('Started today 09:12');
      expect(screen.getByText(/^Labetalol 40 mg/)).toBeOnTheScreen();
    });
  });

  test('leaves the first event listed only until its 24 hours end', async () => {
    await restartApp(services, 18 * HOUR_MS);
    expect(screen.queryByRole('button', { name: 'Events' })).toBeNull();
  });
});

describe('an escalation from a screen left open for six hours', () => {
  const EPINEPHRINE = 'Epinephrine 0.1 mg/mL 1 mg';

  beforeEach(async () => {
    await moveClock(6 * HOUR_MS);
    await pressButton('Arrest');
  });

  test('keeps the banner on the earlier checklist too', async () => {
    await pressButton('Back');
    expect(
      screen.getByText('Continuing the event from 03:12'),
    ).toBeOnTheScreen();
  });

  test('keeps the banner across a restart', async () => {
    await restartApp(services);
    await pressButton('Maternal Cardiac Arrest, in progress');
    expect(screen.getByText('Same patient')).toBeOnTheScreen();
  });

  test('"Same patient" removes the banner', async () => {
    await pressButton('Same patient');
    expect(screen.queryByText('Different patient')).toBeNull();
  });

  test('"Different patient" keeps the clock of the arrest', async () => {
    await moveClock(MINUTE_MS);
    await pressButton('Different patient');
    expect(screen.getByRole('timer')).toHaveTextContent('01:00');
  });

  test('a dose moved to before the escalation still goes with the new patient', async () => {
    await pressCheckbox(EPINEPHRINE);
    await pressButton('Timeline');
    await pressButton(/^09:12:00, Epinephrine/);
    await pressButton('1 min earlier');
    await pressButton('Save time');
    await pressButton('Different patient');
    await pressButton('New patient: move to the new event');
    expect(screen.getByText(/^Epinephrine/)).toBeOnTheScreen();
    expect(screen.queryByText(/Magnesium/)).toBeNull();
  });

  describe('"Different patient" after a dose', () => {
    beforeEach(async () => {
      await pressCheckbox(EPINEPHRINE);
      await pressButton('Different patient');
    });

    test("moves the new patient's dose, and nothing else, to the new event", async () => {
      await pressButton('New patient: move to the new event');
      await pressButton('Timeline');
      expect(screen.getByText(/^Epinephrine/)).toBeOnTheScreen();
      expect(screen.queryByText(/Magnesium/)).toBeNull();
    });

    test("leaves the earlier patient's dose in the earlier event", async () => {
      await pressButton('Earlier patient: leave in that event');
      expect(getCheckbox(EPINEPHRINE)).not.toBeChecked();
    });
  });
});

test('a timeline left open for six hours is not copied before the question', async () => {
  await pressButton('Timeline');
  await moveClock(6 * HOUR_MS);
  await pressButton('Copy timeline');
  expect(services.clipboard.copyText).not.toHaveBeenCalled();
});
