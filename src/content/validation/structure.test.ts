import { createFixture, runRule } from './fixtures';
import {
  createIconRule,
  createRegistrationRule,
  findDuplicateIds,
  findSchemaViolations,
  findStageViolations,
} from './structure';

describe('findSchemaViolations', () => {
  test.each([
    [
      'an unknown field',
      ({ row }) => (row.medication.dosage = '1 g'),
      'checklists/beta.json: sections.3.items.0.medication.dosage',
    ],
    [
      'an empty dose',
      ({ row }) => (row.medication.dose = ''),
      'checklists/beta.json: sections.3.items.0.medication.dose',
    ],
    [
      'a missing section',
      ({ checklist }) => checklist.sections.pop(),
      'checklists/beta.json: sections.3',
    ],
    [
      'an unknown element level',
      ({ content }) => (content.careBundles[0].elements[0].level = 'ward'),
      'careBundles/bundle.json: elements.0.level',
    ],
    [
      'a dose count of zero',
      ({ content }) => (content.doseGroups[0].maximumDoseCount = 0),
      'doseGroups.json: 0.maximumDoseCount',
    ],
  ])('rejects %s', (_name, mutate, expectedLocation) => {
    expect(runRule(findSchemaViolations, mutate)).toEqual([
      expect.stringContaining(expectedLocation),
    ]);
  });
});

describe('findDuplicateIds', () => {
  test('rejects an item id that another checklist uses', () => {
    expect(
      runRule(findDuplicateIds, ({ lab }) => (lab.id = 'alpha-lab')),
    ).toEqual([
      'checklists/beta.json: alpha-lab: id is already used in checklists/alpha.json',
    ]);
  });

  test('rejects a dose group that is defined twice', () => {
    expect(
      runRule(findDuplicateIds, ({ content }) =>
        content.doseGroups.push({ id: 'group' }),
      ),
    ).toEqual([
      'doseGroups.json: group: id is already used in doseGroups.json',
    ]);
  });
});

test('createRegistrationRule rejects a file that is not imported', () => {
  const rule = createRegistrationRule([
    'checklists/alpha.json',
    'checklists/gamma.json',
  ]);
  expect(rule(createFixture().content)).toEqual([
    'checklists/gamma.json: not imported, or its id differs from its name',
  ]);
});

test.each([
  ['watr', "icon: 'watr' does not exist"],
  ['water', "icon: 'water' is also used by alpha"],
])('createIconRule rejects %s', (icon, expected) => {
  expect(
    runRule(
      createIconRule(['water', 'fire']),
      ({ checklist }) => (checklist.icon = icon),
    ),
  ).toEqual([`checklists/beta.json: ${expected}`]);
});

describe('findStageViolations', () => {
  test('rejects actions out of stage order', () => {
    expect(
      runRule(findStageViolations, ({ checklist }) =>
        checklist.sections[0].items.reverse(),
      ),
    ).toEqual([
      "checklists/beta.json: beta-call: stageId 'beta-early' is out of order",
    ]);
  });

  test('rejects a stage without an action', () => {
    expect(
      runRule(
        findStageViolations,
        ({ action }) => (action.stageId = 'beta-late'),
      ),
    ).toEqual(['checklists/beta.json: beta-early: stage has no action item']);
  });
});
