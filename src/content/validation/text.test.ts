import { runRule } from './fixtures';
import {
  createGlyphRule,
  findDraftingMarks,
  findLengthViolations,
  findUnsafeNotation,
} from './text';

const checkDose = (rule, dose) =>
  runRule(rule, ({ row }) => (row.medication.dose = dose));

const createExpectedViolations = problem => [
  expect.stringContaining(
    `checklists/beta.json: beta-drug: dose has ${problem}`,
  ),
];

describe('findUnsafeNotation', () => {
  test.each([
    ['.2 mg', 'a decimal without a leading zero'],
    ['1.0 g', 'a trailing zero'],
    ['0.50 to 1 mg', 'a trailing zero'],
    ['250mcg', 'no space before the unit'],
    ['250 µg', 'an error-prone unit'],
    ['10 U', 'an error-prone unit'],
    ['10 IU', 'an error-prone unit'],
    ['5 cc', 'an error-prone unit'],
    ['1000 mL', 'no thousands separator'],
    ['4-6 g', 'a dash in a range'],
    ['1:1,000', 'a ratio concentration'],
    ['1:10000', 'a ratio concentration'],
    ['< 2 mg', 'a comparison symbol'],
    ['MgSO4 4 g', 'an abbreviated drug name'],
    ['1 g q4h', 'an error-prone abbreviation'],
  ])('rejects %s', (dose, problem) => {
    expect(checkDose(findUnsafeNotation, dose)).toEqual(
      createExpectedViolations(problem),
    );
  });

  test.each([
    '0.2 mg',
    '10 to 40 units in 1,000 mL',
    '0.05 mcg/kg per minute',
    '1:1:1',
    'pH below 7.0',
    '16- or 18-gauge',
    '70 U/L',
  ])('accepts %s', dose => {
    expect(checkDose(findUnsafeNotation, dose)).toEqual([]);
  });

  test('accepts an abbreviation as a keyword', () => {
    expect(
      runRule(findUnsafeNotation, ({ checklist }) =>
        checklist.keywords.push('mag'),
      ),
    ).toEqual([]);
  });
});

test.each([
  ['1 g†', 'a dagger'],
  ['1 g [SMI-PPH]', 'a source key'],
  ['See bundles.md', 'a file name'],
  ['raw.githubusercontent.com/doses', 'a repository address'],
])('findDraftingMarks rejects %s', (dose, problem) => {
  expect(checkDose(findDraftingMarks, dose)).toEqual(
    createExpectedViolations(problem),
  );
});

test('createGlyphRule rejects a character that the font lacks', () => {
  const rule = createGlyphRule(codePoint => codePoint < 128);
  expect(checkDose(rule, '1 g → 2 g')).toEqual(createExpectedViolations("'→'"));
});

test.each([
  ['title', 28, ({ checklist }, text) => (checklist.title = text)],
  ['summary', 36, ({ checklist }, text) => (checklist.summary = text)],
  ['beta-timer: label', 24, ({ timer }, text) => (timer.label = text)],
  ['beta-call: text', 70, ({ action }, text) => (action.text = text)],
  ['beta-drug: dose', 44, ({ row }, text) => (row.medication.dose = text)],
])(
  'findLengthViolations rejects %s over %i characters',
  (name, maximum, setText) => {
    expect(
      runRule(findLengthViolations, fixture =>
        setText(fixture, 'x'.repeat(maximum + 1)),
      ),
    ).toEqual([
      `checklists/beta.json: ${name} has length ${maximum + 1}, over ${maximum}`,
    ]);
  },
);
