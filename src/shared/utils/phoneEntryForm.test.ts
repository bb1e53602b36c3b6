import fc from 'fast-check';
import { createValues } from '../../../dev/testing/phoneBookFactories';
import { common } from '../../../fixtures/phone-numbers.json';
import { createForm, parseForm } from './phoneEntryForm';
import { buildDialString, NUMBER_ERRORS } from './phoneNumbers';

const ERRORS_BY_CODE = {
  digit_count: { number: NUMBER_ERRORS.digitCount },
  invalid_character: { number: NUMBER_ERRORS.invalidCharacter },
  invalid_extension: { extension: NUMBER_ERRORS.invalidExtension },
};

const parseOverriddenForm = overrides =>
  parseForm(createForm(createValues(overrides)));

test.each(common.filter(({ dialString }) => dialString))(
  'dials $input as $dialString',
  ({ input, extension, dialString }) => {
    const { values } = parseOverriddenForm({ number: input, extension });
    expect(buildDialString(values)).toBe(dialString);
  },
);

test.each(common.filter(({ errorCode }) => errorCode))(
  'rejects $input with $errorCode',
  ({ input, extension, errorCode }) => {
    const { errors } = parseOverriddenForm({ number: input, extension });
    expect(errors).toEqual(ERRORS_BY_CODE[errorCode]);
  },
);

test('keeps the spacing of a cleaned number', () => {
  const number = '\u202a+1\u00a0(202)\u00a0555\u20110100\u202c';
  expect(parseOverriddenForm({ number }).values.number).toBe(
    '+1 (202) 555-0100',
  );
});

test('allows an empty number with a house phone code', () => {
  expect(
    parseOverriddenForm({ number: ' ', internalCode: '*99' }).values,
  ).toMatchObject({
    number: '',
    internalCode: '*99',
  });
});

test.each([
  ['extension', { number: '', internalCode: '55', extension: '1' }],
  ['number', { number: '12', internalCode: '55' }],
  ['number', { number: `555${'-'.repeat(64)}` }],
  ['internalCode', { internalCode: '12345678901' }],
  ['label', { label: ' \u200b' }],
  ['label', { label: 'x'.repeat(41) }],
])('reports an error for %s in %j', (field, overrides) => {
  expect(Object.keys(parseOverriddenForm(overrides).errors)).toEqual([field]);
});

test('counts the label in code points', () => {
  expect(parseOverriddenForm({ label: '🩸'.repeat(40) }).errors).toEqual({});
});

test('replaces a pasted line break in the label', () => {
  expect(parseOverriddenForm({ label: 'Blood\r\nBank\n' }).values.label).toBe(
    'Blood Bank',
  );
});

test('dials exactly the typed digits, whatever separates them', () => {
  const separator = fc.constantFrom('', ' ', '-', '.', '\u00a0', '\u2013');
  const parts = fc.array(fc.tuple(fc.nat(9), separator), {
    minLength: 3,
    maxLength: 20,
  });
  fc.assert(
    fc.property(parts, pairs => {
      const { values } = parseOverriddenForm({ number: pairs.flat().join('') });
      expect(buildDialString(values)).toBe(pairs.map(([d]) => d).join(''));
    }),
    { seed: 1 },
  );
});

test('accepts only numbers that the API accepts', () => {
  const unit = fc.constantFrom(...'0123456789+()-. *#x,\n\u0660\uff15');
  fc.assert(
    fc.property(fc.string({ unit }), number => {
      const { values } = parseOverriddenForm({ number });
      fc.pre(values !== null);
      expect(values.number.replace(/[ ()-]/g, '')).toMatch(/^\+?[0-9]{3,20}$/);
    }),
    { seed: 1 },
  );
});
