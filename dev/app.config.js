import appConfig from '../app.config.js';

const { name, slug, scheme, version, userInterfaceStyle, ios, android } = appConfig;

// The development build finds this project by its slug and scheme.
export default {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  // Metro's i and a keys open the installed build by these IDs.
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { output: 'single', favicon: '../assets/icon.png' },
};
