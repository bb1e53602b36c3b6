import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { EntryVersions } from '../../components/phone/EntryVersions';
import type {
  PhoneEntryChange,
  PhoneEntryValues,
} from '../../services/api/types';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { toastShown } from '../../shared/redux/overlaysSlice';
import { selectEntry } from '../../shared/redux/phoneBook/selectors';
import {
  restoreChange,
  showFailure,
} from '../../shared/redux/phoneBook/sharedEntryThunks';

interface Props {
  change: PhoneEntryChange;
  restoredValues: PhoneEntryValues;
  onClose: () => void;
}

export const RestoreDialog = ({ change, restoredValues, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const currentEntry = useAppSelector(state =>
    selectEntry(state, change.entryId),
  );
  const { label } = restoredValues;
  const restoreEntry = async () => {
    onClose();
    try {
      await dispatch(restoreChange(change.id));
      dispatch(toastShown({ message: `${label} is restored` }));
    } catch (error) {
      dispatch(showFailure(`${label} was not restored.`, error));
    }
  };
  return (
    <ConfirmDialog
      title={`Restore ${label}?`}
      message="This changes every device that uses the institution login."
      confirmLabel="Restore"
      onConfirm={restoreEntry}
      onCancel={onClose}
    >
      <EntryVersions
        versions={[
          ...(currentEntry ? [{ caption: 'Now', values: currentEntry }] : []),
          { caption: 'After restoring', values: restoredValues },
        ]}
      />
    </ConfirmDialog>
  );
};
