import { DeviceEventEmitter } from 'react-native';

import { createConnectivity } from './connectivity';

// Only the native module is replaced, so NetInfo's own probing runs.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

/** Subscribes to a network whose probes return `status`, and waits for the first of them. */
async function observeNetwork({ status = 204, latencyMs = 10 } = {}): Promise<jest.Mock> {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => {
    await new Promise<void>(resolve => setTimeout(resolve, latencyMs));
    return new Response(null, { status });
  });
  const listener = jest.fn();
  createConnectivity('https://api.example').subscribe(listener);
  await jest.advanceTimersByTimeAsync(latencyMs);
  return listener;
}

async function emitNativeState(state: object): Promise<void> {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a slow network is never reported as offline', async () => {
  const listener = await observeNetwork({ latencyMs: 20_000 });

  expect(new Set(listener.mock.calls.flat())).toEqual(new Set([true]));
});

test("a captive portal's page counts as offline", async () => {
  expect(await observeNetwork({ status: 200 })).toHaveBeenLastCalledWith(false);
});

test('losing the connection counts as offline', async () => {
  const listener = await observeNetwork();

  await emitNativeState({ type: 'none', isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test("a reachable API overrules Android's verdict on the network", async () => {
  const listener = await observeNetwork();

  await emitNativeState({ type: 'wifi', isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(true);
});
