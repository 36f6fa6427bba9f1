import { writeFileSync } from 'node:fs';

import {
  bundleMigrations,
  MIGRATIONS_BUNDLE_PATH,
  MIGRATIONS_DIRECTORY,
  runDrizzleKit,
} from './migrationFiles';

runDrizzleKit(MIGRATIONS_DIRECTORY, process.argv.slice(2));
writeFileSync(MIGRATIONS_BUNDLE_PATH, bundleMigrations(MIGRATIONS_DIRECTORY));
