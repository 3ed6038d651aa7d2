import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceConnectivity } from './createDeviceConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

const removeNetworkListener = jest.fn();
const removeAppStateListener = jest.fn();
const emitNetwork = (isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
const emitAppState = (status) => AppState.addEventListener.mock.lastCall[1](status);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  AppState.addEventListener.mockReturnValue({ remove: removeAppStateListener });
  NetInfo.addEventListener.mockReturnValue(removeNetworkListener);
});

test('only changes between online and offline are reported, and unknown is online', () => {
  const values = [];
  createDeviceConnectivity().subscribeToNetwork((isOnline) => values.push(isOnline));

  [null, true, false, false, true].forEach(emitNetwork);

  expect(values).toEqual([true, false, true]);
});

test('the network state is read again on return to the foreground', () => {
  createDeviceConnectivity().subscribeToNetwork(() => {});

  ['background', 'active'].forEach(emitAppState);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('the reachability check is disabled', () => {
  createDeviceConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('unsubscribing from the network removes both listeners', () => {
  createDeviceConnectivity().subscribeToNetwork(() => {})();

  expect(removeNetworkListener).toHaveBeenCalled();
  expect(removeAppStateListener).toHaveBeenCalled();
});

test('the foreground state is reported first, and an inactive app is in the foreground', () => {
  const values = [];
  createDeviceConnectivity().subscribeToForeground((isForeground) => values.push(isForeground));

  ['inactive', 'active', 'background', 'active'].forEach(emitAppState);

  expect(values).toEqual([true, false, true]);
});
