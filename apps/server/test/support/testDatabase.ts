import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdministration';
import { connectDatabase, migrateDatabase, type Database } from '../../src/database/connection';
import type { Logger } from '../../src/logger';
import { waitUntil } from './waitUntil';

const silentLogger: Logger = { info: () => undefined, error: () => undefined };

export interface TestDatabase {
  url: string;
  database: Database;
}

export function createTestDatabaseUrl(): string {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  return replaceDatabaseName(serverUrl, `daykeep_test_${randomBytes(6).toString('hex')}`);
}

/** Gives the calling test file a migrated database of its own on the `DATABASE_URL` server. */
export function setUpTestDatabase(): TestDatabase {
  const url = createTestDatabaseUrl();
  const database = connectDatabase(url, silentLogger, 5);
  beforeAll(async () => {
    await createDatabaseIfMissing(url);
    await migrateDatabase(database);
  });
  afterAll(async () => {
    await database.$client.end();
    await dropDatabase(url);
  });
  return { url, database };
}

/** Returns every row of every table as text, one row a line. */
export async function dumpRows(database: Database): Promise<string[]> {
  const tables = await database.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const lines: string[] = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await database.execute<{ line: string }>(
      sql`select stored_row::text as line from ${sql.identifier(tablename)} as stored_row`,
    );
    lines.push(...rows.map(({ line }) => `${tablename} ${line}`));
  }
  return lines;
}

export interface WriteBlock {
  /** Resolves when `count` transactions are waiting for a lock. */
  waitForBlockedWrites(count: number): Promise<void>;
  release(): Promise<void>;
}

/** Holds a push of notes at its write, inside its transaction. */
export async function blockNoteWrites(database: Database): Promise<WriteBlock> {
  const client = await database.$client.connect();
  await client.query('begin; lock table note_records in share mode');
  return {
    waitForBlockedWrites: (count) =>
      waitUntil(async () => {
        const { rows } = await database.execute(sql`
          select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock'`);
        return rows.length >= count;
      }),
    async release() {
      await client.query('rollback');
      client.release();
    },
  };
}
