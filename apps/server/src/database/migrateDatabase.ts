import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const CONNECTION_TIMEOUT_MS = 10_000;

/** Migrates the connection's current schema. Instances that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const { rows } = await client.query<{ name: string | null }>('select current_schema() as name');
    const schemaName = rows[0]?.name;
    if (!schemaName) {
      throw new Error('No schema in the search_path of DATABASE_URL exists');
    }
    // Closing the connection releases the lock, also when the process is killed.
    await client.query('select pg_advisory_lock(hashtext($1))', [`sync-migrations:${schemaName}`]);
    await migrate(drizzle(client), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
      migrationsSchema: schemaName,
    });
  } finally {
    await client.end();
  }
}
