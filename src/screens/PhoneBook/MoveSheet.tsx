import { View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { BottomSheet } from '../../components/common/BottomSheet';
import type { IconName } from '../../components/common/Icon';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { moveEntry } from '../../shared/redux/phoneBook/entryThunks';
import {
  selectAllEntries,
  selectCanEditShared,
} from '../../shared/redux/phoneBook/selectors';
import { layoutStyles } from '../../styles/layout';

interface Props {
  entryId: string;
  onClose: () => void;
}

/** Reordering without a drag. It stays open, so that a move can be repeated. */
export const MoveSheet = ({ entryId, onClose }: Props) => {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectAllEntries);
  const canEditShared = useAppSelector(selectCanEditShared);
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) {
    return null;
  }
  const group = entries.filter(({ scope }) => scope === entry.scope);
  const index = group.indexOf(entry);
  const followingCount = group.length - 1 - index;
  const isEditable = entry.scope === 'personal' || canEditShared;

  const renderButton = (label: string, icon: IconName, offset: number) => (
    <AppButton
      label={label}
      icon={icon}
      variant="tonal"
      isDisabled={!isEditable || offset === 0}
      onPress={() => dispatch(moveEntry(entry, offset))}
      style={layoutStyles.fill}
    />
  );
  return (
    <BottomSheet title={`Move ${entry.label}`} onDismiss={onClose}>
      <AppText color="textSecondary" aria-live="polite">
        Position {index + 1} of {group.length}
        {index > 0 && `, after ${group[index - 1]?.label}`}
      </AppText>
      <View style={layoutStyles.row}>
        {renderButton('Up', 'arrow-up', -Math.min(index, 1))}
        {renderButton('Down', 'arrow-down', Math.min(followingCount, 1))}
      </View>
      <View style={layoutStyles.row}>
        {renderButton('To top', 'arrow-collapse-up', -index)}
        {renderButton('To bottom', 'arrow-collapse-down', followingCount)}
      </View>
    </BottomSheet>
  );
};
