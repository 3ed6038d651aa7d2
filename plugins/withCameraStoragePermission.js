const { withAndroidManifest } = require('expo/config-plugins');

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Declares the storage permission only up to Android 9, where expo-image-picker requires it to
 * open the camera. The app needs it for nothing else.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withCameraStoragePermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== WRITE_STORAGE_PERMISSION,
    );
    const attributes = {
      'android:name': WRITE_STORAGE_PERMISSION,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return manifestConfig;
  });
};
