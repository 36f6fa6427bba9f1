import { drizzle } from 'drizzle-orm/sql-js';
import type { Database, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { DatabaseDriver } from '../../src/services/databaseDriver';

export interface QueryCounts {
  queryCount: number;
  /** Rows returned to JavaScript. */
  rowCount: number;
}

/** Real SQLite in memory. Its content outlives a connection, as a file would. */
export interface FakeDatabaseDriver extends DatabaseDriver {
  /** Called with the SQL of each statement before it runs. Throw to simulate a fault. */
  onStatement: ((sql: string) => void) | null;
  /** The error that `open` throws. */
  openError: Error | null;
  countQueries(task: () => unknown): QueryCounts;
  countQueriesAsync(task: () => Promise<unknown>): Promise<QueryCounts>;
  /** The steps of `EXPLAIN QUERY PLAN` for each query of `task`, to detect full table scans. */
  explainQueries(task: () => unknown): string[];
  exportBytes(): Uint8Array;
}

export async function createFakeDatabaseDriver(): Promise<FakeDatabaseDriver> {
  const sqlJs: SqlJsStatic = await initSqlJs();
  let sqlite = new sqlJs.Database();
  let queryCount = 0;
  let rowCount = 0;
  let queryLog: { sql: string; params: unknown[] }[] | null = null;

  function createRowCountingClient(): Database {
    const prepare: Database['prepare'] = (sql) => {
      const statement = sqlite.prepare(sql);
      const step = statement.step.bind(statement);
      statement.step = () => {
        const hasRow = step();
        if (hasRow) rowCount += 1;
        return hasRow;
      };
      return statement;
    };
    // drizzle calls only `prepare` on its client.
    return { prepare } as Database;
  }

  function recordQueries(task: () => unknown): { sql: string; params: unknown[] }[] {
    const queries: { sql: string; params: unknown[] }[] = [];
    queryLog = queries;
    try {
      task();
    } finally {
      queryLog = null;
    }
    return queries;
  }

  const driver: FakeDatabaseDriver = {
    onStatement: null,
    openError: null,
    open() {
      if (driver.openError) throw driver.openError;
      const logQuery = (sql: string, params: unknown[]): void => {
        driver.onStatement?.(sql);
        queryCount += 1;
        queryLog?.push({ sql, params });
      };
      return {
        orm: drizzle(createRowCountingClient(), { logger: { logQuery } }),
        execute(sql) {
          driver.onStatement?.(sql);
          sqlite.exec(sql);
        },
        close: () => undefined,
      };
    },
    deleteFiles() {
      sqlite.close();
      sqlite = new sqlJs.Database();
      driver.openError = null;
    },
    countQueries(task) {
      queryCount = rowCount = 0;
      task();
      return { queryCount, rowCount };
    },
    async countQueriesAsync(task) {
      queryCount = rowCount = 0;
      await task();
      return { queryCount, rowCount };
    },
    explainQueries: (task) =>
      recordQueries(task).flatMap(({ sql, params }) => {
        const [plan] = sqlite.exec(`EXPLAIN QUERY PLAN ${sql}`, params as string[]);
        return plan?.values.map((planStep) => String(planStep[3])) ?? [];
      }),
    exportBytes() {
      const bytes = sqlite.export();
      // sql.js reopens the database to export it, which resets the per-connection pragmas.
      sqlite.exec('PRAGMA secure_delete=ON; PRAGMA foreign_keys=ON');
      return bytes;
    },
  };
  return driver;
}
