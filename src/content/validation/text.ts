import type { Content } from '../allContent';
import { getSectionItems } from '../index';
import {
  createChecklistRule,
  getCareBundlePath,
  getChecklistPath,
  reportViolationIf,
  type Rule,
} from './violations';

interface TextField {
  path: string;
  entryId: string;
  field: string;
  text: string;
}

/** Lists every string below `value`, with the id of its nearest enclosing entry. */
const collectTextFields = (
  value: unknown,
  parent: Omit<TextField, 'text'>,
): TextField[] => {
  if (typeof value === 'string') {
    return [{ ...parent, text: value }];
  }
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const entryId = 'id' in value ? String(value.id) : parent.entryId;
  return Object.entries(value).flatMap(([key, child]) =>
    collectTextFields(child, {
      ...parent,
      entryId,
      field: Array.isArray(value) ? parent.field : key,
    }),
  );
};

const listTextFields = ({ checklists, careBundles }: Content): TextField[] =>
  [
    ...checklists.map(file => ({ file, path: getChecklistPath(file) })),
    ...careBundles.map(file => ({ file, path: getCareBundlePath(file) })),
  ]
    .flatMap(({ file, path }) =>
      collectTextFields(file, { path, entryId: file.id, field: '' }),
    )
    .filter(({ field }) => !/^(id|icon)$|Ids?$/.test(field));

const createTextRule =
  (findProblems: (textField: TextField) => string[]): Rule =>
  content =>
    listTextFields(content).flatMap(textField =>
      findProblems(textField).map(
        problem =>
          `${textField.path}: ${textField.entryId}: ${textField.field} ${problem}`,
      ),
    );

const findMatches = (
  text: string,
  patterns: Record<string, RegExp>,
): string[] =>
  Object.entries(patterns).flatMap(([description, pattern]) => {
    const match = pattern.exec(text);
    return match ? [`has ${description}: '${match[0]}'`] : [];
  });

const UNIT = String.raw`(?:mcg|mg|g|kg|mL|L|mEq|mmol|units?|milliunits?)\b`;

/** After the Institute for Safe Medication Practices' list of error-prone notation. */
const UNSAFE_NOTATION = {
  'a decimal without a leading zero': /(?<![\w.])\.\d+/,
  'a trailing zero': new RegExp(
    String.raw`\d\.\d*0(?= (?:to [\d.,]+ )?${UNIT}(?!/d?L))`,
  ),
  'no space before the unit': new RegExp(String.raw`\d${UNIT}`),
  'an error-prone unit': /[µμ]g|\b(?:ug|cc|IU|ml|gm)\b|\d ?[uU]\b(?!\/L)/,
  'no thousands separator': new RegExp(
    String.raw`(?<![.\d])\d{4,}(?=/| (?:to [\d.,]+ )?${UNIT})`,
  ),
  'a dash in a range': new RegExp(
    String.raw`\d ?[-–] ?[\d.,]+ ?(?:${UNIT}|(?:second|minute|hour)s?\b|%)`,
  ),
  'a ratio concentration': /\b1 ?: ?\d+,?000\b/,
  'a comparison symbol': /[<>≤≥]/,
  'an abbreviated drug name':
    /\b(?:MgSO4|MSO4|MS|TXA|NTG|HCTZ|KCl|r?tPA|TNK|PTU|[Mm]ag|[Ee]pi|[Pp]it)\b/,
  'an error-prone abbreviation': /\b(?:q\.?o?d|q\d+ ?(?:h|min)|SQ|SC)\b/i,
};

/** These fields quote other people's wording, or are never shown at the bedside. */
const VERBATIM_FIELDS = ['keywords', 'citation', 'reviewNote'];

export const findUnsafeNotation = createTextRule(({ field, text }) =>
  VERBATIM_FIELDS.includes(field) ? [] : findMatches(text, UNSAFE_NOTATION),
);

const DRAFTING_MARKS = {
  'a dagger': /[†‡]/,
  'a source key': /\[[^\]]+\]/,
  'a file name': /\b[\w-]+\.(?:md|json)\b/,
  'a repository address': /github(?:usercontent)?\.com/,
};

export const findDraftingMarks = createTextRule(({ text }) =>
  findMatches(text, DRAFTING_MARKS),
);

export const createGlyphRule = (
  hasGlyph: (codePoint: number) => boolean,
): Rule =>
  createTextRule(({ text }) =>
    [...new Set(text)]
      .filter(character => !hasGlyph(character.codePointAt(0) ?? 0))
      .map(character => `has '${character}', which the font lacks`),
  );

const checkLength = (
  name: string,
  { length }: string | unknown[],
  maximum: number,
): string[] =>
  reportViolationIf(
    length > maximum,
    `${name} has length ${length}, over ${maximum}`,
  );

/** The app never truncates clinical text, so these limits keep its screens readable. */
export const findLengthViolations = createChecklistRule(checklist => [
  ...checkLength('title', checklist.title, 28),
  ...checkLength('summary', checklist.summary, 36),
  ...checkLength('recognition', checklist.recognition, 4),
  ...checkLength('relatedChecklistIds', checklist.relatedChecklistIds, 4),
  ...checklist.timers.flatMap(({ id, label }) =>
    checkLength(`${id}: label`, label, 24),
  ),
  ...getSectionItems(checklist).action.flatMap(({ id, text }) =>
    checkLength(`${id}: text`, text, 70),
  ),
  ...getSectionItems(checklist).medication.flatMap(({ id, medication }) =>
    checkLength(`${id}: dose`, medication.dose, 44),
  ),
]);
