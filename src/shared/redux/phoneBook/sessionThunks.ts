import uuid from 'react-native-uuid';
import { ApiError, getApiFailure } from '../../../services/api/apiError';
import type { Credentials, PhoneBookApi } from '../../../services/api/types';
import type { AppThunk } from '../store';
import { selectSession, signedIn, signedOut } from './sessionSlice';
import { sharedEntriesCleared } from './sharedEntriesSlice';
import {
  selectIsConnected,
  selectLastSignInNumber,
  signInStarted,
} from './syncSlice';

export type ApiRequest<Result> = (
  api: PhoneBookApi,
  token: string,
) => Promise<Result>;

/** Precedes the token in the keychain, which can outlive or outrun the stored session. */
const getTokenPrefix = (sessionId: string): string => `${sessionId}:`;

const ignoreFailure = (): void => {};

const throwKeychainError = (): never => {
  throw new ApiError({ kind: 'keychain' });
};

/** Removes the token and the cache that no session owns. Each launch without a session runs it again, which retries a failure. */
export const discardSessionData =
  (): AppThunk =>
  (dispatch, _getState, { tokenStore }) => {
    dispatch(sharedEntriesCleared());
    tokenStore.deleteToken().catch(ignoreFailure);
  };

const endRevokedSession =
  (sessionId: string): AppThunk =>
  (dispatch, getState) => {
    if (selectSession(getState())?.id === sessionId) {
      dispatch(signedOut({ isRevoked: true }));
      dispatch(discardSessionData());
    }
  };

/** An unreadable keychain keeps the session. A missing token ends it. */
export const readSessionToken =
  (sessionId: string): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { tokenStore }) => {
    const prefix = getTokenPrefix(sessionId);
    const storedValue = await tokenStore.readToken().catch(throwKeychainError);
    if (!storedValue?.startsWith(prefix)) {
      dispatch(endRevokedSession(sessionId));
      throw new ApiError({ kind: 'unauthorized' });
    }
    return storedValue.slice(prefix.length);
  };

/** Sends `request` with the session's token. A response that outlives its session rejects. */
export const sendRequest =
  <Result>(request: ApiRequest<Result>): AppThunk<Promise<Result>> =>
  async (dispatch, getState, { api }) => {
    const sessionId = selectSession(getState())?.id;
    if (sessionId === undefined) {
      throw new ApiError({ kind: 'unauthorized' });
    }
    if (!selectIsConnected(getState())) {
      throw new ApiError({ kind: 'unavailable' });
    }
    try {
      const token = await dispatch(readSessionToken(sessionId));
      const result = await request(api, token);
      if (selectSession(getState())?.id !== sessionId) {
        throw new ApiError({ kind: 'unauthorized' });
      }
      return result;
    } catch (error) {
      if (getApiFailure(error).kind === 'unauthorized') {
        dispatch(endRevokedSession(sessionId));
      }
      throw error;
    }
  };

/** Changes nothing when it rejects, or when a later attempt has started. */
export const signIn =
  (credentials: Credentials): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api, tokenStore }) => {
    dispatch(signInStarted());
    const signInNumber = selectLastSignInNumber(getState());
    const { token, institution } = await api.signIn(credentials);
    const revokeToken = () => api.signOut(token).catch(ignoreFailure);
    if (selectLastSignInNumber(getState()) !== signInNumber) {
      revokeToken();
      return;
    }
    const id = uuid.v4();
    try {
      await tokenStore.writeToken(getTokenPrefix(id) + token);
    } catch {
      revokeToken();
      throwKeychainError();
    }
    dispatch(signedIn({ id, institution }));
  };

/** Takes effect on the device at once. The server revokes the token if it is reachable. */
export const signOut =
  (sessionId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    dispatch(signedOut({ isRevoked: false }));
    const token = await dispatch(readSessionToken(sessionId)).catch(() => null);
    if (!selectSession(getState())) {
      dispatch(discardSessionData());
    }
    if (token !== null) {
      await api.signOut(token).catch(ignoreFailure);
    }
  };
