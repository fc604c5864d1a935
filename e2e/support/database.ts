import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { getRunEnvironment } from './runEnvironment';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/daykeep';

/** Returns the address of `databaseName` on the `DATABASE_URL` server. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function runQuery<Row extends pg.QueryResultRow>(
  connectionString: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** The development server creates the database when it starts. */
export function createRunDatabaseUrl(): string {
  return getDatabaseUrl(`daykeep_e2e_${randomBytes(6).toString('hex')}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(new URL(databaseUrl).pathname.slice(1));
  await runQuery(getDatabaseUrl('postgres'), `drop database if exists ${name} with (force)`);
}

/** Queries the run's database, which all of its tests share. */
export function queryDatabase<Row extends pg.QueryResultRow>(
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  return runQuery(getRunEnvironment().databaseUrl, sql, parameters);
}

function formatValue(value: unknown): string {
  return Buffer.isBuffer(value) ? value.toString('utf8') : JSON.stringify(value);
}

/** Returns every row as text. Binary columns are decoded, because hex would conceal plaintext. */
export async function dumpDatabase(): Promise<string> {
  const tables = await queryDatabase<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const lines: string[] = [];
  for (const { name } of tables) {
    for (const row of await queryDatabase(`select * from ${name}`)) {
      lines.push([name, ...Object.values(row).map(formatValue)].join('\t'));
    }
  }
  return lines.join('\n');
}
