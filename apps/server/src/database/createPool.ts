import { Pool } from 'pg';

export const POOL_SIZE = 10;

export function createPool(
  databaseUrl: string,
  timeoutMs: number,
  onConnectionError: (error: Error) => void,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: timeoutMs,
    // The server-side timeout cancels a slow statement; the client-side one covers a dead link.
    statement_timeout: timeoutMs,
    query_timeout: timeoutMs,
  });
  // Without a listener, an idle connection that PostgreSQL closes terminates the process.
  pool.on('error', onConnectionError);
  return pool;
}
