import { ConfigError, readDatabaseUrl } from '../config';
import { connectDatabase, type Database } from '../database/connection';
import { createLogger } from '../logger';

export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}

/** Runs an operator's command against `DATABASE_URL` and prints the line that it returns. */
export async function runDatabaseCommand(
  command: (database: Database) => Promise<string>,
): Promise<void> {
  const database = connectDatabase(readDatabaseUrl(process.env), createLogger('error'));
  try {
    console.log(await command(database));
  } finally {
    await database.$client.end();
  }
}
