import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectStorageProblem } from '../../shared/redux/persistence/storageSlice';
import {
  retryStorage,
  setAsideUnreadableData,
} from '../../shared/redux/persistence/storageThunks';
import { layoutStyles } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { AppButton } from './AppButton';
import { Notice } from './Notice';

const MESSAGES = {
  loading: 'Saved data is still loading. You can keep working.',
  unreadable: 'Changes are not being saved: saved data could not be read.',
  corrupt:
    'Changes are not being saved: some saved data is damaged. Set it aside to save again.',
  unwritable: 'Changes are not being saved. This device may be full.',
};

export const StorageNotice = () => {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectStorageProblem);
  if (!problem) {
    return null;
  }
  return (
    <View role="alert" style={[layoutStyles.column, styles.container]}>
      <Notice icon="content-save-alert-outline" message={MESSAGES[problem]}>
        {problem !== 'loading' && (
          <>
            {problem === 'corrupt' && (
              <AppButton
                label="Set it aside"
                variant="text"
                color="warning"
                onPress={() => dispatch(setAsideUnreadableData())}
              />
            )}
            <AppButton
              label="Retry"
              variant="text"
              color="warning"
              onPress={() => dispatch(retryStorage())}
            />
          </>
        )}
      </Notice>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
});
