import { openChangeSocket } from './changeSocket';

let sockets;
let readToken;
let onChange;
let closeSocket;

const closeAndAdvance = async (durationMs: number, code = 1006) => {
  sockets.at(-1).onclose({ code });
  await jest.advanceTimersByTimeAsync(durationMs);
};

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  globalThis.WebSocket = jest.fn(() => {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
  readToken = jest.fn(async () => 'secret');
  onChange = jest.fn();
  closeSocket = openChangeSocket('ws://api.test/events', readToken, onChange);
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => {
  closeSocket();
  jest.restoreAllMocks();
});

test('sends the token as the first message, not in the URL', () => {
  sockets[0].onopen();
  expect(WebSocket).toHaveBeenCalledWith('ws://api.test/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('doubles the delay after each failure, up to 30 seconds', async () => {
  for (const [index, seconds] of [1, 2, 4, 8, 16, 30, 30].entries()) {
    await closeAndAdvance(seconds * 1000 - 1);
    expect(sockets).toHaveLength(index + 1);
    await jest.advanceTimersByTimeAsync(1);
    expect(sockets).toHaveLength(index + 2);
  }
});

test('shortens the delay by up to half at random', async () => {
  jest.mocked(Math.random).mockReturnValue(0);
  await closeAndAdvance(500);
  expect(sockets).toHaveLength(2);
});

test('resets the delay after a message', async () => {
  await closeAndAdvance(1000);
  sockets[1].onmessage();
  await closeAndAdvance(1000);
  expect(sockets).toHaveLength(3);
});

test('retries when the token cannot be read', async () => {
  readToken.mockRejectedValueOnce(new Error('keychain is locked'));
  await closeAndAdvance(3000);
  expect(sockets).toHaveLength(2);
});

test('reports a revoked token as a change', async () => {
  await closeAndAdvance(0, 4401);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('does not reconnect once it is closed', async () => {
  await closeAndAdvance(0);
  closeSocket();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(1);
});

test('closes a handshake that completes after the close, without sending the token', () => {
  closeSocket();
  sockets[0].close.mockClear();
  sockets[0].onopen();
  expect(sockets[0].send).not.toHaveBeenCalled();
  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});
