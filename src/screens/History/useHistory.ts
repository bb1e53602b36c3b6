import { useCallback, useEffect, useRef, useState } from 'react';
import { getApiFailure } from '../../services/api/apiError';
import type { HistoryPage } from '../../services/api/types';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectAllEntries } from '../../shared/redux/phoneBook/selectors';
import { sendRequest } from '../../shared/redux/phoneBook/sessionThunks';
import { selectIsConnected } from '../../shared/redux/phoneBook/syncSlice';
import { describeFailure } from '../../shared/utils/failureMessages';

/** Loads the newest page again whenever the entries change or the connection returns. */
export const useHistory = () => {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectAllEntries);
  const isConnected = useAppSelector(selectIsConnected);
  const [history, setHistory] = useState<HistoryPage>();
  const [isLoading, setIsLoading] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string>();
  const lastRequestRef = useRef<{ cursor: number | null }>({ cursor: null });

  const loadPage = useCallback(
    async (cursor: number | null) => {
      const request = { cursor };
      lastRequestRef.current = request;
      setIsLoading(true);
      setErrorMessage(undefined);
      const result = await dispatch(
        sendRequest((api, token) => api.listHistory(token, cursor)),
      ).catch(getApiFailure);
      if (lastRequestRef.current !== request) {
        return;
      }
      setIsLoading(false);
      if ('kind' in result) {
        setErrorMessage(describeFailure(result));
        return;
      }
      setHistory(loaded =>
        loaded && cursor !== null
          ? { ...result, changes: [...loaded.changes, ...result.changes] }
          : result,
      );
    },
    [dispatch],
  );

  useEffect(() => {
    loadPage(null);
  }, [entries, isConnected, loadPage]);

  const nextCursor = history?.nextCursor ?? null;
  return {
    changes: history?.changes ?? [],
    isLoading,
    errorMessage,
    retryLoad: () => loadPage(lastRequestRef.current.cursor),
    loadNextPage: nextCursor === null ? undefined : () => loadPage(nextCursor),
  };
};
