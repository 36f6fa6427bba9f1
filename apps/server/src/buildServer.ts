import { MAX_BODY_BYTES } from '@dental-photo-journal/sync-protocol';
import rateLimit from '@fastify/rate-limit';
import { drizzle } from 'drizzle-orm/node-postgres';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { addSyncRoutes } from './addSyncRoutes';
import { createAccountIdResolver } from './createAccountIdResolver';
import { createAccountRepository } from './database/accountRepository';
import { createPool } from './database/createPool';
import { ApiError, describeError, sendError } from './errors';
import type { ServerConfig } from './parseConfig';
import { scheduleAccountExpiry } from './scheduleAccountExpiry';

/** Builds the server on a migrated database. Closing it closes its connections to the database. */
export async function buildServer(
  config: ServerConfig,
  logStream: { write(line: string): void } = process.stdout,
): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { level: config.logLevel, stream: logStream },
    // Fastify's request log contains the client's IP address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: config.requestTimeoutMs,
    // Node checks timeouts on this interval, and derives `headersTimeout` from its own option.
    http: { connectionsCheckingInterval: 1000, requestTimeout: config.requestTimeoutMs },
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
  });

  const pool = createPool(config.databaseUrl, config.databaseTimeoutMs, (error) =>
    server.log.warn({ cause: describeError(error) }, 'An idle database connection was lost'),
  );
  server.addHook('onClose', () => pool.end());
  const repository = createAccountRepository(drizzle(pool));

  await server.register(rateLimit, { max: config.requestsPerMinute, timeWindow: '1 minute' });
  server.removeContentTypeParser('text/plain');
  // The phone's HTTP stack would otherwise keep responses in its disk cache.
  server.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError(404, 'notFound', 'No route has this method and path');
  });

  server.get('/health', { config: { rateLimit: false } }, async () => {
    await repository.checkConnection();
    return { status: 'ok' };
  });
  addSyncRoutes(server, {
    repository,
    resolveAccountId: createAccountIdResolver(config),
    registrationsPerHour: config.registrationsPerHour,
  });
  scheduleAccountExpiry(server, repository);

  return server;
}
