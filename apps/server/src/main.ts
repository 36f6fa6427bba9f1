import { buildServer } from './buildServer';
import { parseConfig } from './parseConfig';
import { exitWithStartupError, runServer } from './runServer';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  await runServer(await buildServer(config), config);
}

main().catch(exitWithStartupError);
