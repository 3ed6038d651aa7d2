import { listMissingSettings, readBuildSettings } from './buildSettings';

const COMPLETE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:2:web:3',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.token',
};

beforeEach(() => Object.assign(process.env, COMPLETE_SETTINGS));
afterEach(() => Object.keys(COMPLETE_SETTINGS).forEach((name) => delete process.env[name]));

test('each setting is read from its own variable', () => {
  expect(readBuildSettings()).toEqual(COMPLETE_SETTINGS);
});

test('spaces around a pasted value are removed', () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = ' pk.token\r';

  expect(readBuildSettings().EXPO_PUBLIC_MAPBOX_TOKEN).toBe('pk.token');
});

test('unset and blank settings are missing', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '  ';

  expect(listMissingSettings(readBuildSettings())).toEqual([
    'EXPO_PUBLIC_FIREBASE_API_KEY',
    'EXPO_PUBLIC_MAPBOX_TOKEN',
  ]);
});
