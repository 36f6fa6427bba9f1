import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

export interface TestSchema {
  /** `DATABASE_URL` with this schema as its search path. */
  databaseUrl: string;
  query(text: string, values?: unknown[]): Promise<QueryResultRow[]>;
  drop(): Promise<void>;
}

/** Creates an empty schema, so that test files and benchmarks can share one database. */
export async function createTestSchema(): Promise<TestSchema> {
  if (!process.env.DATABASE_URL) {
    throw new Error(
      'DATABASE_URL is not set. Set it to a PostgreSQL database in which schemas may be created, such as postgres://user:password@127.0.0.1:5432/journal',
    );
  }
  const schemaName = `test_${randomBytes(8).toString('hex')}`;
  const url = new URL(process.env.DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schemaName}`);

  const client = new Client({ connectionString: url.href });
  await client.connect().catch((cause: unknown) => {
    throw new Error(`Cannot connect to the PostgreSQL at DATABASE_URL: host=${url.host}`, {
      cause,
    });
  });
  await client.query(`create schema ${schemaName}`);

  return {
    databaseUrl: url.href,
    query: async (text, values) => (await client.query(text, values)).rows,
    async drop() {
      await client.query(`drop schema ${schemaName} cascade`);
      await client.end();
    },
  };
}
