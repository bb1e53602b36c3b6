import { useState } from 'react';
import uuid from 'react-native-uuid';
import { getApiFailure } from '../../services/api/apiError';
import type { PhoneEntryValues, ServerEntry } from '../../services/api/types';
import { useAppDispatch } from '../../shared/redux/hooks';
import {
  saveEntry,
  type EntryEdit,
} from '../../shared/redux/phoneBook/entryThunks';
import { describeFailure } from '../../shared/utils/failureMessages';
import type { EntryScope, PhoneEntry } from '../../shared/utils/phoneEntries';

/** A save that needs the user's confirmation, and the edit that a confirmed save writes. */
export type SaveQuestion = { edit: EntryEdit } & (
  | { kind: 'conflict'; storedEntry: ServerEntry }
  | { kind: 'deleted' | 'unshare' }
);

type SaveState =
  | { status: 'idle' | 'saving' | 'saved' }
  | { status: 'asking'; question: SaveQuestion }
  | { status: 'failed'; message: string };

const isUnsharing = ({ original, scope }: EntryEdit): boolean =>
  original?.scope === 'shared' && scope === 'personal';

const getStateAfterError = (edit: EntryEdit, error: unknown): SaveState => {
  const failure = getApiFailure(error);
  if (failure.kind === 'conflict') {
    const target = failure.storedEntry;
    return {
      status: 'asking',
      question: { ...failure, edit: { ...edit, target } },
    };
  }
  if (failure.kind === 'notFound') {
    const target = { id: edit.target.id, updatedAt: null };
    return {
      status: 'asking',
      question: { kind: 'deleted', edit: { ...edit, target } },
    };
  }
  const outcome = isUnsharing(edit)
    ? 'Saved on this device, but the shared number was not removed.'
    : 'Not saved.';
  return {
    status: 'failed',
    message: `${outcome} ${describeFailure(failure)}`,
  };
};

export const useSaveEntry = (
  original: PhoneEntry | undefined,
  scope: EntryScope,
) => {
  const dispatch = useAppDispatch();
  const [saveState, setSaveState] = useState<SaveState>({ status: 'idle' });
  // Fixed for the editor's lifetime, so that a retry creates no duplicate.
  const [newIds] = useState(() => ({ personal: uuid.v4(), shared: uuid.v4() }));

  const writeEdit = async (edit: EntryEdit) => {
    setSaveState({ status: 'saving' });
    try {
      await dispatch(saveEntry(edit));
      setSaveState({ status: 'saved' });
    } catch (error) {
      setSaveState(getStateAfterError(edit, error));
    }
  };

  const startSave = (values: PhoneEntryValues) => {
    const target =
      original?.scope === scope
        ? original
        : { id: newIds[scope], updatedAt: null };
    const edit = { scope, target, values, original };
    if (isUnsharing(edit)) {
      setSaveState({ status: 'asking', question: { kind: 'unshare', edit } });
    } else {
      writeEdit(edit);
    }
  };

  return {
    saveState,
    startSave,
    confirmSave: ({ edit }: SaveQuestion) => writeEdit(edit),
    cancelSave: () => setSaveState({ status: 'idle' }),
  };
};
