import { createLocalDatabase, deleteInactiveDatabase, type LocalDatabase } from '../database';
import type { Device } from '../device';
import { getBlobDirectory } from '../files';
import type { PlatformServices } from '../platform';
import type { BackupJobOptions } from './BackupJobOptions';
import { openBackupStatus } from './backupStatus';
import { restoreBackup, type RestoreRequest, type RestoreSummary } from './restoreBackup';

/**
 * For a device that is not set up. The database takes the backup's keys, and with them its app
 * password. It has no effect until `completeSetup` activates it.
 */
export async function restoreToNewDatabase(
  services: PlatformServices,
  device: Device,
  request: RestoreRequest,
  options: BackupJobOptions = {},
): Promise<{ database: LocalDatabase; summary: RestoreSummary }> {
  if (device.settings.get().activeInstanceId) throw new Error('device has an activeInstanceId');
  const { bundle, createdAt } = request.file.header;
  try {
    const database = await createLocalDatabase(
      services,
      device,
      bundle,
      request.backupKeys.syncKey,
    );
    const summary = await restoreBackup({ services, database }, request, options);
    openBackupStatus(database.storage).update({ lastBackupAt: Date.parse(createdAt) });
    return { database, summary };
  } catch (error) {
    await deleteInactiveDatabase(services, device);
    await services.fileSystem.remove(getBlobDirectory(services.fileSystem));
    throw error;
  }
}
