import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles, withPlugins } =
  configPlugins;

const COLOR_NAME = 'colorAccent';

function assignColor(config, value) {
  config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, {
    name: COLOR_NAME,
    value,
  });
  return config;
}

function assignThemeAttribute(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Colours the date dialog, alert buttons and text cursor, which are teal by default. */
export default function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, (modConfig) => assignColor(modConfig, light)],
    [withAndroidColorsNight, (modConfig) => assignColor(modConfig, dark)],
    [withAndroidStyles, assignThemeAttribute],
  ]);
}
