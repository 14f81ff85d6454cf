import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';

// jest-expo mocks the native module. The library itself is real, so that its reachability logic runs.
const { getCurrentState } = NativeModules.RNCNetInfo;
globalThis.fetch = jest.fn();

async function startMonitor(isConnected: boolean | null) {
  getCurrentState.mockResolvedValue({ isConnected });
  const listener = jest.fn();
  const unsubscribe = createDeviceNetworkMonitor().addListener(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

function emitDisconnection() {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected: false });
}

it.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports isOnline=$expected for isConnected=$isConnected', async ({ isConnected, expected }) => {
  const { listener } = await startMonitor(isConnected);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('reports a disconnection', async () => {
  const { listener } = await startMonitor(true);

  emitDisconnection();

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reports nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = await startMonitor(true);

  unsubscribe();
  emitDisconnection();

  expect(listener).not.toHaveBeenCalledWith(false);
});

it('sends no reachability probe', async () => {
  await startMonitor(true);

  expect(fetch).not.toHaveBeenCalled();
});
