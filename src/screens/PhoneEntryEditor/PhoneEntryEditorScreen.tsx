import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { FormScreen } from '../../components/common/FormScreen';
import { Notice } from '../../components/common/Notice';
import type { ScreenProps } from '../../routes/routes';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectEntry } from '../../shared/redux/phoneBook/selectors';
import { selectSession } from '../../shared/redux/phoneBook/sessionSlice';
import { selectIsConnected } from '../../shared/redux/phoneBook/syncSlice';
import type { EntryScope } from '../../shared/utils/phoneEntries';
import { createForm, parseForm } from '../../shared/utils/phoneEntryForm';
import { ChoiceGroup, type Choice } from './ChoiceGroup';
import { DiscardPrompt } from './DiscardPrompt';
import { EntryFields, type EntryFieldsHandle } from './EntryFields';
import { SaveQuestionDialog } from './SaveQuestionDialog';
import { useSaveEntry } from './useSaveEntry';

const SCOPE_CHOICES: Choice<EntryScope>[] = [
  { value: 'personal', label: 'Personal', icon: 'cellphone' },
  { value: 'shared', label: 'Shared', icon: 'hospital-building' },
];

export const PhoneEntryEditorScreen = ({
  navigation,
  route: { params },
}: ScreenProps<'PhoneEntryEditor'>) => {
  const session = useAppSelector(selectSession);
  const isConnected = useAppSelector(selectIsConnected);
  const storedEntry = useAppSelector(state =>
    selectEntry(state, params.entryId),
  );
  const [openedEntry] = useState(storedEntry);
  const initialForm = createForm(openedEntry ?? params.initialValues);
  const initialScope = openedEntry?.scope ?? 'personal';
  const [form, setForm] = useState(initialForm);
  const [chosenScope, setChosenScope] = useState(initialScope);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const fieldsRef = useRef<EntryFieldsHandle>(null);

  // After a 401 the form stays, and saves a new personal entry.
  const scope = session ? chosenScope : 'personal';
  const original =
    session || initialScope === 'personal' ? openedEntry : undefined;
  const { saveState, startSave, confirmSave, cancelSave } = useSaveEntry(
    original,
    scope,
  );
  const { status } = saveState;
  const isSaving = status === 'saving' || status === 'saved';
  const { values, errors } = parseForm(form);
  const isBlocked =
    !isConnected && (scope === 'shared' || original?.scope === 'shared');
  const isStale = original?.updatedAt !== storedEntry?.updatedAt;
  const hasChanges =
    chosenScope !== initialScope ||
    JSON.stringify(form) !== JSON.stringify(initialForm);

  useEffect(() => {
    if (status === 'saved') {
      navigation.goBack();
    }
  }, [navigation, status]);

  const submitForm = () => {
    setHasSubmitted(true);
    if (values) {
      Keyboard.dismiss();
      startSave(values);
    } else {
      fieldsRef.current?.focusFirstInvalidField(errors);
    }
  };

  const renderNotice = () => {
    if (scope !== chosenScope) {
      return (
        <Notice message="This device was signed out. Saving keeps the number on this device only." />
      );
    }
    if (isBlocked) {
      return (
        <Notice
          icon="cloud-off-outline"
          message="Offline. A shared number can be saved only with a connection."
        />
      );
    }
    if (saveState.status === 'failed') {
      return <ErrorNotice message={saveState.message} />;
    }
    return (
      status === 'idle' &&
      isStale && (
        <Notice
          message={`This number was ${storedEntry ? 'changed' : 'deleted'} on another device after you opened it.`}
        />
      )
    );
  };

  return (
    <FormScreen
      title={openedEntry ? 'Edit number' : 'Add number'}
      notice={renderNotice()}
      submitButtonProps={{
        label: 'Save',
        isDisabled: isBlocked,
        isLoading: isSaving,
        onPress: submitForm,
      }}
    >
      {session && (
        <ChoiceGroup
          label="Who sees it"
          hint={
            scope === 'shared'
              ? `Every device signed in to ${session.institution.name}.`
              : 'This device only.'
          }
          choices={SCOPE_CHOICES}
          value={scope}
          onChange={setChosenScope}
        />
      )}
      <EntryFields
        ref={fieldsRef}
        form={form}
        errors={hasSubmitted ? errors : {}}
        onChange={changes => setForm(current => ({ ...current, ...changes }))}
      />
      {saveState.status === 'asking' && (
        <SaveQuestionDialog
          question={saveState.question}
          onConfirm={confirmSave}
          onCancel={cancelSave}
        />
      )}
      <DiscardPrompt
        hasChanges={hasChanges && status !== 'saved'}
        isSaving={isSaving}
      />
    </FormScreen>
  );
};
