import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const SERVER_ENTRY_PATH = path.join(__dirname, '../src/main.ts');
const LISTENING_PATTERN = /listening at (http:\/\/127\.0\.0\.1:\d+)/;

export interface ServerProcess {
  origin: string;
  /** Sends `signal` and resolves with the exit code, or null if the signal ended the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs a server in its own process on a free loopback port. Rejects with its stderr if it exits. */
export async function startServerProcess(
  environment: Record<string, string>,
  entryPath = SERVER_ENTRY_PATH,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { NODE_ENV: 'production', PORT: '0', ACCOUNT_SECRET: 's'.repeat(32), ...environment },
  });
  const exited = once(child, 'exit');
  const errorOutput = text(child.stderr);

  for await (const line of createInterface(child.stdout)) {
    const origin = LISTENING_PATTERN.exec(line)?.[1];
    if (origin) {
      child.stdout.resume();
      return {
        origin,
        async stop(signal) {
          child.kill(signal);
          await exited;
          return child.exitCode;
        },
      };
    }
  }
  await exited;
  throw new Error(`Server exited: exitCode=${child.exitCode}, stderr=${await errorOutput}`);
}
