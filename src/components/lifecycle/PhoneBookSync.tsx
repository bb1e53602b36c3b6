import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useAppStateChange } from '../../shared/hooks/useAppStateChange';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectHasReadKey } from '../../shared/redux/persistence/storageSlice';
import {
  selectSession,
  sessionFormat,
} from '../../shared/redux/phoneBook/sessionSlice';
import {
  discardSessionData,
  readSessionToken,
} from '../../shared/redux/phoneBook/sessionThunks';
import { refreshSharedEntries } from '../../shared/redux/phoneBook/sharedEntryThunks';
import {
  connectionChanged,
  selectIsConnected,
} from '../../shared/redux/phoneBook/syncSlice';

/** Bounds staleness after a failed refresh, and where the socket is blocked or has died without a close event. */
const POLL_INTERVAL_MS = 60_000;

/** Keeps the shared entries current while the app is signed in, connected and in the foreground. */
export const PhoneBookSync = () => {
  const dispatch = useAppDispatch();
  const { api, network } = useServices();
  const sessionId = useAppSelector(state => selectSession(state)?.id);
  const isConnected = useAppSelector(selectIsConnected);
  const hasNoStoredSession = useAppSelector(
    state =>
      selectHasReadKey(state, sessionFormat.key) &&
      !state.session.supersedesStored &&
      !selectSession(state),
  );
  const [isInBackground, setIsInBackground] = useState(
    AppState.currentState === 'background',
  );
  useAppStateChange(status => setIsInBackground(status === 'background'));

  useEffect(
    () => network.subscribe(value => dispatch(connectionChanged(value))),
    [dispatch, network],
  );

  // An iOS keychain item survives an uninstall.
  useEffect(() => {
    if (hasNoStoredSession) {
      dispatch(discardSessionData());
    }
  }, [dispatch, hasNoStoredSession]);

  useEffect(() => {
    if (sessionId === undefined || !isConnected || isInBackground) {
      return;
    }
    const refreshEntries = () => dispatch(refreshSharedEntries());
    // Does not wait for the socket, which a hospital network may block.
    refreshEntries();
    const intervalId = setInterval(refreshEntries, POLL_INTERVAL_MS);
    const unsubscribe = api.subscribe(
      () => dispatch(readSessionToken(sessionId)),
      refreshEntries,
    );
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [api, dispatch, isConnected, isInBackground, sessionId]);

  return null;
};
