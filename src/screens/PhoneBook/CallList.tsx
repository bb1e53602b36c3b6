import { useCallback, useState } from 'react';
import { FlatList, RefreshControl, type ListRenderItem } from 'react-native';
import { CallSheet } from '../../components/phone/CallSheet';
import { ListHeading } from '../../components/phone/ListHeading';
import { useManualRefresh } from '../../components/phone/useManualRefresh';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectIsSignedIn } from '../../shared/redux/phoneBook/sessionSlice';
import { useColors } from '../../styles/theme';
import { EntryRow } from './EntryRow';
import type { ListItem } from './listItems';
import { COMMON_LIST_PROPS, type ListProps } from './listProps';

export const CallList = (listProps: ListProps) => {
  const { primary, surface } = useColors();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { isRefreshing, refreshEntries } = useManualRefresh();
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
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshEntries}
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
