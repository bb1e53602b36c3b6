import { getSectionItems } from '../index';
import type { LabItem } from '../schema';
import { createChecklistRule, reportViolationIf } from './violations';

const PENDING_OPTION = 'Pending';

interface Bound {
  value: number;
  isInclusive: boolean;
  decimalCount: number;
}

interface Range {
  option: string;
  lower?: Bound;
  upper?: Bound;
}

const NUMBER = String.raw`-?\d+(?:,\d{3})*(?:\.\d+)?`;

/** Tried in order. A group's name gives the bound that it captures. */
const RANGE_PATTERNS = [
  `(?:above|over) (?<above>${NUMBER})\\S*,? (?:up )?to (?<max>${NUMBER})`,
  `(?<min>${NUMBER})\\S* to (?:below|under) (?<below>${NUMBER})`,
  `(?<min>${NUMBER})\\S* to (?<max>${NUMBER})`,
  `(?:below|under|less than) (?<below>${NUMBER})`,
  `(?:above|over|more than) (?<above>${NUMBER})`,
  `up to (?<max>${NUMBER})`,
  `(?<max>${NUMBER}).* or (?:less|lower|below)`,
  `(?<min>${NUMBER}).* or (?:more|higher|above)`,
].map(source => new RegExp(`^${source}`, 'i'));

const parseBound = (
  inclusiveText: string | undefined,
  exclusiveText: string | undefined,
): Bound | undefined => {
  const text = inclusiveText ?? exclusiveText;
  return text === undefined
    ? undefined
    : {
        value: Number(text.replaceAll(',', '')),
        isInclusive: inclusiveText !== undefined,
        decimalCount: text.split('.')[1]?.length ?? 0,
      };
};

const parseRange = (option: string): Range | undefined => {
  const groups = RANGE_PATTERNS.map(
    pattern => pattern.exec(option)?.groups,
  ).find(Boolean);
  return (
    groups && {
      option,
      lower: parseBound(groups.min, groups.above),
      upper: parseBound(groups.max, groups.below),
    }
  );
};

/** Counts the values between two ranges, at the precision of their bounds. Negative: overlap. */
const countValuesBetween = ({ upper }: Range, { lower }: Range): number => {
  if (!upper || !lower) {
    return -1;
  }
  const scale = 10 ** Math.max(upper.decimalCount, lower.decimalCount);
  const lastValue =
    Math.round(upper.value * scale) - Number(!upper.isInclusive);
  const firstValue =
    Math.round(lower.value * scale) + Number(!lower.isInclusive);
  return firstValue - lastValue - 1;
};

const getSortKey = ({ lower }: Range): number =>
  lower?.value ?? Number.MIN_SAFE_INTEGER;

const findRangeProblems = ({ labOptions }: LabItem): string[] => {
  const options = labOptions.filter(option => option !== PENDING_OPTION);
  const ranges = options
    .flatMap(option => parseRange(option) ?? [])
    .sort((first, second) => getSortKey(first) - getSortKey(second));
  // A worded option, such as "Undetectable", may cover either end of the scale.
  const isNumericOnly = ranges.length === options.length;
  return ranges.flatMap((range, index) => {
    const next = ranges[index + 1];
    const valueCount = next ? countValuesBetween(range, next) : 0;
    return [
      ...reportViolationIf(
        isNumericOnly && index === 0 && getSortKey(range) > 0,
        `no option is below '${range.option}'`,
      ),
      ...reportViolationIf(
        valueCount !== 0,
        `${valueCount > 0 ? 'gap' : 'overlap'} between '${range.option}' and '${next?.option}'`,
      ),
      ...reportViolationIf(
        isNumericOnly && !next && range.upper !== undefined,
        `no option is above '${range.option}'`,
      ),
    ];
  });
};

const findOptionProblems = (item: LabItem): string[] => [
  ...reportViolationIf(
    item.labOptions.at(-1) !== PENDING_OPTION,
    `the last of labOptions must be '${PENDING_OPTION}'`,
  ),
  ...reportViolationIf(
    new Set(item.labOptions).size < item.labOptions.length,
    'labOptions has a duplicate',
  ),
  ...Object.keys(item.criticalLabPrompts ?? {})
    .filter(option => !item.labOptions.includes(option))
    .map(option => `criticalLabPrompts key '${option}' is not an option`),
];

const createLabRule = (findProblems: (item: LabItem) => string[]) =>
  createChecklistRule(checklist =>
    getSectionItems(checklist).lab.flatMap(item =>
      findProblems(item).map(problem => `${item.id}: ${problem}`),
    ),
  );

export const findLabOptionViolations = createLabRule(findOptionProblems);
export const findLabRangeViolations = createLabRule(findRangeProblems);
