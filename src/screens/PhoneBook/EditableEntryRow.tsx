import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardCell } from '../../components/common/CardCell';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Touchable } from '../../components/common/Touchable';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { moveEntry } from '../../shared/redux/phoneBook/entryThunks';
import { selectCanEditShared } from '../../shared/redux/phoneBook/selectors';
import {
  formatEntryDetails,
  type PhoneEntry,
} from '../../shared/utils/phoneEntries';
import { sizes, spacing } from '../../styles/spacing';
import { ENTRY_ROW_HEIGHT } from './EntryRow';
import { EntryText } from './EntryText';
import type { EntryItem } from './listItems';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface Props extends Omit<EntryItem, 'key'> {
  onMove: (entryId: string) => void;
  onDelete: (entry: PhoneEntry) => void;
  /** Undefined while a search hides the rows to drag between. */
  onDragStart: (() => void) | undefined;
}

export const EditableEntryRow = memo((props: Props) => {
  const { entry, isFirst, isLast, onDragStart, onMove, onDelete } = props;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isEditable = useAppSelector(
    state => entry.scope === 'personal' || selectCanEditShared(state),
  );

  if (!isEditable) {
    return (
      <CardCell isFirst={isFirst} isLast={isLast}>
        <View accessible accessibilityHint="Read-only" style={styles.row}>
          <View style={styles.leading}>
            <Icon name="lock-outline" color="textSecondary" />
          </View>
          <View style={styles.text}>
            <EntryText entry={entry} />
          </View>
        </View>
      </CardCell>
    );
  }
  return (
    <CardCell isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        {/* A screen reader or keyboard uses the Move button instead. */}
        <Touchable
          testID={`drag-handle-${entry.label}`}
          aria-hidden
          accessible={false}
          tabIndex={-1}
          disabled={!onDragStart}
          onPressIn={onDragStart}
          style={styles.leading}
        >
          <Icon name="drag-horizontal-variant" color="textSecondary" />
        </Touchable>
        <Touchable
          aria-label={`Edit ${entry.label}`}
          accessibilityHint={formatEntryDetails(entry)}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            dispatch(
              moveEntry(entry, nativeEvent.actionName === 'moveUp' ? -1 : 1),
            )
          }
          onPress={() =>
            navigation.navigate('PhoneEntryEditor', { entryId: entry.id })
          }
          style={styles.text}
        >
          <EntryText entry={entry} />
        </Touchable>
        <IconButton
          icon="swap-vertical"
          color="primary"
          accessibilityLabel={`Move ${entry.label}`}
          onPress={() => onMove(entry.id)}
        />
        <IconButton
          icon="trash-can-outline"
          color="critical"
          accessibilityLabel={`Delete ${entry.label}`}
          ignoresDoubleTap
          onPress={() => onDelete(entry)}
        />
      </View>
    </CardCell>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: ENTRY_ROW_HEIGHT, flexDirection: 'row' },
  leading: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
});
