import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { listLinkedPackages } from './checkAutolinking';

const { getMainApplicationOrThrow, getMainActivityOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.health.READ_NUTRITION',
  'com.android.vending.BILLING',
];

const CLOUD_BACKUP_PATHS = ['SQLite/', 'mmkv/'];
const DEVICE_TRANSFER_PATHS = [...CLOUD_BACKUP_PATHS, 'photos/'];

/** Merges the app's manifest with those of the linked npm packages. Maven dependencies need Gradle. */
async function listPermissions(appManifestPath: string): Promise<string[]> {
  const libraryManifestPaths = listLinkedPackages('android')
    .map((name) => path.resolve('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = await Promise.all(
    [appManifestPath, ...libraryManifestPaths].map(readAndroidManifestAsync),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const names = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries.filter(({ $ }) => $['tools:node'] === 'remove')) {
    names.delete(entry.$['android:name']);
  }
  return [...names].sort();
}

function listIncludedPaths(xml: string, elementName: string): string[] {
  const [, content = ''] = new RegExp(`<${elementName}>(.*)</${elementName}>`, 's').exec(xml) ?? [];
  return [...content.matchAll(/<include [^>]*path="([^"]*)"/g)].map(([, name = '']) => name);
}

function checkBackupRules(xmlDirectory: string): void {
  const rules = readFileSync(path.join(xmlDirectory, 'data_extraction_rules.xml'), 'utf8');
  assert.deepEqual(listIncludedPaths(rules, 'cloud-backup'), CLOUD_BACKUP_PATHS);
  assert.deepEqual(listIncludedPaths(rules, 'device-transfer'), DEVICE_TRANSFER_PATHS);

  const legacyRules = readFileSync(path.join(xmlDirectory, 'full_backup_content.xml'), 'utf8');
  assert.deepEqual(listIncludedPaths(legacyRules, 'full-backup-content'), DEVICE_TRANSFER_PATHS);
  assert.match(legacyRules, /path="photos\/" requireFlags="deviceToDeviceTransfer"/);
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifestPath = path.join(sourceDirectory, 'AndroidManifest.xml');
  assert.deepEqual(await listPermissions(manifestPath), EXPECTED_PERMISSIONS);

  const manifest = await readAndroidManifestAsync(manifestPath);
  assert.equal(getMainActivityOrThrow(manifest).$['android:launchMode'], 'singleTask');

  const application = getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:supportsRtl'], 'false');
  assert.equal(application.$['android:allowBackup'], 'true');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(application.$['android:fullBackupContent'], '@xml/full_backup_content');
  checkBackupRules(path.join(sourceDirectory, 'res/xml'));

  const manifestXml = readFileSync(manifestPath, 'utf8');
  assert.match(manifestXml, /mlkit\.vision\.DEPENDENCIES" tools:node="remove"/);
  assert.match(manifestXml, /ACTION_SHOW_PERMISSIONS_RATIONALE/);

  const gradleProperties = readFileSync(
    path.join(projectDirectory, 'android/gradle.properties'),
    'utf8',
  );
  assert.match(gradleProperties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
}
