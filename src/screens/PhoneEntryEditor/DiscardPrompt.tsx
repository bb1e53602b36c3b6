import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';

interface Props {
  hasChanges: boolean;
  isSaving: boolean;
}

/** Intercepts every way of leaving the screen: Back, Android's back and the iOS swipe. */
export const DiscardPrompt = ({ hasChanges, isSaving }: Props) => {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setLeaveAction(data.action));
  if (!leaveAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message={
        isSaving
          ? 'This number is still being saved, and the save may finish after you leave.'
          : 'This number has not been saved.'
      }
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setLeaveAction(undefined);
        navigation.dispatch(leaveAction);
      }}
      onCancel={() => setLeaveAction(undefined)}
    />
  );
};
