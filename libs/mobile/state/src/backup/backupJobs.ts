import {
  createBackup,
  restoreBackup,
  type BackupJobOptions,
  type BackupKeys,
  type CreatedBackup,
  type RestoreRequest,
  type RestoreSummary,
} from '@daykeep/core/backup';
import type { Runtime } from '../app';

// Both jobs sync first, so that they see what other devices changed. A failed sync stops neither.

export async function syncAndCreateBackup(
  runtime: Runtime,
  keys: BackupKeys,
  options: BackupJobOptions,
): Promise<CreatedBackup> {
  await runtime.synchronize();
  return createBackup(runtime, keys, options);
}

export async function syncAndRestoreBackup(
  runtime: Runtime,
  request: RestoreRequest,
  options: BackupJobOptions,
): Promise<RestoreSummary> {
  await runtime.synchronize();
  return restoreBackup(runtime, request, options);
}
