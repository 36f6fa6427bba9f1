import { cpSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../runExpo';

export const APP_DIRECTORY = path.resolve('apps/mobile');
export const OUTPUT_DIRECTORY = path.resolve('.cache/native-check');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

/** Prebuilds a copy of the app, so that the working tree and a developer's own ios/ and android/ stay untouched. */
export function generateNativeProjects(): string {
  const projectDirectory = path.join(OUTPUT_DIRECTORY, 'project');
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  runExpo(projectDirectory, ['prebuild', '--no-install'], { CI: '1' });
  return projectDirectory;
}
