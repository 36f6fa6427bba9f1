import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../runExpo';
import { APP_DIRECTORY, OUTPUT_DIRECTORY } from './generateNativeProjects';

const MAX_BUNDLE_BYTES = 8_000_000;
const ENTRY_SOURCE = /apps\/mobile\/index\.ts$/;
const DEVELOPMENT_SOURCE =
  /apps\/mobile\/(dev|test)\/|apps\/mobile\/.*\.test\.tsx?$|node_modules\/(sql\.js|react-dom|react-native-web)\//;

function checkBundle(exportDirectory: string, platform: string): void {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  assert.ok(bundleName, `No Hermes bundle: directory=${bundleDirectory}`);
  const bundlePath = path.join(bundleDirectory, bundleName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assert.ok(
    sources.some((source) => ENTRY_SOURCE.test(source)),
    `The source map lacks the entry point, so its paths cannot be checked: platform=${platform}`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );

  const bundleBytes = statSync(bundlePath).size;
  assert.ok(
    bundleBytes <= MAX_BUNDLE_BYTES,
    `Bundle too large: platform=${platform}, bytes=${bundleBytes}, maxBytes=${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform} bundle: ${(bundleBytes / 1e6).toFixed(2)} MB, no development code`);
}

export function checkBundles(): void {
  const exportDirectory = path.join(OUTPUT_DIRECTORY, 'export');
  runExpo(APP_DIRECTORY, [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    exportDirectory,
  ]);
  checkBundle(exportDirectory, 'ios');
  checkBundle(exportDirectory, 'android');
}
