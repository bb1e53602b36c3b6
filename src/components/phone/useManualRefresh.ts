import { useState } from 'react';
import { useAppDispatch } from '../../shared/redux/hooks';
import { refreshSharedEntries } from '../../shared/redux/phoneBook/sharedEntryThunks';

/** `isRefreshing` covers only a refresh that `refreshEntries` started. */
export const useManualRefresh = () => {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshEntries = async () => {
    setIsRefreshing(true);
    await dispatch(refreshSharedEntries());
    setIsRefreshing(false);
  };
  return { isRefreshing, refreshEntries };
};
