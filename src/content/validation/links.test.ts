import { runRule } from './fixtures';
import {
  findBrokenLinks,
  findRedundantRelatedChecklists,
  findUncoveredElements,
  findUnusedCareBundles,
} from './links';

describe('findBrokenLinks', () => {
  test.each([
    [
      "beta: relatedChecklistIds 'gamma'",
      ({ checklist }) => checklist.relatedChecklistIds.push('gamma'),
    ],
    [
      "beta: careBundleIds 'missing'",
      ({ checklist }) => checklist.careBundleIds.push('missing'),
    ],
    [
      "beta-call: stageId 'alpha-early'",
      ({ action }) => (action.stageId = 'alpha-early'),
    ],
    [
      "beta-call: careBundleElementIds 'missing'",
      ({ action }) => action.careBundleElementIds.push('missing'),
    ],
    [
      "beta-give: medicationItemIds 'beta-lab'",
      ({ linkedAction }) => linkedAction.medicationItemIds.push('beta-lab'),
    ],
    [
      "beta-drug: referenceIds 'alpha-source'",
      ({ row }) => row.referenceIds.push('alpha-source'),
    ],
    [
      "beta-drug: doseGroupId 'missing'",
      ({ row }) => (row.medication.doseGroupId = 'missing'),
    ],
    [
      "beta-timer: startItemIds 'alpha-call'",
      ({ timer }) => timer.startItemIds.push('alpha-call'),
    ],
    [
      "beta-timer: cancelItemIds 'beta-cause'",
      ({ timer }) => timer.cancelItemIds.push('beta-cause'),
    ],
  ])('rejects %s', (expectedLink, mutate) => {
    expect(runRule(findBrokenLinks, mutate)).toEqual([
      `checklists/beta.json: ${expectedLink} does not resolve`,
    ]);
  });
});

test.each(['beta', 'maternal-cardiac-arrest'])(
  'findRedundantRelatedChecklists rejects %s',
  relatedId => {
    expect(
      runRule(findRedundantRelatedChecklists, ({ checklist }) =>
        checklist.relatedChecklistIds.push(relatedId),
      ),
    ).toEqual([expect.stringContaining(`'${relatedId}'`)]);
  },
);

test('findUncoveredElements rejects an element that only another checklist names', () => {
  expect(
    runRule(
      findUncoveredElements,
      ({ action }) => delete action.careBundleElementIds,
    ),
  ).toEqual([
    'checklists/beta.json: bedside-element: no item names this bedside element',
  ]);
});

test('findUnusedCareBundles rejects a bundle that no checklist lists', () => {
  expect(
    runRule(findUnusedCareBundles, ({ content }) =>
      content.careBundles.push({ id: 'orphan' }),
    ),
  ).toEqual([
    'careBundles/orphan.json: orphan: no checklist lists it in careBundleIds',
  ]);
});
