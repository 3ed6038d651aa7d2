import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';

import { resolveProjectPath } from '@dev/launcher/projectPaths';

import { runExpo } from './runExpo';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

/** The content that `expo prebuild` would write to the native projects. */
interface NativeConfig {
  android: {
    manifest: AndroidManifest;
    gradleProperties: { key?: string; value?: string }[];
  };
  ios: { infoPlist: InfoPlist };
}

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';
const EXPECTED_MIME_TYPES = [
  'application/vnd.google-earth.kml+xml',
  'application/vnd.google-earth.kmz',
  'application/octet-stream',
];
const EXPECTED_UTIS = ['com.google.earth.kml', 'com.google.earth.kmz'];
const EXPECTED_STORAGE_SIZE_MB = '200';

/** Gradle merges these manifests into the app's own. */
function readLibraryManifests(): Promise<AndroidManifest[]> {
  const { dependencies } = JSON.parse(readFileSync(resolveProjectPath('package.json'), 'utf8'));
  const manifestPaths = Object.keys(dependencies)
    .map((name) => resolveProjectPath('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

async function checkAndroidPermissions(appManifest: AndroidManifest): Promise<void> {
  const declarations = [appManifest, ...(await readLibraryManifests())].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  const shortNames = [...names].map((name) => name.replace('android.permission.', ''));
  assert.deepEqual(shortNames.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const storage = declarations.find(({ $ }) => $['android:name'].includes('WRITE_EXTERNAL'));
  const storageAttributes: Record<string, string | undefined> = { ...storage?.$ };
  assert.equal(storageAttributes['android:maxSdkVersion'], '28');
}

function checkAndroidFileTypes(manifest: AndroidManifest): void {
  const mimeTypes = AndroidConfig.Manifest.getMainActivityOrThrow(manifest)
    ['intent-filter']?.flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => $['android:mimeType']);
  for (const mimeType of EXPECTED_MIME_TYPES) {
    assert.ok(mimeTypes?.includes(mimeType), `No Android intent filter accepts ${mimeType}`);
  }
}

function checkIosPermissions(infoPlist: InfoPlist): void {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.match(String(infoPlist[key]), /^Sterwood /, `${key} has a library's default text`);
  }
}

function checkIosFileTypes(infoPlist: InfoPlist): void {
  const documentTypes = infoPlist.CFBundleDocumentTypes as { LSItemContentTypes: string[] }[];
  const importedTypes = infoPlist.UTImportedTypeDeclarations as { UTTypeIdentifier: string }[];
  assert.deepEqual(
    documentTypes.flatMap((type) => type.LSItemContentTypes),
    EXPECTED_UTIS,
  );
  assert.deepEqual(
    importedTypes.map((type) => type.UTTypeIdentifier),
    EXPECTED_UTIS,
  );
  assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
}

/** Runs the config plugins in memory, so no `android/` or `ios/` directory is created. */
export async function checkNativeConfig(): Promise<void> {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  const { android, ios }: NativeConfig = config._internal.modResults;

  await checkAndroidPermissions(android.manifest);
  checkAndroidFileTypes(android.manifest);
  const storageSize = android.gradleProperties.find(
    ({ key }) => key === 'AsyncStorage_db_size_in_MB',
  );
  assert.equal(storageSize?.value, EXPECTED_STORAGE_SIZE_MB);
  checkIosPermissions(ios.infoPlist);
  checkIosFileTypes(ios.infoPlist);
}
