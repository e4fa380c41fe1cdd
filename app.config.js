const COLORS = {
  light: { background: '#F5F5F5', accent: '#975479' },
  dark: { background: '#121316', accent: '#C47EA3' },
};

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Minnebo uses the camera when you take a photo or record a video for your child’s journal.',
    NSFaceIDUsageDescription: 'Minnebo uses Face ID to unlock your journal when app lock is on.',
    NSMicrophoneUsageDescription:
      'Minnebo uses the microphone when you record a voice memory or a video.',
    // The share sheet's Save Image and Save Video actions need this one.
    NSPhotoLibraryAddUsageDescription:
      'Minnebo saves a photo or video to your library when you choose to.',
    NSPhotoLibraryUsageDescription:
      'Minnebo adds the photos and videos that you choose to your child’s journal.',
  },
  sv: {
    NSCameraUsageDescription:
      'Minnebo använder kameran när du tar ett foto eller spelar in en video till ditt barns dagbok.',
    NSFaceIDUsageDescription:
      'Minnebo använder Face ID för att låsa upp dagboken när applåset är på.',
    NSMicrophoneUsageDescription:
      'Minnebo använder mikrofonen när du spelar in ett röstminne eller en video.',
    NSPhotoLibraryAddUsageDescription:
      'Minnebo sparar ett foto eller en video i ditt bildbibliotek när du väljer det.',
    NSPhotoLibraryUsageDescription:
      'Minnebo lägger till de foton och videor som du väljer i ditt barns dagbok.',
  },
};

export default {
  name: 'Minnebo',
  slug: 'minnebo',
  scheme: 'minnebo',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.light.accent,
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, sv: { ios: PERMISSION_TEXTS.sv } },
  ios: {
    bundleIdentifier: 'app.minnebo',
    // The app's only cryptography is the operating system's: HTTPS and CryptoKit.
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en },
  },
  android: {
    package: 'app.minnebo',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundColor: '#784163',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // WorkManager, which runs the background sync, merges these two into the manifest.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.WAKE_LOCK'],
    // Expo's template and the libraries declare these. The system pickers need no permission.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // iOS 27 terminates a build from Xcode 27 at launch unless it has the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The sitemap is a developer screen that a link could open in the release.
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-image-picker',
    'expo-background-task',
    // Mods run in reverse order, so the removal is listed before the plugin that adds the entitlement.
    './plugins/withoutIosPushEntitlement.js',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.accent }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    // On Android this takes effect because package.json builds expo-camera from source.
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    // The plugin's own backup rules leave the journal out of a phone-to-phone transfer.
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.background },
      },
    ],
    [
      './plugins/withAndroidAccentColor.js',
      { light: COLORS.light.accent, dark: COLORS.dark.accent },
    ],
    './plugins/withAndroidBackupRules.js',
    './plugins/withAndroidCameraStorage.js',
    './plugins/withAndroidConfigChanges.js',
    './plugins/withoutIosBackgroundFetch.js',
  ],
};
