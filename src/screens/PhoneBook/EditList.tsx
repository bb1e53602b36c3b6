import { useCallback, useRef, useState } from 'react';
import DraggableFlatList, {
  ScaleDecorator,
  type DragEndParams,
  type RenderItem,
} from 'react-native-draggable-flatlist';
import type { SharedValue } from 'react-native-reanimated';
import { ListHeading } from '../../components/phone/ListHeading';
import { useAppDispatch } from '../../shared/redux/hooks';
import {
  deletePersonalEntry,
  reorderEntries,
} from '../../shared/redux/phoneBook/entryThunks';
import type { PhoneEntry } from '../../shared/utils/phoneEntries';
import { layoutStyles } from '../../styles/layout';
import { DeleteSharedDialog } from './DeleteSharedDialog';
import { EditableEntryRow } from './EditableEntryRow';
import type { ListItem } from './listItems';
import { COMMON_LIST_PROPS, type ListProps } from './listProps';
import { MoveSheet } from './MoveSheet';

// With the default spring, a drop is reported 800 ms late.
const DROP_SPRING = { mass: 1, stiffness: 900, damping: 60 };
// Above the platform's touch slop, so that a swipe outside a handle scrolls.
const DRAG_ACTIVATION_DISTANCE = 12;

/**
 * The list resets these only when its data changes. Stale values would let a
 * swipe and a tap on a handle reorder the entries.
 */
interface DragState {
  touchTranslate: SharedValue<number>;
  activeIndexAnim: SharedValue<number>;
}

interface Props extends ListProps {
  canDrag: boolean;
}

export const EditList = ({ canDrag, ...listProps }: Props) => {
  const dispatch = useAppDispatch();
  const [movedEntryId, setMovedEntryId] = useState<string>();
  const [entryToDelete, setEntryToDelete] = useState<PhoneEntry>();
  const [outsideDropCount, setOutsideDropCount] = useState(0);
  const dragStateRef = useRef<DragState>(null);

  const deleteEntry = useCallback(
    (entry: PhoneEntry) =>
      entry.scope === 'shared'
        ? setEntryToDelete(entry)
        : dispatch(deletePersonalEntry(entry)),
    [dispatch],
  );

  const renderItem = useCallback<RenderItem<ListItem>>(
    ({ item, drag, isActive }) =>
      'heading' in item ? (
        <ListHeading>{item.heading}</ListHeading>
      ) : (
        <ScaleDecorator activeScale={1.03}>
          <EditableEntryRow
            entry={item.entry}
            isFirst={item.isFirst || isActive}
            isLast={item.isLast || isActive}
            onDragStart={canDrag ? drag : undefined}
            onMove={setMovedEntryId}
            onDelete={deleteEntry}
          />
        </ScaleDecorator>
      ),
    [canDrag, deleteEntry],
  );

  const saveDrop = ({ data, from, to }: DragEndParams<ListItem>) => {
    if (from === to) {
      dragStateRef.current?.activeIndexAnim.set(-1);
      return;
    }
    const droppedItem = data[to];
    if (!droppedItem || 'heading' in droppedItem) {
      return;
    }
    const { scope } = droppedItem.entry;
    const isInGroup = (item: ListItem | undefined): boolean =>
      item !== undefined && 'entry' in item && item.entry.scope === scope;
    dispatch(
      reorderEntries(
        scope,
        data.filter(isInGroup).map(({ key }) => key),
      ),
    );
    // The row stops at its group's end. The list would keep it where it was dropped, so it is remounted.
    if (!isInGroup(listProps.data[to])) {
      setOutsideDropCount(count => count + 1);
    }
  };

  return (
    <>
      <DraggableFlatList
        key={outsideDropCount}
        {...COMMON_LIST_PROPS}
        {...listProps}
        keyExtractor={item => item.key}
        renderItem={renderItem}
        onAnimValInit={dragState => {
          dragStateRef.current = dragState;
        }}
        onDragBegin={() => dragStateRef.current?.touchTranslate.set(0)}
        onDragEnd={saveDrop}
        animationConfig={DROP_SPRING}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        containerStyle={layoutStyles.fill}
      />
      {movedEntryId !== undefined && (
        <MoveSheet
          entryId={movedEntryId}
          onClose={() => setMovedEntryId(undefined)}
        />
      )}
      {entryToDelete && (
        <DeleteSharedDialog
          entry={entryToDelete}
          onClose={() => setEntryToDelete(undefined)}
        />
      )}
    </>
  );
};
