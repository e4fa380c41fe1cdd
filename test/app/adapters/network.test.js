import './nativeMocks/install.js';
import { DeviceEventEmitter } from 'react-native';
import { createNetwork } from '../../../src/adapters/network.js';

function emitConnection(isConnected, type = 'wifi', details = null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected, details });
}

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
});

test('NetInfo sends no reachability request', () => {
  createNetwork();

  emitConnection(true);

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %p makes isOnline return %p', (isConnected, expected) => {
  const network = createNetwork();

  emitConnection(isConnected);

  expect(network.isOnline()).toBe(expected);
});

test('a listener is called only when the online state changes', () => {
  const listener = jest.fn();
  createNetwork().addOnlineListener(listener);

  emitConnection(false, 'none');
  emitConnection(true, 'cellular');
  emitConnection(true, 'wifi');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a removed listener is not called', () => {
  const listener = jest.fn();
  const removeListener = createNetwork().addOnlineListener(listener);

  removeListener();
  emitConnection(false);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [undefined, null],
  ['', null],
  [' https://example.test/api/ ', 'https://example.test/api'],
])('the setting %p gives apiUrl %p', (setting, expected) => {
  expect(createNetwork(setting).apiUrl).toBe(expected);
});

test('sendRequest calls fetch', async () => {
  await createNetwork().sendRequest('https://example.test/reports', { method: 'POST' });

  expect(fetch).toHaveBeenCalledWith('https://example.test/reports', { method: 'POST' });
});

test.each([
  [{ isConnectionExpensive: true }, true],
  [{ isConnectionExpensive: false }, false],
  [null, true],
])('the details %j make isMetered return %p', (details, expected) => {
  const network = createNetwork();

  emitConnection(true, 'wifi', details);

  expect(network.isMetered()).toBe(expected);
});

test('a metered listener is called only when the cost changes', () => {
  const listener = jest.fn();
  const network = createNetwork();
  emitConnection(true, 'cellular', { isConnectionExpensive: true });
  network.addMeteredListener(listener);

  emitConnection(true, 'wifi', { isConnectionExpensive: true });
  emitConnection(true, 'wifi', { isConnectionExpensive: false });

  expect(listener.mock.calls).toEqual([[false]]);
});
