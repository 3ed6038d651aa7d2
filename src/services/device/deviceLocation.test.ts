import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const subscription = { remove: jest.fn() };

function startWatch() {
  const onPosition = jest.fn();
  const onError = jest.fn();
  const unsubscribe = deviceLocation.watchPosition(onPosition, onError);
  const [options, emitLocation, emitError] = Location.watchPositionAsync.mock.lastCall;
  const emitFix = (accuracy) =>
    emitLocation({ coords: { latitude: 40.6, longitude: 31.5, accuracy } });
  return { onPosition, onError, unsubscribe, options, emitFix, emitError };
}

beforeEach(() => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.watchPositionAsync.mockResolvedValue(subscription);
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('status %s with canAskAgain = %s is %s', async (status, canAskAgain, expectedAccess) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await deviceLocation.getAccess()).toBe(expectedAccess);
  expect(await deviceLocation.requestAccess()).toBe(expectedAccess);
});

test('getAccess reports that location is off, without a prompt', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await deviceLocation.getAccess()).toBe('servicesOff');
  expect(Location.enableNetworkProviderAsync).not.toHaveBeenCalled();
});

test('requestAccess can turn location on, on Android only', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockResolvedValue();

  const expectedAccess = Platform.OS === 'android' ? 'granted' : 'servicesOff';
  expect(await deviceLocation.requestAccess()).toBe(expectedAccess);
});

test('declining to turn location on is not an error', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Settings unsatisfied'));

  expect(await deviceLocation.requestAccess()).toBe('servicesOff');
});

test('a watch needs neither movement nor network location', () => {
  expect(startWatch().options).toMatchObject({
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

test('a watch reports valid fixes with their accuracy', () => {
  const { emitFix, onPosition } = startWatch();

  emitFix(-1);
  emitFix(4);

  expect(onPosition.mock.calls).toEqual([[{ lat: 40.6, lng: 31.5, accuracyM: 4 }]]);
});

test('a watch that is stopped while it starts is removed and reports nothing', async () => {
  const { unsubscribe, emitFix, onPosition } = startWatch();

  unsubscribe();
  emitFix(4);
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
  expect(onPosition).not.toHaveBeenCalled();
});

test('a watch that cannot start reports the error', async () => {
  Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));

  const { onError } = startWatch();
  await flushPromises();

  expect(onError).toHaveBeenCalledWith(new Error('Not authorized'));
});

test('a failure during a watch is reported as an Error', () => {
  const { emitError, onError } = startWatch();

  emitError('Location unavailable');

  expect(onError).toHaveBeenCalledWith(new Error('Location unavailable'));
});
