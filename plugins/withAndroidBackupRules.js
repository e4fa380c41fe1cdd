import { cp } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = configPlugins;

async function copyRuleFiles(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  await cp(
    path.join(projectRoot, 'plugins/backupRules'),
    path.join(platformProjectRoot, 'app/src/main/res'),
    { recursive: true },
  );
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  application.$['android:fullBackupContent'] = '@xml/full_backup_content';
  return config;
}

/**
 * A phone-to-phone transfer gets the database and the media. The cloud backup, which holds only
 * 25 MB, gets nothing. Neither gets the secure store, whose key cannot leave the phone.
 */
export default function withAndroidBackupRules(config) {
  return withPlugins(config, [
    [withDangerousMod, ['android', copyRuleFiles]],
    [withAndroidManifest, referenceRuleFiles],
  ]);
}
