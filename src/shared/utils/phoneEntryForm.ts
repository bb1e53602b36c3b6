import * as v from 'valibot';
import type { PhoneEntryValues } from '../../services/api/types';
import { PHONE_CATEGORIES } from './phoneCategories';
import {
  cleanPastedDigits,
  extensionSchema,
  internalCodeSchema,
  numberSchema,
} from './phoneNumbers';

const MAXIMUM_LABEL_LENGTH = 40;

const formSchema = v.object({
  label: v.pipe(
    v.string(),
    v.transform(text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim()),
    v.regex(/[^\s\p{Cf}]/u, 'Enter a label, such as Blood Bank'),
    // The server counts code points, not UTF-16 units.
    v.check(
      label => [...label].length <= MAXIMUM_LABEL_LENGTH,
      `The label can have up to ${MAXIMUM_LABEL_LENGTH} characters`,
    ),
  ),
  number: numberSchema,
  extension: extensionSchema,
  internalCode: internalCodeSchema,
  category: v.picklist(PHONE_CATEGORIES),
  linkedChecklistIds: v.array(v.string()),
});

const codeOnlyFormSchema = v.object({
  ...formSchema.entries,
  number: v.pipe(v.string(), v.transform(cleanPastedDigits)),
  extension: v.pipe(extensionSchema, v.null('An extension needs a number')),
});

export type PhoneEntryForm = v.InferInput<typeof formSchema>;
export type FormErrors = Partial<Record<keyof PhoneEntryForm, string>>;

export const createForm = (
  values: Partial<PhoneEntryValues> = {},
): PhoneEntryForm => ({
  label: values.label ?? '',
  number: values.number ?? '',
  extension: values.extension ?? '',
  internalCode: values.internalCode ?? '',
  category: values.category ?? 'other',
  linkedChecklistIds: values.linkedChecklistIds ?? [],
});

/** Returns the cleaned values, or null values and the first error of each field. */
export const parseForm = (
  form: PhoneEntryForm,
): { values: PhoneEntryValues | null; errors: FormErrors } => {
  const isCodeOnly =
    cleanPastedDigits(form.number) === '' &&
    cleanPastedDigits(form.internalCode) !== '';
  const result = v.safeParse(
    isCodeOnly ? codeOnlyFormSchema : formSchema,
    form,
    { abortPipeEarly: true },
  );
  if (result.success) {
    return { values: result.output, errors: {} };
  }
  const errors = Object.fromEntries(
    result.issues.map(issue => [v.getDotPath(issue), issue.message]),
  );
  return { values: null, errors };
};
