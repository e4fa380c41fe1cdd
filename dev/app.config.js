import appConfig from '../app.config.js';

const { name, slug, scheme, version, userInterfaceStyle } = appConfig;

// The development build finds this project by its slug and scheme.
export default {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
