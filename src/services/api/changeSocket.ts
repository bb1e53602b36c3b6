import type { Unsubscribe } from '../types';

const INITIAL_BACKOFF_MS = 1000;
const MAXIMUM_BACKOFF_MS = 30_000;
const INVALID_TOKEN_CLOSE_CODE = 4401;

/** The jitter spreads a unit's reconnections after a server restart. */
const getReconnectDelayMs = (failureCount: number): number =>
  Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAXIMUM_BACKOFF_MS) *
  (0.5 + Math.random() / 2);

/** Keeps one WebSocket to `url` open until the returned function is called. */
export const openChangeSocket = (
  url: string,
  readToken: () => Promise<string>,
  onChange: () => void,
): Unsubscribe => {
  let socket: WebSocket | undefined;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  const scheduleReconnect = (): void => {
    if (!isClosed) {
      timeoutId = setTimeout(connectSocket, getReconnectDelayMs(failureCount));
      failureCount += 1;
    }
  };

  const openSocket = (token: string): void => {
    if (isClosed) {
      return;
    }
    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      failureCount = 0;
      onChange();
    };
    socket.onclose = ({ code }) => {
      if (code === INVALID_TOKEN_CLOSE_CODE) {
        // The 401 of the resulting request ends the session.
        onChange();
      }
      scheduleReconnect();
    };
  };

  const connectSocket = (): void => {
    readToken().then(openSocket).catch(scheduleReconnect);
  };

  connectSocket();
  return () => {
    isClosed = true;
    clearTimeout(timeoutId);
    if (socket) {
      // Android ignores close() until the handshake is complete.
      socket.onopen = () => socket?.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    }
  };
};
