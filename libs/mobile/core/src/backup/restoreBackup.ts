import type { LocalDatabase } from '../database';
import type { StorageContext } from '../files';
import type { KeyBundle, OwnerKeys } from '../keys';
import { recoverRecords } from '../vault';
import type { BackupJobOptions } from './BackupJobOptions';
import { createEntryConverter } from './createEntryConverter';
import { mergeBackup, type RestoreSummary } from './mergeBackup';
import type { BackupFile } from './openBackupFile';
import { verifyBackup } from './verifyBackup';

export type { RestoreSummary };

export interface RestoreRequest {
  file: BackupFile;
  /** Unwrapped from the bundle in the file's header. */
  backupKeys: OwnerKeys;
  /** Required when `hasOtherKeys` is true. */
  deviceKeys?: OwnerKeys;
}

export function hasOtherKeys({ header }: BackupFile, deviceBundle: KeyBundle): boolean {
  const { syncKeyId, vaultKeyId } = header.bundle;
  return syncKeyId !== deviceBundle.syncKeyId || vaultKeyId !== deviceBundle.vaultKeyId;
}

/**
 * Merges a backup into a fully loaded database, which keeps its keys. Nothing is written before
 * the whole file is authenticated. After any later interruption the call can be repeated.
 */
export async function restoreBackup(
  context: StorageContext,
  { file, backupKeys, deviceKeys }: RestoreRequest,
  options: BackupJobOptions = {},
): Promise<RestoreSummary> {
  const { services, database } = context;
  if (hasOtherKeys(file, database.keys.get().bundle) && !deviceKeys) {
    throw new Error('deviceKeys is required for a backup with other keys');
  }
  const backup = await verifyBackup(services, file, backupKeys.vaultKey, options);
  const convertEntry = await createEntryConverter(services.crypto, backup, backupKeys, deviceKeys);
  options.onProgress?.('restoring', 0);
  addReplacedBundles(database, backup.manifest.replacedBundles);
  const summary = await mergeBackup(context, backup, convertEntry, options);
  if (deviceKeys) await recoverKeptRecords(database, backupKeys, deviceKeys);
  return summary;
}

/** They let the user recover what the backup holds under still earlier vault keys. */
function addReplacedBundles({ keys }: LocalDatabase, bundles: readonly KeyBundle[]): void {
  const { bundle, replacedBundles } = keys.get();
  const knownKeyIds = [bundle, ...replacedBundles].map(({ vaultKeyId }) => vaultKeyId);
  const newBundles = bundles.filter(({ vaultKeyId }) => !knownKeyIds.includes(vaultKeyId));
  if (newBundles.length > 0) keys.update({ replacedBundles: [...replacedBundles, ...newBundles] });
}

/** After a password reset, the device's own records may still be under the backup's vault key. */
async function recoverKeptRecords(
  database: LocalDatabase,
  { vaultKey: replacedKey }: OwnerKeys,
  { vaultKey: currentKey }: OwnerKeys,
): Promise<void> {
  if (replacedKey.id === currentKey.id) return;
  const candidates = database.store
    .listLoadedEntries()
    .flatMap(({ type, record: { id } }) =>
      type === 'passwordEntry' || type === 'document'
        ? [{ type, id, vaultKeyId: replacedKey.id }]
        : [],
    );
  await recoverRecords(database, candidates, { replacedKey, currentKey });
}
