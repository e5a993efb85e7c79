import { DeviceEventEmitter, NativeModules } from 'react-native';

// The states are those of the library's ConnectivityReceiver.java.
const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: true };
const CELLULAR = { ...WIFI, type: 'cellular' };
const CLOSED_NETWORK = { ...WIFI, isInternetReachable: false };
const OFFLINE = { ...CLOSED_NETWORK, type: 'none', isConnected: false };

NativeModules.RNCNetInfo = {
  getCurrentState: jest.fn(),
  addListener() {},
  removeListeners() {},
};

const {
  createForegroundStatus,
  createNetworkStatus,
} = require('../../../src/platform/android/statusObservables');

const flushPromises = () => new Promise(setImmediate);

async function collectValues(observable, emitEvents = () => {}) {
  const values = [];
  const unsubscribe = observable.subscribe(value => values.push(value));
  await flushPromises();
  emitEvents();
  unsubscribe();
  return values;
}

describe('networkStatus', () => {
  test('a network without internet access counts as connected', async () => {
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(CLOSED_NETWORK);

    expect(await collectValues(createNetworkStatus())).toEqual([true]);
  });

  test('only a change of connectivity is reported', async () => {
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI);

    const values = await collectValues(createNetworkStatus(), () => {
      for (const state of [CELLULAR, OFFLINE, WIFI]) {
        DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
      }
    });

    expect(values).toEqual([true, false, true]);
  });
});

describe('foregroundStatus', () => {
  const host = { getForegroundStatus: async () => false };

  test('the current value is reported, then each change', async () => {
    const values = await collectValues(createForegroundStatus(host), () =>
      DeviceEventEmitter.emit('replydeckForegroundStatus', {
        isForeground: true,
      }),
    );

    expect(values).toEqual([false, true]);
  });

  test('an initial value that resolves after unsubscribing is dropped', async () => {
    const listener = jest.fn();

    createForegroundStatus(host).subscribe(listener)();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
