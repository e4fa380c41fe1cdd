import configPlugins from 'expo/config-plugins.js';

const { withAndroidManifest } = configPlugins;

const ANDROID_9_API_LEVEL = '28';

/** expo-image-picker opens the camera without WRITE_EXTERNAL_STORAGE only from Android 10 on. */
export default function withAndroidCameraStorage(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest['uses-permission'].find(
      (element) => element.$['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    return modConfig;
  });
}
