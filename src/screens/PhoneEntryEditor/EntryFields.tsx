import { useImperativeHandle, useRef, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../components/common/TextField';
import { CATEGORY_ICONS } from '../../components/phone/categoryIcons';
import {
  CATEGORY_LABELS,
  PHONE_CATEGORIES,
} from '../../shared/utils/phoneCategories';
import type {
  FormErrors,
  PhoneEntryForm,
} from '../../shared/utils/phoneEntryForm';
import { isInHouseNumber } from '../../shared/utils/phoneNumbers';
import { ChoiceGroup } from './ChoiceGroup';
import { LinkedChecklistsField } from './LinkedChecklistsField';

const TEXT_FIELDS = ['label', 'number', 'extension', 'internalCode'] as const;
type TextFieldName = (typeof TEXT_FIELDS)[number];

const CATEGORY_CHOICES = PHONE_CATEGORIES.map(value => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: CATEGORY_ICONS[value],
}));

export interface EntryFieldsHandle {
  focusFirstInvalidField(errors: FormErrors): void;
}

interface Props {
  form: PhoneEntryForm;
  errors: FormErrors;
  onChange: (changes: Partial<PhoneEntryForm>) => void;
  ref: Ref<EntryFieldsHandle>;
}

/** Autofill stays off, because it would offer the device owner's own number. */
export const EntryFields = ({ form, errors, onChange, ref }: Props) => {
  const inputsRef = useRef(new Map<string | undefined, TextInput | null>());
  const focusField = (name: TextFieldName | undefined) =>
    inputsRef.current.get(name)?.focus();
  useImperativeHandle(ref, () => ({
    focusFirstInvalidField: formErrors =>
      focusField(TEXT_FIELDS.find(name => name in formErrors)),
  }));

  const getFieldProps = (name: TextFieldName) => {
    const nextName = TEXT_FIELDS[TEXT_FIELDS.indexOf(name) + 1];
    return {
      value: form[name],
      error: errors[name],
      onChangeText: (text: string) => onChange({ [name]: text }),
      enterKeyHint: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => focusField(nextName),
      ref: (input: TextInput | null) => {
        inputsRef.current.set(name, input);
      },
    } as const;
  };

  return (
    <>
      <TextField
        {...getFieldProps('label')}
        label="Label"
        autoCapitalize="words"
      />
      <TextField
        {...getFieldProps('number')}
        label="Number"
        inputMode="tel"
        hint={
          isInHouseNumber(form.number)
            ? 'A number this short may connect only from a hospital phone.'
            : undefined
        }
      />
      <TextField
        {...getFieldProps('extension')}
        label="Extension (optional)"
        inputMode="numeric"
      />
      <TextField
        {...getFieldProps('internalCode')}
        label="House phone code (optional)"
        inputMode="tel"
        hint="Such as 55 or *99. It is shown, never dialed. With a code, the number can stay empty."
      />
      <ChoiceGroup
        label="Category"
        choices={CATEGORY_CHOICES}
        value={form.category}
        onChange={category => onChange({ category })}
      />
      <LinkedChecklistsField
        checklistIds={form.linkedChecklistIds}
        onChange={linkedChecklistIds => onChange({ linkedChecklistIds })}
      />
    </>
  );
};
