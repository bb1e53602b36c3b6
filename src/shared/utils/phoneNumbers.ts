import * as v from 'valibot';

const MAXIMUM_NUMBER_LENGTH = 64;
const MAXIMUM_IN_HOUSE_DIGIT_COUNT = 6;
const FULLWIDTH_OFFSET = 0xfee0;

export const NUMBER_ERRORS = {
  digitCount: 'The number must have 3–20 digits',
  invalidCharacter:
    'Use only digits, spaces, dashes, parentheses and a leading +. A code such as *99 goes under House phone code',
  tooLong: 'The number has too many spaces, dashes or parentheses',
  invalidExtension: 'The extension must have 1–8 digits',
  invalidInternalCode: 'The code can have up to 10 digits, * or #',
};

interface Dialable {
  number: string;
  extension: string | null;
}

/** Removes what pasting brings: direction marks, typographic dashes, other spaces and fullwidth forms. */
export const cleanPastedDigits = (text: string): string =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(/[\uff01-\uff5e]/g, character =>
      String.fromCharCode(character.charCodeAt(0) - FULLWIDTH_OFFSET),
    )
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

const cleanNumber = (text: string): string =>
  cleanPastedDigits(text)
    .replace(/\./g, '-')
    .replace(/^\((\+[0-9]{1,3})\)/, '$1')
    // The trunk prefix in +44 (0)20 is not dialed after a country code.
    .replace(/^(\+[0-9]{1,3}) ?\(0\) ?/, '$1 ');

const removeSeparators = (number: string): string =>
  number.replace(/[ ()-]/g, '');

export const numberSchema = v.pipe(
  v.string(),
  v.transform(cleanNumber),
  v.check(
    number => /^\+?[0-9]*$/.test(removeSeparators(number)),
    NUMBER_ERRORS.invalidCharacter,
  ),
  v.check(
    number => /^\+?[0-9]{3,20}$/.test(removeSeparators(number)),
    NUMBER_ERRORS.digitCount,
  ),
  v.maxLength(MAXIMUM_NUMBER_LENGTH, NUMBER_ERRORS.tooLong),
);

/** An empty field becomes null. */
const createOptionalDigitsSchema = (pattern: RegExp, message: string) =>
  v.pipe(
    v.string(),
    v.transform(cleanPastedDigits),
    v.regex(pattern, message),
    v.transform(text => text || null),
  );

export const extensionSchema = createOptionalDigitsSchema(
  /^[0-9]{0,8}$/,
  NUMBER_ERRORS.invalidExtension,
);

export const internalCodeSchema = createOptionalDigitsSchema(
  /^[0-9*#]{0,10}$/,
  NUMBER_ERRORS.invalidInternalCode,
);

/** Whether `text` is a valid number that is too short for the public network. */
export const isInHouseNumber = (text: string): boolean => {
  const result = v.safeParse(numberSchema, text);
  return (
    result.success &&
    result.output.replace(/[^0-9]/g, '').length <= MAXIMUM_IN_HOUSE_DIGIT_COUNT
  );
};

/** "5550100,12": the comma is the dialer's pause. */
export const buildDialString = ({ number, extension }: Dialable): string =>
  removeSeparators(number) + (extension ? `,${extension}` : '');

export const buildDialUrl = (entry: Dialable): string =>
  `tel:${buildDialString(entry)}`;

/** "555 0100 ext. 12". */
export const formatNumber = ({ number, extension }: Dialable): string =>
  extension ? `${number} ext. ${extension}` : number;
