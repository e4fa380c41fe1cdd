import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

// Display size, text size, bold text, another SIM card, and an attached keyboard's arrow keys.
const CONFIG_CHANGES = ['density', 'fontScale', 'fontWeightAdjustment', 'mcc', 'mnc', 'navigation'];

/**
 * Android recreates the activity after a change that `android:configChanges` omits. Expo then
 * unregisters its activity result launchers, and every picker fails until the app restarts.
 */
export default function withAndroidConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const names = new Set([...attributes['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...names].join('|');
    return modConfig;
  });
}
