import { mkdirSync, rmSync } from 'node:fs';

import { checkAndroidProject } from './nativeChecks/checkAndroidProject';
import { checkAutolinking } from './nativeChecks/checkAutolinking';
import { checkBundles } from './nativeChecks/checkBundles';
import { checkIosProject } from './nativeChecks/checkIosProject';
import { generateNativeProjects, OUTPUT_DIRECTORY } from './nativeChecks/generateNativeProjects';

async function checkNative(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  const projectDirectory = generateNativeProjects();
  checkIosProject(projectDirectory);
  console.log('iOS project: entitlements, usage strings and scenes are as expected');
  await checkAndroidProject(projectDirectory);
  console.log('Android project: permissions and backup rules are as expected');
  checkAutolinking();
  console.log('Autolinking: the local module is linked and the excluded libraries are not');
  checkBundles();

  // After a failure the output stays, for inspection.
  rmSync(OUTPUT_DIRECTORY, { recursive: true });
}

checkNative().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
