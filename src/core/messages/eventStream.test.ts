import { getLatestSocket, MockSocket } from '@test/mockSocket';

import { openEventStream } from './eventStream';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

function openStream(serverUrl = 'https://tailscope.test') {
  const handlers = { onEvent: jest.fn(), onUnauthorized: jest.fn() };
  const closeStream = openEventStream({ serverUrl, token: 'secret', ...handlers });
  return { ...handlers, closeStream };
}

function measureRetryDelayMs() {
  const startMs = Date.now();
  getLatestSocket().emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

test.each([
  ['https://tailscope.test', 'wss://tailscope.test/threads/events'],
  ['http://tailscope.test:8000/api/', 'ws://tailscope.test:8000/api/threads/events'],
])('the token for %s is in the first frame and not in the URL', (serverUrl, expectedUrl) => {
  openStream(serverUrl);

  getLatestSocket().emitOpen();

  expect(getLatestSocket().url).toBe(expectedUrl);
  expect(getLatestSocket().send.mock.calls).toEqual([['secret']]);
});

test('the retry delay doubles up to 30 s', () => {
  openStream();

  const delaysMs = Array.from({ length: 7 }, measureRetryDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('an accepted connection resets the retry delay', () => {
  openStream();
  measureRetryDelayMs();

  getLatestSocket().emitEvent({ type: 'ready' });

  expect(measureRetryDelayMs()).toBe(1000);
});

test('a socket is replaced 60 s after its last frame', () => {
  openStream();
  const socket = getLatestSocket();
  jest.advanceTimersByTime(25_000);
  socket.emitEvent({ type: 'heartbeat' });

  jest.advanceTimersByTime(59_999);
  expect(MockSocket.instances).toHaveLength(1);

  jest.advanceTimersByTime(1);
  expect(MockSocket.instances).toHaveLength(2);
  expect(socket.close).toHaveBeenCalled();
});

test('a refused token ends the stream', () => {
  const { onUnauthorized } = openStream();

  getLatestSocket().emitClose(4401);
  jest.runOnlyPendingTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(MockSocket.instances).toHaveLength(1);
});

test('a closed stream neither reports events nor reconnects', () => {
  const { onEvent, closeStream } = openStream();

  closeStream();
  getLatestSocket().emitEvent({ type: 'change' });
  getLatestSocket().emitClose();
  jest.runOnlyPendingTimers();

  expect(onEvent).not.toHaveBeenCalled();
  expect(MockSocket.instances).toHaveLength(1);
});
