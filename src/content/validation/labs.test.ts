import { runRule } from './fixtures';
import { findLabOptionViolations, findLabRangeViolations } from './labs';

const LOCATION = 'checklists/beta.json: beta-lab';

test.each([
  [
    "the last of labOptions must be 'Pending'",
    ({ lab }) => lab.labOptions.pop(),
  ],
  ['labOptions has a duplicate', ({ lab }) => lab.labOptions.push('Pending')],
  [
    "criticalLabPrompts key 'Low' is not an option",
    ({ lab }) => (lab.criticalLabPrompts.Low = 'Replace it'),
  ],
])('findLabOptionViolations reports: %s', (expected, mutate) => {
  expect(runRule(findLabOptionViolations, mutate)).toEqual([
    `${LOCATION}: ${expected}`,
  ]);
});

describe('findLabRangeViolations', () => {
  const checkOptions = options =>
    runRule(findLabRangeViolations, ({ lab }) => {
      lab.labOptions = [...options.split(' | '), 'Pending'];
    });

  test.each([
    'Below 7 g/dL | 7 to 7.9 g/dL | 8 g/dL or more',
    'Below 50,000/mcL | 50,000 to 99,999/mcL | 100,000/mcL or more',
    'Above 1.5 | 1.5 or less',
    'Up to 2 mg/dL | Above 2 to 4 mg/dL | Above 4 mg/dL',
    'Below 2 | 2 to below 4 | 4 or more',
    'Undetectable | 1 to 5 | Above 5',
    'Negative | Positive',
  ])('accepts %s', options => {
    expect(checkOptions(options)).toEqual([]);
  });

  test.each([
    ['Below 2 | Above 2', "gap between 'Below 2' and 'Above 2'"],
    [
      'Below 7 | 7 to 7.8 | 8 or more',
      "gap between '7 to 7.8' and '8 or more'",
    ],
    ['2 or less | 2 or more', "overlap between '2 or less' and '2 or more'"],
    [
      'Below 1 | Below 2 | 2 or more',
      "overlap between 'Below 1' and 'Below 2'",
    ],
    ['1 to 5 | Above 5', "no option is below '1 to 5'"],
    ['Below 1 | 1 to 5', "no option is above '1 to 5'"],
  ])('rejects %s', (options, expected) => {
    expect(checkOptions(options)).toEqual([`${LOCATION}: ${expected}`]);
  });
});
