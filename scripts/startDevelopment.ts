import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { SCENARIOS } from '../apps/mobile/dev/scenarios/applyScenarios';
import { EXPO_ENVIRONMENT, PREVIEW_PROJECT_DIRECTORY } from './runExpo';

const PREVIEW_PORT = 8081;
const SYNC_SERVER_PORT = 8787;

function printScenarioUrls(): void {
  const previewUrl = `http://localhost:${PREVIEW_PORT}/`;
  console.log('Scenarios (combine them with commas; add &platform=android for Android):');
  for (const [name, { description }] of Object.entries(SCENARIOS)) {
    console.log(`  ${`${previewUrl}?scenario=${name}`.padEnd(62)} ${description}`);
  }
  console.log(`\nA fresh install: ${previewUrl}\n`);
}

const hasDatabase = Boolean(process.env.DATABASE_URL);
const commands: ConcurrentlyCommandInput[] = [
  {
    name: 'preview',
    command: `expo start --port ${PREVIEW_PORT}`,
    cwd: PREVIEW_PROJECT_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_SYNC_URL: hasDatabase ? `http://127.0.0.1:${SYNC_SERVER_PORT}` : '',
    },
  },
];
if (hasDatabase) {
  commands.push({
    name: 'server',
    command: 'tsx apps/server/dev/main.ts',
    env: { PORT: String(SYNC_SERVER_PORT) },
  });
}

printScenarioUrls();
concurrently(commands, { killOthersOn: ['failure', 'success'] }).result.catch(() => {
  process.exitCode = 1;
});
