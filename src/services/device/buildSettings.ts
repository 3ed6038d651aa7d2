const SETTING_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_MAPBOX_TOKEN',
] as const;

type SettingName = (typeof SETTING_NAMES)[number];

/** A setting that is not set is `''`. */
export type BuildSettings = Record<SettingName, string>;

/** Expo inlines a variable at build time, and only where it is written as `process.env.NAME`. */
export function readBuildSettings(): BuildSettings {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY?.trim() ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim() ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID?.trim() ?? '',
    EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() ?? '',
  };
}

export function listMissingSettings(settings: BuildSettings): SettingName[] {
  return SETTING_NAMES.filter((name) => settings[name] === '');
}
