import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

const TARGET_NAME = 'DentalPhotoJournal';

const EXPECTED_ENTITLEMENTS = {
  'com.apple.developer.applesignin': ['Default'],
  'com.apple.developer.healthkit': true,
  'com.apple.developer.kernel.extended-virtual-addressing': true,
  'com.apple.developer.kernel.increased-memory-limit': true,
};

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  // expo-dev-launcher adds this for its bundler discovery, with a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** The wording of the libraries' default usage strings. */
const DEFAULT_USAGE_TEXT = /\$\(PRODUCT_NAME\)|^Allow |wants to/;

const EXPECTED_SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: true,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneConfigurationName: 'Default Configuration',
        UISceneDelegateClassName: 'JournalSceneDelegate',
      },
    ],
  },
};

function readPlist(filePath: string): Record<string, unknown> {
  // The parser's objects have no prototype, which `deepEqual` would report as a difference.
  return structuredClone(plist.parse(readFileSync(filePath, 'utf8')) as Record<string, unknown>);
}

function checkUsageStrings(infoPlist: Record<string, unknown>): void {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.doesNotMatch(String(infoPlist[key]), DEFAULT_USAGE_TEXT);
  }
}

export function checkIosProject(projectDirectory: string): void {
  const targetDirectory = path.join(projectDirectory, 'ios', TARGET_NAME);

  const entitlements = readPlist(path.join(targetDirectory, `${TARGET_NAME}.entitlements`));
  assert.deepEqual(entitlements, EXPECTED_ENTITLEMENTS);

  const infoPlist = readPlist(path.join(targetDirectory, 'Info.plist'));
  checkUsageStrings(infoPlist);
  assert.equal(infoPlist.UIBackgroundModes, undefined);
  assert.deepEqual(infoPlist.UIApplicationSceneManifest, EXPECTED_SCENE_MANIFEST);
  assert.equal(infoPlist.ExpoLocalization_supportsRTL, false);
  assert.notEqual(infoPlist.UIRequiresFullScreen, true);

  const appDelegate = readFileSync(path.join(targetDirectory, 'AppDelegate.swift'), 'utf8');
  assert.match(appDelegate, /@objc\(JournalSceneDelegate\)/);
  assert.match(appDelegate, /let delegate = JournalReactNativeDelegate\(\)/);
  assert.equal(
    appDelegate.match(/startReactNative\(/g)?.length,
    1,
    'Only the scene delegate may start a React root',
  );
}
