import fc from 'fast-check';
import { createTestServices } from '../../../../dev/testing/testServices';
import { getChecklist, listItems } from '../../../content';
import {
  isCountedTogether,
  listDoses,
  listPatientDoses,
} from '../../episode/doses';
import { getElapsedMs, getEpisodeElapsedMs } from '../../episode/runs';
import { buildTimeline, getMaximumShiftMinutes } from '../../episode/timeline';
import { selectToast, toastDismissed } from '../overlaysSlice';
import { createAppStore } from '../store';
import { checkItem } from './checkThunks';
import { samePatientConfirmed } from './episodesSlice';
import { resumeEpisode, startNewEpisode } from './patientThunks';
import {
  addBloodLoss,
  addRecord,
  moveTimeEarlier,
  recordCall,
  removeRecord,
} from './recordThunks';
import { endRun, escalateToChecklist, resetRun } from './runThunks';
import {
  selectActiveEpisode,
  selectEarlierEpisodes,
  selectRecords,
} from './selectors';

const PARAMETERS = { seed: 20270111, numRuns: 150 };
const CHECKLISTS = [
  'postpartum-hemorrhage',
  'massive-transfusion',
  'maternal-cardiac-arrest',
  'neonatal-resuscitation',
].map(getChecklist);

const pickValue = (values, index: number) => values[index % values.length];

/** Each takes the state, a checklist and a random index, and returns an action, if one applies. */
const UNDOABLE_STEPS = {
  addBloodLoss: (_, { id }, index) => addBloodLoss(id, index + 1),
  end: (state, { id }) =>
    selectActiveEpisode(state)?.runs.some(
      run => run.checklistId === id && run.endedAt === null,
    ) && endRun(id),
  newPatient: () => startNewEpisode(),
  remove: (state, _, index) => {
    const record = pickValue(selectRecords(state), index);
    return record && removeRecord(record.id, 'Removed');
  },
  move: (state, _, index) => {
    const episode = selectActiveEpisode(state);
    const entry = episode && pickValue(buildTimeline(episode), index);
    return (
      entry &&
      moveTimeEarlier(
        entry,
        Math.min(index % 20, getMaximumShiftMinutes(episode, entry)),
      )
    );
  },
};

const STEPS = {
  ...UNDOABLE_STEPS,
  check: (_, checklist, index) =>
    checkItem(checklist.id, pickValue(listItems(checklist), index)),
  dose: (_, checklist, index) =>
    checkItem(checklist.id, pickValue(checklist.sections[3].items, index % 3)),
  lab: (_, checklist, index) => {
    const { id: itemId, labOptions } = pickValue(
      checklist.sections[2].items,
      index,
    );
    return addRecord(checklist.id, {
      kind: 'lab',
      itemId,
      labValue: pickValue(labOptions, index),
    });
  },
  call: () => recordCall('Blood Bank'),
  escalate: (_, { id }) => escalateToChecklist(id),
  reset: (_, { id }) => resetRun(id),
  resume: (state, _, index) => {
    const episode = pickValue(selectEarlierEpisodes(state), index);
    return episode && resumeEpisode(episode.id);
  },
};

const createStepArbitrary = (names: string[], minimumSeconds: number) =>
  fc.record({
    name: fc.constantFrom(...names),
    checklist: fc.nat(CHECKLISTS.length - 1),
    index: fc.nat(999),
    seconds: fc.integer({ min: minimumSeconds, max: 900 }),
  });

const STEP_NAMES = [
  ...Object.keys(STEPS),
  ...Array(4).fill('dose'),
  'check',
  'check',
];

/** A negative `minimumSeconds` lets the device clock move back between steps. */
const createSequenceArbitrary = (minimumSeconds: number) =>
  fc.array(createStepArbitrary(STEP_NAMES, minimumSeconds), {
    minLength: 10,
    maxLength: 50,
  });

const runStep = (store, { name, checklist, index, seconds }) => {
  jest.setSystemTime(Date.now() + seconds * 1000);
  store.dispatch(samePatientConfirmed({ now: Date.now() }));
  const action = STEPS[name](store.getState(), CHECKLISTS[checklist], index);
  if (action) {
    store.dispatch(action);
  }
};

const createLoadedStore = async services => {
  const { store } = createAppStore(services);
  await jest.advanceTimersByTimeAsync(20);
  return store;
};

const assertAfterAnySequence = (minimumSeconds: number, assertProperty) =>
  fc.assert(
    fc.asyncProperty(
      createSequenceArbitrary(minimumSeconds),
      createStepArbitrary(Object.keys(UNDOABLE_STEPS), 1),
      async (steps, undoableStep) => {
        const services = createTestServices();
        const store = await createLoadedStore(services);
        steps.forEach(step => runStep(store, step));
        await assertProperty({ store, services, undoableStep });
      },
    ),
    PARAMETERS,
  );

const listEpisodes = state =>
  [selectActiveEpisode(state), ...selectEarlierEpisodes(state)].filter(Boolean);

/** Everything recorded, without the times of the last change, which an undo does move. */
const listFacts = state =>
  listEpisodes(state).map(({ id, runs, records }) => ({
    id,
    records,
    runs: runs.map(run => [run.id, run.startedAt, run.endedAt]),
  }));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T03:12:00Z') });
});

test('undo restores the previous state', () =>
  assertAfterAnySequence(-600, ({ store, undoableStep }) => {
    store.dispatch(escalateToChecklist(CHECKLISTS[undoableStep.checklist].id));
    store.dispatch(toastDismissed());
    const expected = listFacts(store.getState());

    runStep(store, undoableStep);
    const undoAction = selectToast(store.getState())?.undoAction;
    fc.pre(undoAction !== undefined);
    store.dispatch(undoAction);

    expect(listFacts(store.getState())).toEqual(expected);
  }));

test("each row's dose count equals the number of its last dose in the timeline", () =>
  assertAfterAnySequence(0, ({ store }) => {
    for (const episode of listEpisodes(store.getState())) {
      const timeline = buildTimeline(episode);
      for (const { item, record } of listDoses(episode.records)) {
        const countedIds = listPatientDoses(episode.records, record.checklistId)
          .filter(dose => isCountedTogether(item, dose.item))
          .map(dose => dose.record.id);
        const lastEntry = timeline.findLast(entry =>
          countedIds.includes(entry.target.id),
        );
        expect(lastEntry.detail).toMatch(
          new RegExp(`^Dose ${countedIds.length}( of|$)`),
        );
      }
    }
  }));

test('the timeline holds every record once, in time order', () =>
  assertAfterAnySequence(-600, ({ store }) => {
    for (const episode of listEpisodes(store.getState())) {
      const entries = buildTimeline(episode).filter(
        entry => entry.target.field === 'recordedAt',
      );
      expect(entries.map(entry => entry.time)).toEqual(
        episode.records.map(record => record.recordedAt).sort((a, b) => a - b),
      );
    }
  }));

test('elapsed time is never negative', () =>
  assertAfterAnySequence(-900, ({ store }) => {
    for (const episode of listEpisodes(store.getState())) {
      const elapsedTimes = episode.runs.map(run =>
        getElapsedMs(run, Date.now()),
      );
      expect(
        Math.min(...elapsedTimes, getEpisodeElapsedMs(episode, Date.now())),
      ).toBeGreaterThanOrEqual(0);
    }
  }));

test('stored state round-trips', () =>
  assertAfterAnySequence(-600, async ({ store, services }) => {
    await jest.advanceTimersByTimeAsync(20);
    const restartedStore = await createLoadedStore(services);
    expect(listEpisodes(restartedStore.getState())).toEqual(
      listEpisodes(store.getState()),
    );
  }));
