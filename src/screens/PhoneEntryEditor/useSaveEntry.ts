import { useState } from 'react';
import uuid from 'react-native-uuid';
import { getApiFailure } from '../../services/api/apiError';
import type { PhoneEntryValues, ServerEntry } from '../../services/api/types';
import { useAppDispatch } from '../../shared/redux/hooks';
import { saveEntry } from '../../shared/redux/phoneBook/entryThunks';
import type { SaveTarget } from '../../shared/redux/phoneBook/sharedEntryThunks';
import { describeFailure } from '../../shared/utils/failureMessages';
import type { EntryScope, PhoneEntry } from '../../shared/utils/phoneEntries';

/** A save that needs the user's confirmation, and the target that a confirmed save writes. */
export type SaveQuestion = { values: PhoneEntryValues; target: SaveTarget } & (
  | { kind: 'conflict'; storedEntry: ServerEntry }
  | { kind: 'deleted' | 'unshare' }
);

type SaveState =
  | { status: 'idle' | 'saving' | 'saved' }
  | { status: 'asking'; question: SaveQuestion }
  | { status: 'failed'; message: string };

export const useSaveEntry = (
  original: PhoneEntry | undefined,
  scope: EntryScope,
) => {
  const dispatch = useAppDispatch();
  const [saveState, setSaveState] = useState<SaveState>({ status: 'idle' });
  // Fixed for the editor's lifetime, so that a retry creates no duplicate.
  const [newIds] = useState(() => ({ personal: uuid.v4(), shared: uuid.v4() }));
  const isUnsharing = original?.scope === 'shared' && scope === 'personal';

  const askQuestion = (question: SaveQuestion) =>
    setSaveState({ status: 'asking', question });

  const writeEntry = async (values: PhoneEntryValues, target: SaveTarget) => {
    setSaveState({ status: 'saving' });
    try {
      await dispatch(saveEntry({ scope, target, values, original }));
      setSaveState({ status: 'saved' });
    } catch (error) {
      const failure = getApiFailure(error);
      if (failure.kind === 'conflict') {
        askQuestion({ ...failure, values, target: failure.storedEntry });
      } else if (failure.kind === 'notFound') {
        const newTarget = { id: target.id, updatedAt: null };
        askQuestion({ kind: 'deleted', values, target: newTarget });
      } else {
        const outcome = isUnsharing
          ? 'Saved on this device, but the shared number was not removed.'
          : 'Not saved.';
        setSaveState({
          status: 'failed',
          message: `${outcome} ${describeFailure(failure)}`,
        });
      }
    }
  };

  const startSave = (values: PhoneEntryValues) => {
    const target =
      original?.scope === scope
        ? original
        : { id: newIds[scope], updatedAt: null };
    if (isUnsharing) {
      askQuestion({ kind: 'unshare', values, target });
    } else {
      writeEntry(values, target);
    }
  };

  return {
    saveState,
    startSave,
    confirmSave: ({ values, target }: SaveQuestion) =>
      writeEntry(values, target),
    cancelSave: () => setSaveState({ status: 'idle' }),
  };
};
