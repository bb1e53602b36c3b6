import { createFixture, runRule } from './fixtures';
import {
  createSplitRegimenRule,
  findDoseGroupViolations,
  findDrugIdConflicts,
  findRegimenConflicts,
  findRepeatableLinkedActions,
  findUnreferencedMedications,
} from './medications';

const LOCATION = 'checklists/beta.json: beta-drug';
const OTHER_ROW = 'alpha-drug in checklists/alpha.json';

test('findUnreferencedMedications rejects a row without a reference', () => {
  expect(
    runRule(findUnreferencedMedications, ({ row }) => delete row.referenceIds),
  ).toEqual([`${LOCATION}: medication has no referenceIds`]);
});

test('findRepeatableLinkedActions rejects an action that is both', () => {
  expect(
    runRule(
      findRepeatableLinkedActions,
      ({ linkedAction }) => (linkedAction.isRepeatable = true),
    ),
  ).toEqual([
    'checklists/beta.json: beta-give: has both isRepeatable and medicationItemIds',
  ]);
});

test.each([
  [
    'spare: no medication uses this group',
    ({ content }) =>
      content.doseGroups.push({ id: 'spare', maximumDoseCount: 1 }),
  ],
  [
    'group: has neither an interval nor a dose count',
    ({ content }) => (content.doseGroups = [{ id: 'group' }]),
  ],
])('findDoseGroupViolations reports: %s', (expected, mutate) => {
  expect(runRule(findDoseGroupViolations, mutate)).toEqual([
    `doseGroups.json: ${expected}`,
  ]);
});

test('findDrugIdConflicts rejects a second drugId for one drug', () => {
  expect(
    runRule(
      findDrugIdConflicts,
      ({ row }) => (row.medication.drugId = 'other'),
    ),
  ).toEqual([`${LOCATION}: has the drug but not the drugId of ${OTHER_ROW}`]);
});

describe('findRegimenConflicts', () => {
  test.each(['dose', 'caution', 'doseGroupId'])(
    'rejects another %s for one regimen',
    field => {
      expect(
        runRule(
          findRegimenConflicts,
          ({ row }) => (row.medication[field] = 'other'),
        ),
      ).toEqual([`${LOCATION}: differs in ${field} from ${OTHER_ROW}`]);
    },
  );

  test('rejects one regimen twice in a checklist', () => {
    expect(
      runRule(findRegimenConflicts, ({ checklist, row }) =>
        checklist.sections[3].items.push({ ...row, id: 'copy' }),
      ),
    ).toEqual([
      expect.stringContaining(
        'copy: repeats the drugId, text and route of beta-drug',
      ),
    ]);
  });

  test('accepts another dose for another purpose', () => {
    const violations = runRule(findRegimenConflicts, ({ row }) => {
      row.text = 'Second purpose';
      row.medication.dose = '2 g';
    });
    expect(violations).toEqual([]);
  });
});

describe('createSplitRegimenRule', () => {
  const rule = createSplitRegimenRule([]);
  const declaredRule = createSplitRegimenRule([
    {
      drugId: 'examplamine',
      purposes: ['First purpose', 'Second purpose'],
      reason: 'Separate indications',
    },
  ]);
  const expectedViolations = [
    expect.stringMatching(`^${LOCATION}: .* ${OTHER_ROW}$`),
  ];
  const changePurpose = ({ row }) => (row.text = 'Second purpose');

  test('rejects one dose under two purpose texts', () => {
    expect(runRule(rule, changePurpose)).toEqual(expectedViolations);
  });

  test('rejects one dose whose amount and route are only reworded', () => {
    const violations = runRule(rule, ({ row }) => {
      row.medication.dose = '1 g over 10 minutes';
      row.medication.route = 'IV push';
    });
    expect(violations).toEqual(expectedViolations);
  });

  test('accepts two purposes that are declared distinct', () => {
    expect(runRule(declaredRule, changePurpose)).toEqual([]);
  });

  test('accepts two steps that one checklist lists together', () => {
    expect(
      runRule(rule, ({ checklist, row }) =>
        checklist.sections[3].items.push({ ...row, text: 'Step 2' }),
      ),
    ).toEqual([]);
  });

  test('rejects a declaration that matches no rows', () => {
    expect(declaredRule(createFixture().content)).toEqual([
      'validation/distinctPurposes.json: examplamine: matches no pair of rows',
    ]);
  });
});
