import configPlugins from 'expo/config-plugins.js';

/** expo-notifications adds `aps-environment`, which only remote notifications need. */
export default function withoutIosPushEntitlement(config) {
  return configPlugins.withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}
