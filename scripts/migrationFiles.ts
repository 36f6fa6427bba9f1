import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Migrations } from '../apps/mobile/src/database/openDatabase';

export const MIGRATIONS_DIRECTORY = 'apps/mobile/src/database/migrations';
export const MIGRATIONS_BUNDLE_PATH = 'apps/mobile/src/database/migrations.json';
const SCHEMA_DIRECTORY = 'apps/mobile/src/database/schema';

/** Adds a migration to `outputDirectory` if the schema differs from its latest snapshot. */
export function runDrizzleKit(outputDirectory: string, extraArguments: string[] = []): void {
  const options = ['--dialect', 'sqlite', '--schema', SCHEMA_DIRECTORY, '--out', outputDirectory];
  execFileSync('npx', ['drizzle-kit', 'generate', ...options, ...extraArguments], {
    stdio: 'inherit',
  });
}

/** The journal and SQL files as one JSON text, which Metro and Jest import without a plugin. */
export function bundleMigrations(directory: string): string {
  const readText = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const { entries } = JSON.parse(readText('meta/_journal.json')) as Migrations['journal'];
  const migrations = Object.fromEntries(
    entries.map(({ idx, tag }) => [`m${String(idx).padStart(4, '0')}`, readText(`${tag}.sql`)]),
  );
  return `${JSON.stringify({ journal: { entries }, migrations }, null, 2)}\n`;
}
