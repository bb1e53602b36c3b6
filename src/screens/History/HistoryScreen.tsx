import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { listStyles } from '../../components/phone/listStyles';
import type { PhoneEntryChange } from '../../services/api/types';
import { spacing } from '../../styles/spacing';
import { ChangeCard } from './ChangeCard';
import { RestoreDialog } from './RestoreDialog';
import { useHistory } from './useHistory';

export const HistoryScreen = () => {
  const { changes, isLoading, errorMessage, retryLoad, loadNextPage } =
    useHistory();
  const [changeToRestore, setChangeToRestore] = useState<PhoneEntryChange>();

  const renderStatus = () => {
    if (isLoading) {
      return <LoadingState message="Loading changes" />;
    }
    if (errorMessage !== undefined) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title="Changes could not be loaded"
          message={errorMessage}
        >
          <AppButton label="Try again" onPress={retryLoad} />
        </EmptyState>
      );
    }
    if (changes.length === 0) {
      return (
        <EmptyState
          icon="history"
          title="No changes yet"
          message="Every shared number that is added, edited or deleted is listed here."
        />
      );
    }
    return (
      loadNextPage && (
        <AppButton
          label="Show older changes"
          variant="outlined"
          onPress={loadNextPage}
          style={styles.cell}
        />
      )
    );
  };

  return (
    <Screen header={<ScreenHeader title="History" />}>
      <FlatList
        data={changes}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ChangeCard change={item} onRestore={setChangeToRestore} />
          </View>
        )}
        ListFooterComponent={renderStatus()}
        contentContainerStyle={listStyles.content}
      />
      {changeToRestore?.before && (
        <RestoreDialog
          change={changeToRestore}
          restoredValues={changeToRestore.before}
          onClose={() => setChangeToRestore(undefined)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ cell: { marginTop: spacing.md } });
