import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { useAppDispatch } from '../../shared/redux/hooks';
import { toastShown } from '../../shared/redux/overlaysSlice';
import {
  deleteSharedEntry,
  showFailure,
} from '../../shared/redux/phoneBook/sharedEntryThunks';
import type { PhoneEntry } from '../../shared/utils/phoneEntries';

interface Props {
  entry: PhoneEntry;
  onClose: () => void;
}

export const DeleteSharedDialog = ({ entry, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const deleteEntry = async () => {
    onClose();
    try {
      await dispatch(deleteSharedEntry(entry.id));
      dispatch(toastShown({ message: `Deleted ${entry.label}` }));
    } catch (error) {
      dispatch(showFailure(`${entry.label} was not deleted.`, error));
    }
  };
  return (
    <ConfirmDialog
      title={`Delete ${entry.label}?`}
      message="This removes it from every device that uses the institution login. You can restore it from History."
      confirmLabel="Delete for everyone"
      isDestructive
      onConfirm={deleteEntry}
      onCancel={onClose}
    />
  );
};
