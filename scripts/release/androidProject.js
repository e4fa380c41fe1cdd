import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { ROOT_DIRECTORY } from './expoCommands.js';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  // expo-screen-capture registers a callback at startup, which throws without this permission.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE maxSdkVersion=28',
];
// Each of these would otherwise recreate the activity, after which the pickers fail.
const EXPECTED_CONFIG_CHANGES = [
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'layoutDirection',
  'locale',
  'mcc',
  'mnc',
  'navigation',
  'orientation',
  'screenLayout',
  'screenSize',
  'smallestScreenSize',
  'uiMode',
];
const ALL_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL_RULES = { exclude: ALL_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

export async function checkAndroidProject(androidDirectory) {
  const sourceDirectory = path.join(androidDirectory, 'app/src/main');
  const { manifest } = await readXml(sourceDirectory, 'AndroidManifest.xml');
  assert.deepEqual(await listMergedPermissions(manifest), EXPECTED_PERMISSIONS);
  await checkBackupRules(manifest.application[0].$, path.join(sourceDirectory, 'res'));
  checkConfigChanges(manifest);
}

function checkConfigChanges(manifest) {
  const activity = configPlugins.AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });
  const configChanges = activity.$['android:configChanges'].split('|');
  const missingChanges = EXPECTED_CONFIG_CHANGES.filter((name) => !configChanges.includes(name));
  assert.ok(
    missingChanges.length === 0,
    `android:configChanges of MainActivity lacks ${missingChanges.join(', ')}`,
  );
}

/** Gradle merges the libraries' manifests into the app's, whose own entries take precedence. */
async function listMergedPermissions(appManifest) {
  const manifests = [...(await readLibraryManifests()), appManifest];
  const elements = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const attributesByName = new Map(elements.map(({ $ }) => [$['android:name'], $]));
  return [...attributesByName.values()]
    .filter((attributes) => attributes['tools:node'] !== 'remove')
    .map(({ 'android:name': name, 'android:maxSdkVersion': maxSdkVersion }) =>
      maxSdkVersion ? `${name} maxSdkVersion=${maxSdkVersion}` : name,
    )
    .sort();
}

async function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json')));
  const manifestPaths = Object.keys(packages)
    .map((packagePath) =>
      path.join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath));
  const documents = await Promise.all(manifestPaths.map((manifestPath) => readXml(manifestPath)));
  return documents.map(({ manifest }) => manifest);
}

async function checkBackupRules(applicationAttributes, resourceDirectory) {
  assert.equal(applicationAttributes['android:allowBackup'], 'true');
  assert.equal(applicationAttributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(applicationAttributes['android:fullBackupContent'], '@xml/full_backup_content');

  assert.deepEqual(await readXml(resourceDirectory, 'xml/data_extraction_rules.xml'), {
    'data-extraction-rules': {
      'cloud-backup': [EXCLUDE_ALL_RULES],
      'device-transfer': [createJournalRules({})],
    },
  });
  assert.deepEqual(await readXml(resourceDirectory, 'xml-v28/full_backup_content.xml'), {
    'full-backup-content': createJournalRules({ requireFlags: 'deviceToDeviceTransfer' }),
  });
  assert.deepEqual(await readXml(resourceDirectory, 'xml/full_backup_content.xml'), {
    'full-backup-content': EXCLUDE_ALL_RULES,
  });
}

function createJournalRules(attributes) {
  return {
    include: ['SQLite', 'media'].map((name) => ({
      $: { domain: 'file', path: name, ...attributes },
    })),
  };
}

async function readXml(...pathSegments) {
  const document = await configPlugins.XML.parseXMLAsync(
    readFileSync(path.join(...pathSegments), 'utf8'),
  );
  // The parser's objects have no prototype, which deepEqual reports as a difference.
  return structuredClone(document);
}
