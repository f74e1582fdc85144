import { createApiServices } from '../../../src/services/api/apiServices';
import { createHttpClient } from '../../../src/services/api/httpClient';
import { mockWebSocket } from '../../support/mockWebSocket';

const VERSION_EVENT = { data: '{"modelVersion":"2"}' };

function startWatching() {
  const sockets = mockWebSocket();
  const listener = jest.fn();
  const { coverageSource } = createApiServices(
    createHttpClient('https://largo.invalid/api/')
  );
  const unsubscribe = coverageSource.watchModelVersion(listener);

  function measureReconnectDelayMs() {
    const closedAtMs = Date.now();
    sockets.at(-1)!.close();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  }

  return { sockets, listener, unsubscribe, measureReconnectDelayMs };
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));
afterEach(() => {
  jest.clearAllTimers();
  jest.mocked(Math.random).mockRestore();
});

it('derives a secure socket URL from the API URL', () => {
  expect(startWatching().sockets[0].url).toBe(
    'wss://largo.invalid/api/updates'
  );
});

it('passes on each model version', () => {
  const { sockets, listener } = startWatching();

  sockets[0].onmessage!(VERSION_EVENT);

  expect(listener).toHaveBeenCalledWith('2');
});

it.each(['<html>', '{"modelVersion":2}'])('ignores the message %s', data => {
  const { sockets, listener } = startWatching();

  sockets[0].onmessage!({ data });

  expect(listener).not.toHaveBeenCalled();
});

it('doubles the reconnect delay up to a minute', () => {
  const { measureReconnectDelayMs } = startWatching();

  const delaysS = Array.from(
    { length: 8 },
    () => measureReconnectDelayMs() / 1000
  );

  expect(delaysS).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

it('resets the reconnect delay after a message', () => {
  const { sockets, measureReconnectDelayMs } = startWatching();
  measureReconnectDelayMs();

  sockets[1].onmessage!(VERSION_EVENT);

  expect(measureReconnectDelayMs()).toBe(1_000);
});

it('closes the socket for good when unsubscribed', () => {
  const { sockets, unsubscribe } = startWatching();

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});

it('cancels a pending reconnect when unsubscribed', () => {
  const { sockets, unsubscribe } = startWatching();
  sockets[0].close();

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
