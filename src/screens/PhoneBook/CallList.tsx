import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, type ListRenderItem } from 'react-native';
import { CallSheet } from '../../components/phone/CallSheet';
import { ListHeading } from '../../components/phone/ListHeading';
import { listStyles } from '../../components/phone/listStyles';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectIsSignedIn } from '../../shared/redux/phoneBook/sessionSlice';
import { refreshSharedEntries } from '../../shared/redux/phoneBook/sharedEntryThunks';
import { useColors } from '../../styles/theme';
import { EntryRow } from './EntryRow';
import type { ListItem } from './listItems';

/** What the two modes of the phone book pass to their list. */
export interface ListProps {
  data: ListItem[];
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
}

export const COMMON_LIST_PROPS = {
  contentContainerStyle: listStyles.content,
  initialNumToRender: 14,
  windowSize: 5,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;

export const CallList = (listProps: ListProps) => {
  const dispatch = useAppDispatch();
  const { primary, surface } = useColors();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [calledEntryId, setCalledEntryId] = useState<string>();

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      'heading' in item ? (
        <ListHeading>{item.heading}</ListHeading>
      ) : (
        <EntryRow
          entry={item.entry}
          isFirst={item.isFirst}
          isLast={item.isLast}
          onCall={setCalledEntryId}
        />
      ),
    [],
  );
  const refreshList = async () => {
    setIsRefreshing(true);
    await dispatch(refreshSharedEntries());
    setIsRefreshing(false);
  };
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      colors={[primary]}
      tintColor={primary}
      progressBackgroundColor={surface}
    />
  );

  return (
    <>
      <FlatList
        {...COMMON_LIST_PROPS}
        {...listProps}
        renderItem={renderItem}
        refreshControl={isSignedIn ? refreshControl : undefined}
      />
      {calledEntryId !== undefined && (
        <CallSheet
          entryId={calledEntryId}
          onClose={() => setCalledEntryId(undefined)}
        />
      )}
    </>
  );
};
