import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { BrandMark } from '../../components/common/BrandMark';
import { FooterActions } from '../../components/common/FooterActions';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SearchField } from '../../components/common/SearchField';
import { SignedOutNotice } from '../../components/phone/SignedOutNotice';
import type { ScreenProps } from '../../routes/routes';
import { useWindowLayout } from '../../shared/hooks/useWindowLayout';
import { selectHasRunningChecklist } from '../../shared/redux/episodes/selectors';
import { useAppSelector } from '../../shared/redux/hooks';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { ChecklistGroups } from './ChecklistGroups';
import { EventSummary } from './EventSummary';
import { SearchResults } from './SearchResults';

export const HomeScreen = ({ navigation }: ScreenProps<'Home'>) => {
  const [query, setQuery] = useState('');
  const isLandscape = useWindowLayout() === 'landscape';
  const isSearching = query.trim() !== '';

  // The best match and the running checklists are both at the top of the list.
  const listRef = useRef<ScrollView>(null);
  const hasRunningChecklist = useAppSelector(selectHasRunningChecklist);
  useFocusEffect(
    useCallback(() => {
      if (query !== '' || hasRunningChecklist) {
        listRef.current?.scrollTo({ y: 0, animated: false });
      }
    }, [query, hasRunningChecklist]),
  );

  const searchField = (
    <SearchField
      accessibilityLabel="Search checklists"
      placeholder="Search: bleeding, seizure, PPH"
      value={query}
      onChangeText={setQuery}
    />
  );
  const header = (
    <View style={[layoutStyles.column, styles.header]}>
      <View style={layoutStyles.row}>
        <BrandMark size={34} />
        <AppText role="heading" variant="headline" isInBar>
          OB Steady
        </AppText>
        <View style={layoutStyles.fill}>{isLandscape && searchField}</View>
        <View style={styles.links}>
          <AppButton
            label="How-To"
            icon="help-circle-outline"
            variant="text"
            onPress={() => navigation.navigate('HowTo')}
          />
          <IconButton
            icon="cog-outline"
            color="textSecondary"
            accessibilityLabel="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </View>
      {!isLandscape && searchField}
    </View>
  );
  const footer = (
    <FooterActions>
      <AppButton
        label="Phone Book"
        icon="phone"
        isLarge={!isLandscape}
        onPress={() => navigation.navigate('PhoneBook')}
      />
    </FooterActions>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent ref={listRef} keyboardDismissMode="on-drag">
        {isSearching ? (
          <SearchResults query={query} onClear={() => setQuery('')} />
        ) : (
          <>
            <SignedOutNotice />
            <EventSummary />
            <ChecklistGroups />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: 10 },
  links: {
    flexDirection: 'row',
    marginLeft: -spacing.lg,
    marginRight: -spacing.md,
  },
});
