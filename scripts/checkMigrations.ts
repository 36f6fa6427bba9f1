import { cpSync, readFileSync, rmSync } from 'node:fs';

import {
  bundleMigrations,
  MIGRATIONS_BUNDLE_PATH,
  MIGRATIONS_DIRECTORY,
  runDrizzleKit,
} from './migrationFiles';

const TEMPORARY_DIRECTORY = '.cache/migrations';

rmSync(TEMPORARY_DIRECTORY, { recursive: true, force: true });
cpSync(MIGRATIONS_DIRECTORY, TEMPORARY_DIRECTORY, { recursive: true });
runDrizzleKit(TEMPORARY_DIRECTORY);

if (bundleMigrations(TEMPORARY_DIRECTORY) !== readFileSync(MIGRATIONS_BUNDLE_PATH, 'utf8')) {
  console.error(`Migrations are stale: path=${MIGRATIONS_BUNDLE_PATH}. Run generate:migrations.`);
  process.exitCode = 1;
}
