import { resetSyncEpoch } from '../database/syncEpoch';
import { exitWithError, runDatabaseCommand } from './runCommand';

runDatabaseCommand(
  async (database) => `The sync epoch is now ${await resetSyncEpoch(database)}.`,
).catch(exitWithError);
