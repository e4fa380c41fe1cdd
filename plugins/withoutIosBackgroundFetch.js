import configPlugins from 'expo/config-plugins.js';

/** expo-task-manager declares the background mode `fetch`, and the app uses only `processing`. */
export default function withoutIosBackgroundFetch(config) {
  return configPlugins.withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}
