import { Client, escapeIdentifier } from 'pg';
import { addDefaultUser } from '../src/database/connection';

export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/daykeep';

const UNKNOWN_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if ((error as { code?: string }).code !== UNKNOWN_DATABASE_CODE) throw error;
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${getQuotedDatabaseName(databaseUrl)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${getQuotedDatabaseName(databaseUrl)} with (force)`,
  );
}
