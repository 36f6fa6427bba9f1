import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

import { APP_DIRECTORY } from './generateNativeProjects';

type Platform = 'ios' | 'android';

function runAutolinking(subcommand: string, platform: Platform): unknown {
  const command = ['expo-modules-autolinking', subcommand, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', command, { cwd: APP_DIRECTORY, encoding: 'utf8' }));
}

/** The Expo modules and React Native libraries that a native build compiles. */
export function listLinkedPackages(platform: Platform): string[] {
  const { modules } = runAutolinking('resolve', platform) as { modules: { packageName: string }[] };
  const { dependencies } = runAutolinking('react-native-config', platform) as {
    dependencies: Record<string, unknown>;
  };
  return [...modules.map((module) => module.packageName), ...Object.keys(dependencies)];
}

export function checkAutolinking(): void {
  const iosPackages = listLinkedPackages('ios');
  const androidPackages = listLinkedPackages('android');

  for (const packages of [iosPackages, androidPackages]) {
    assert.ok(packages.includes('journal-platform'), 'journal-platform is not linked');
    assert.ok(packages.includes('llama.rn'), 'llama.rn is not linked');
    assert.ok(
      !packages.includes('react-native-haptic-feedback'),
      'react-native-haptic-feedback is linked',
    );
  }
  assert.ok(
    !iosPackages.includes('react-native-nitro-google-signin'),
    'react-native-nitro-google-signin is linked on iOS',
  );
}
