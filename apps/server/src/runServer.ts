import { setInterval, setTimeout } from 'node:timers';
import type { FastifyInstance } from 'fastify';
import { migrateDatabase } from './database/migrateDatabase';
import type { ServerConfig } from './parseConfig';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CONNECTION_CHECK_MS = 100;

/** Migrates, listens, and on SIGTERM or SIGINT closes after answering the requests in progress. */
export async function runServer(server: FastifyInstance, config: ServerConfig): Promise<void> {
  await migrateDatabase(config.databaseUrl);

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      server.log.info({ signal }, 'Shutting down');
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
      // A keep-alive connection that is busy now would otherwise stay open after its response.
      setInterval(() => server.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS).unref();
      void server.close();
    });
  }
  await server.listen({ host: config.host, port: config.port });
}

export function exitWithStartupError(error: unknown): never {
  // A refused connection to a host with several addresses is an AggregateError with no message.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  console.error(`The sync server could not start. ${String(cause)}`);
  process.exit(1);
}
