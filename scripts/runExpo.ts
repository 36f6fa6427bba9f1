import { execFileSync } from 'node:child_process';

export const PREVIEW_PROJECT_DIRECTORY = 'apps/mobile/dev';

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Expo would write a tsconfig.json of its own, which hides the root one from ESLint and editors.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Runs the Expo CLI to completion. */
export function runExpo(
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
): void {
  execFileSync('npx', ['expo', ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: 64 * 1024 * 1024,
  });
}
