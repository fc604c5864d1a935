import { migrateDatabase } from '../database/connection';
import { exitWithError, runDatabaseCommand } from './runCommand';

runDatabaseCommand(async (database) => {
  await migrateDatabase(database);
  return 'The database schema is up to date.';
}).catch(exitWithError);
