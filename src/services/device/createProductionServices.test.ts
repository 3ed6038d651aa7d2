import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';

import { createFirebaseServices } from '../firebase/createFirebaseServices';
import { createProductionServices } from './createProductionServices';
import { createMapboxView } from './map/createMapboxView';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('firebase/app', () => ({ initializeApp: jest.fn(() => 'app') }));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(),
  getReactNativePersistence: (storage) => ({ storage }),
}));
jest.mock('../firebase/createFirebaseServices', () => ({
  createFirebaseServices: jest.fn(() => ({})),
  getPhotoEndpointUrl: (projectId) => `endpoint of ${projectId}`,
}));
jest.mock('./DeviceDatePicker', () => ({}));
jest.mock('./deviceSpeech', () => ({}));
jest.mock('./map/createMapboxView', () => ({ createMapboxView: jest.fn() }));

const services = createProductionServices({
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.token',
});

test('Firebase and Mapbox receive their settings', () => {
  expect(initializeApp).toHaveBeenCalledWith({
    apiKey: 'key',
    projectId: 'project',
    appId: 'app-id',
  });
  expect(createMapboxView).toHaveBeenCalledWith('pk.token');
});

test('the sign-in and the records are kept in AsyncStorage', () => {
  expect(initializeAuth).toHaveBeenCalledWith('app', { persistence: { storage: AsyncStorage } });
  expect(services.storage).toBe(AsyncStorage);
});

test('photos are uploaded from the device’s files to the project’s endpoint', () => {
  expect(createFirebaseServices).toHaveBeenCalledWith(
    expect.objectContaining({ files: services.files, photoEndpointUrl: 'endpoint of project' }),
  );
});

test('each generated id is a new UUID', () => {
  const id = services.generateId();

  expect(id).toMatch(/^[0-9a-f-]{36}$/);
  expect(services.generateId()).not.toBe(id);
});
