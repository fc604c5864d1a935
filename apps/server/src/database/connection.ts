import { userInfo } from 'node:os';
import path from 'node:path';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import { describeError, type Logger } from '../logger';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

export type Database = NodePgDatabase & { $client: Pool };
/** The pool or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

/** Falls back to the operating system's user as libpq does; pg reads only `USER`. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user') || process.env.PGUSER) return databaseUrl;
  url.searchParams.set('user', userInfo().username);
  return url.href;
}

export function connectDatabase(databaseUrl: string, logger: Logger, poolSize = 10): Database {
  const pool = new Pool({
    connectionString: addDefaultUser(databaseUrl),
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // Frees an owner's lock when the instance that holds it stops responding.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Without both listeners, a dropped connection is an uncaught exception.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) =>
      logger.error('Database connection lost', { error: describeError(error) }),
    );
  });
  return drizzle(pool);
}

/** Takes the connection itself, so that it is also released when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction(operation);
  } finally {
    client.release();
  }
}

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}
