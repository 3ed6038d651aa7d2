import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sterwood';
const BRAND_COLOR = '#0F4A2F';
const BACKGROUND_COLOR = '#F3F6F4';

const PERMISSION_TEXTS = {
  camera: 'Sterwood uses the camera to photograph stacks and field points.',
  photos: 'Sterwood attaches the photos that you choose to stacks and field points.',
  location: 'Sterwood uses your position to place stacks and to show where you are on the map.',
  microphone: 'Sterwood uses the microphone when you fill a field or count trees by voice.',
  speech: 'Sterwood turns what you say into stack numbers, measurements and notes.',
};

const LAYER_FILE_TYPES = [
  {
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    uti: 'com.google.earth.kml',
    parentUti: 'public.xml',
  },
  {
    extension: 'kmz',
    mimeType: 'application/vnd.google-earth.kmz',
    uti: 'com.google.earth.kmz',
    parentUti: 'public.data',
  },
];

type IntentFilter = NonNullable<NonNullable<ExpoConfig['android']>['intentFilters']>[number];

function createViewFilter(data: IntentFilter['data']): IntentFilter {
  return { action: 'VIEW', category: ['DEFAULT'], data };
}

/** Android's `.*` stops at the first dot, so each further dot in a path needs its own pattern. */
function listPathPatterns(extension: string): string[] {
  return [1, 2, 3, 4].map((dotCount) => '.*\\\\.'.repeat(dotCount) + extension);
}

const ANDROID_INTENT_FILTERS = [
  // E-mail and messaging apps often give an attachment the generic type and no file name.
  createViewFilter(
    [...LAYER_FILE_TYPES.map(({ mimeType }) => mimeType), 'application/octet-stream'].map(
      (mimeType) => ({ scheme: 'content', mimeType }),
    ),
  ),
  // File managers give the file name, but may label the file as XML or ZIP.
  createViewFilter([
    { scheme: 'content', host: '*', mimeType: '*/*' },
    ...LAYER_FILE_TYPES.flatMap(({ extension }) => listPathPatterns(extension)).map(
      (pathPattern) => ({ pathPattern }),
    ),
  ]),
];

const IOS_DOCUMENT_SETTINGS = {
  // iOS then passes the app a copy, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: LAYER_FILE_TYPES.map(({ extension, uti }) => ({
    CFBundleTypeName: `${extension.toUpperCase()} map layer`,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: 'Alternate',
    LSItemContentTypes: [uti],
  })),
  UTImportedTypeDeclarations: LAYER_FILE_TYPES.map(({ extension, mimeType, uti, parentUti }) => ({
    UTTypeIdentifier: uti,
    UTTypeDescription: `${extension.toUpperCase()} map layer`,
    UTTypeConformsTo: [parentUti],
    UTTypeTagSpecification: {
      'public.filename-extension': [extension],
      'public.mime-type': [mimeType],
    },
  })),
};

// Anyone can read an `EXPO_PUBLIC_` value from the installed app.
if (process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim().startsWith('sk.')) {
  throw new Error('EXPO_PUBLIC_MAPBOX_TOKEN is a secret token (sk.). Use a public token (pk.).');
}

const config: ExpoConfig = {
  name: 'Sterwood',
  slug: 'sterwood',
  scheme: 'sterwood',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: BRAND_COLOR,
  icon: './assets/icons/icon.png',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
    },
    // A backup would restore stale records and the sign-in token. Sync restores a new phone.
    allowBackup: false,
    // Expo's template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: ANDROID_INTENT_FILTERS,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: IOS_DOCUMENT_SETTINGS,
  },
  plugins: [
    '@rnmapbox/maps',
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        photosPermission: PERMISSION_TEXTS.photos,
        // `false` would also block the permission for speech recognition.
        microphonePermission: PERMISSION_TEXTS.microphone,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: PERMISSION_TEXTS.microphone,
        speechRecognitionPermission: PERMISSION_TEXTS.speech,
        // Android 11 and later hide the speech engines that the manifest does not name.
        androidSpeechServicePackages: [
          'com.google.android.googlequicksearchbox',
          'com.google.android.tts',
          'com.google.android.as',
        ],
      },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: 200 }],
    './plugins/withCameraStoragePermission',
  ],
  // The app uses React Navigation. Without this, the Expo CLI takes `src/app/` for Expo Router's.
  extra: { router: { root: 'unused' } },
};

export default config;
