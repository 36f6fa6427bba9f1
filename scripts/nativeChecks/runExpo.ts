import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve('apps/mobile');
export const OUTPUT_DIRECTORY = path.resolve('.cache/native-check');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

/** Runs a command of Expo's without network access or telemetry, and returns its output. */
export function runExpoCommand(command: readonly string[], workingDirectory: string): string {
  return execFileSync('npx', ['--no', '--', ...command], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 64 * 1024 * 1024,
  });
}

/** Prebuilds a copy of the app, so that the working tree and a developer's own ios/ and android/ stay untouched. */
export function generateNativeProjects(): string {
  const projectDirectory = path.join(OUTPUT_DIRECTORY, 'project');
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  runExpoCommand(['expo', 'prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}
