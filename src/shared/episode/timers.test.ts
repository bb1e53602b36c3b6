import {
  createCheck,
  createEpisode,
  createRun,
} from '../../../dev/testing/episodeFactories';
import { MINUTE_MS } from '../utils/time';
import { listVisibleTimers } from './timerDisplay';
import { listActiveTimers } from './timers';

const ARREST = 'maternal-cardiac-arrest';

const listDueTimes = (episode, label: string) =>
  listActiveTimers(episode)
    .filter(({ timer }) => timer.label === label)
    .map(({ dueAt }) => dueAt);

const createArrest = (...records) =>
  createEpisode([createRun(ARREST)], records);

test("a timer without start items counts from the run's start", () => {
  expect(listDueTimes(createArrest(), 'Start delivery')).toEqual([
    4 * MINUTE_MS,
  ]);
});

test('a timer with start items waits for one', () => {
  expect(listDueTimes(createArrest(), 'Epinephrine')).toEqual([]);
});

test('each check of a start item restarts the timer', () => {
  const episode = createArrest(
    createCheck('mca-check-rhythm', 1),
    createCheck('mca-shock', 2),
  );
  expect(listDueTimes(episode, 'Rhythm check')).toEqual([4 * MINUTE_MS]);
});

test('a cancel item cancels the timer', () => {
  const episode = createArrest(createCheck('mca-rule-out-delivery', 1));
  expect(listDueTimes(episode, 'Start delivery')).toEqual([]);
});

test('a repeat after the cancel item starts the timer again', () => {
  const episode = createArrest(
    createCheck('mca-mark-rosc', 5),
    createCheck('mca-med-epinephrine', 9),
  );
  expect(listDueTimes(episode, 'Epinephrine')).toEqual([12 * MINUTE_MS]);
});

test('a one-time cancel item counts when the one-time start is checked after it', () => {
  const episode = createEpisode(
    [createRun('shoulder-dystocia')],
    [createCheck('sd-body-born', 1), createCheck('sd-head-born', 2)],
  );
  expect(listDueTimes(episode, 'Head to body')).toEqual([]);
});

test('a dose given before a run started does not start its timers', () => {
  const episode = createEpisode(
    [
      createRun('severe-hypertension', { endedAt: 5 * MINUTE_MS }),
      createRun('eclampsia', { startedAt: 90 * MINUTE_MS }),
    ],
    [createCheck('htn-med-labetalol-20', 1)],
  );
  expect(listDueTimes(episode, 'Pressure recheck')).toEqual([]);
});

test('two checklists that time one dose show one timer', () => {
  const timers = listActiveTimers(
    createEpisode(
      [createRun('severe-hypertension'), createRun('eclampsia')],
      [createCheck('htn-med-labetalol-20', 1)],
    ),
  );
  expect(timers).toHaveLength(2);
  expect(
    listVisibleTimers(timers, timers.length, 'maternal-stroke').due,
  ).toHaveLength(1);
});

test('an answer in one checklist cancels the timer of the same label in another', () => {
  const episode = createEpisode(
    [createRun('amniotic-fluid-embolism'), createRun(ARREST)],
    [createCheck('afe-start-cpr', 0), createCheck('mca-start-delivery', 3)],
  );
  expect(listDueTimes(episode, 'Start delivery')).toEqual([]);
});

test('an escalation does not restart the delivery deadline', () => {
  const episode = createEpisode(
    [
      createRun('amniotic-fluid-embolism'),
      createRun(ARREST, { startedAt: 2 * MINUTE_MS }),
    ],
    [createCheck('afe-start-cpr', 0)],
  );
  expect(listDueTimes(episode, 'Start delivery')).toEqual([
    4 * MINUTE_MS,
    4 * MINUTE_MS,
  ]);
});

test('a dose from hours before a run does not answer its deadline', () => {
  const episode = createEpisode(
    [
      createRun('eclampsia'),
      createRun('severe-hypertension', { startedAt: 300 * MINUTE_MS }),
    ],
    [createCheck('ecl-med-labetalol-20', 1)],
  );
  expect(listDueTimes(episode, 'Treat pressure')).toEqual([330 * MINUTE_MS]);
});
