import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { FooterActions } from '../../components/common/FooterActions';
import { GroupLabel } from '../../components/common/GroupLabel';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { listStyles } from '../../components/phone/listStyles';
import { SignedOutNotice } from '../../components/phone/SignedOutNotice';
import { SignInRow } from '../../components/phone/SignInRow';
import { SyncNotice } from '../../components/phone/SyncNotice';
import type { ScreenProps } from '../../routes/routes';
import { useWindowLayout } from '../../shared/hooks/useWindowLayout';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import {
  selectAllEntries,
  selectIsDownloading,
} from '../../shared/redux/phoneBook/selectors';
import { selectSession } from '../../shared/redux/phoneBook/sessionSlice';
import { refreshSharedEntries } from '../../shared/redux/phoneBook/sharedEntryThunks';
import { searchEntries } from '../../shared/utils/phoneEntries';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { CallList } from './CallList';
import { EditList } from './EditList';
import { EmptyPhoneBook } from './EmptyPhoneBook';
import { ENTRY_ROW_HEIGHT } from './EntryRow';
import { buildListItems } from './listItems';
import { SharedTools } from './SharedTools';

/** The header, the footer and the system bars. */
const RESERVED_HEIGHT = 220;

export const PhoneBookScreen = ({ navigation }: ScreenProps<'PhoneBook'>) => {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectAllEntries);
  const institutionName = useAppSelector(selectSession)?.institution.name;
  const isDownloading = useAppSelector(selectIsDownloading);
  const { height, fontScale } = useWindowDimensions();
  const isLandscape = useWindowLayout() === 'landscape';
  const [isEditing, setIsEditing] = useState(false);
  const [query, setQuery] = useState('');

  const isEmpty = entries.length === 0;
  if (isEmpty && isEditing) {
    setIsEditing(false);
  }
  const isSignedIn = institutionName !== undefined;
  const isSearching = query.trim() !== '';
  const isLongerThanScreen =
    entries.length * ENTRY_ROW_HEIGHT * fontScale > height - RESERVED_HEIGHT;
  const items = useMemo(
    () => buildListItems(searchEntries(entries, query), institutionName),
    [entries, institutionName, query],
  );

  // Where WebSockets are blocked, the cache can be one poll interval old.
  useEffect(() => {
    dispatch(refreshSharedEntries());
  }, [dispatch]);

  const searchField = (isLongerThanScreen || query !== '') && (
    <SearchField
      accessibilityLabel="Search numbers"
      placeholder="Search names and numbers"
      value={query}
      onChangeText={setQuery}
    />
  );
  const addButton = !isEmpty && (
    <AppButton
      label="Add number"
      icon="plus"
      variant={isLandscape ? 'text' : 'outlined'}
      isLarge={!isLandscape}
      onPress={() => {
        // A query would hide the new entry.
        setQuery('');
        navigation.navigate('PhoneEntryEditor', {});
      }}
    />
  );
  const header = (
    <>
      <ScreenHeader title="Phone Book">
        {isLandscape && <View style={styles.inlineSearch}>{searchField}</View>}
        {isLandscape && addButton}
        {!isEmpty && (
          <AppButton
            label={isEditing ? 'Done' : 'Edit'}
            variant="text"
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </ScreenHeader>
      {!isLandscape && searchField && (
        <View style={[layoutStyles.column, styles.search]}>{searchField}</View>
      )}
    </>
  );

  const listProps = {
    data: items,
    ListHeaderComponent: (
      <View style={[listStyles.block, styles.listHeader]}>
        <SignedOutNotice />
        {!(isEmpty && isDownloading) && <SyncNotice />}
        {isEditing && isSignedIn && <SharedTools />}
        {isEditing && (
          <AppText variant="secondary" color="textSecondary">
            Tap an unlocked number to change it, or drag its handle to move it.
          </AppText>
        )}
      </View>
    ),
    ListEmptyComponent: isSearching ? (
      <EmptyState
        icon="magnify"
        title="No number found"
        message="Try part of its name, or a few digits."
      >
        <AppButton
          label="Clear"
          variant="outlined"
          onPress={() => setQuery('')}
        />
      </EmptyState>
    ) : (
      <EmptyPhoneBook />
    ),
    ListFooterComponent: (
      <View style={listStyles.block}>
        {!isSignedIn && !isSearching && (
          <>
            <GroupLabel>Institution</GroupLabel>
            <Card>
              <SignInRow />
            </Card>
          </>
        )}
        {isSignedIn && isEmpty && !isDownloading && <SharedTools />}
      </View>
    ),
  };

  return (
    <Screen
      header={header}
      footer={
        !isLandscape && addButton && <FooterActions>{addButton}</FooterActions>
      }
    >
      {isEditing ? (
        <EditList {...listProps} canDrag={!isSearching} />
      ) : (
        <CallList {...listProps} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingTop: 0, paddingBottom: 10 },
  inlineSearch: { flex: 2 },
  listHeader: { marginBottom: -spacing.sm },
});
