import { useAppSelector } from '../../shared/redux/hooks';
import { selectLastSyncAt } from '../../shared/redux/phoneBook/selectors';
import { selectIsSignedIn } from '../../shared/redux/phoneBook/sessionSlice';
import { selectSyncStatus } from '../../shared/redux/phoneBook/syncSlice';
import { formatDayAndTime } from '../../shared/utils/time';
import { AppButton } from '../common/AppButton';
import { Notice } from '../common/Notice';
import { useManualRefresh } from './useManualRefresh';

const CAUSES = {
  offline: 'Offline.',
  failed: 'The server could not be reached.',
  pending: 'Checking for changes.',
};

/** Says why the shared entries are read-only, and how old they are. */
export const SyncNotice = () => {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const status = useAppSelector(selectSyncStatus);
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  const { isRefreshing, refreshEntries } = useManualRefresh();
  if (!isSignedIn || status === 'succeeded') {
    return null;
  }

  const cacheState = lastSyncAt
    ? `Shared numbers are read-only. Last updated ${formatDayAndTime(lastSyncAt, Date.now())}`
    : 'Shared numbers have not been downloaded yet.';
  return (
    <Notice
      icon={status === 'pending' ? 'cloud-sync-outline' : 'cloud-off-outline'}
      tone={status === 'pending' ? 'lab' : 'warning'}
      message={`${CAUSES[status]} ${cacheState}`}
    >
      {status === 'failed' && (
        <AppButton
          label="Try again"
          variant="text"
          color="warning"
          isLoading={isRefreshing}
          onPress={refreshEntries}
        />
      )}
    </Notice>
  );
};
