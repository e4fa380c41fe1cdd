import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@minnebo/domain/i18n/languages.js';

const EXPECTED_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// A build phase of expo-dev-client removes this key from a release build.
const DEVELOPMENT_PERMISSION_KEY = 'NSLocalNetworkUsageDescription';

function listPermissionKeys(text) {
  const keys = text.match(/NS\w+UsageDescription/g) ?? [];
  return keys.filter((key) => key !== DEVELOPMENT_PERMISSION_KEY).sort();
}

function listArrayStrings(plist, key) {
  const [, items = ''] = plist.match(new RegExp(`<key>${key}</key>(.*?)</array>`, 's')) ?? [];
  return [...items.matchAll(/<string>(.*?)<\/string>/g)].map(([, value]) => value);
}

export function checkIosProject(iosDirectory) {
  const readText = (filePath) => readFileSync(path.join(iosDirectory, 'Minnebo', filePath), 'utf8');

  const infoPlist = readText('Info.plist');
  assert.deepEqual(listPermissionKeys(infoPlist), EXPECTED_PERMISSION_KEYS);
  assert.deepEqual(listArrayStrings(infoPlist, 'UIBackgroundModes'), ['processing']);
  assert.deepEqual(listArrayStrings(infoPlist, 'BGTaskSchedulerPermittedIdentifiers'), [
    'com.expo.modules.backgroundtask.processing',
  ]);
  assert.ok(!infoPlist.includes('Allow $(PRODUCT_NAME)'), "Info.plist has a plugin's default text");
  assert.ok(
    infoPlist.includes('UIApplicationSceneManifest'),
    'Info.plist lacks UIApplicationSceneManifest',
  );
  assert.ok(
    readText('AppDelegate.swift').includes('ExpoReactNativeFactoryProvider'),
    'AppDelegate lacks ExpoReactNativeFactoryProvider, which the scene delegate requires',
  );
  assert.ok(
    !readText('Minnebo.entitlements').includes('aps-environment'),
    'Minnebo.entitlements has aps-environment, which local notifications do not need',
  );

  for (const language of LANGUAGES) {
    const strings = readText(`Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(listPermissionKeys(strings), EXPECTED_PERMISSION_KEYS);
  }
}
