import type { KeyValueStore } from '../platform';
import { StoredValue } from '../storage';

export interface BackupStatus {
  /** When the newest saved backup was made, in epoch milliseconds. Never synced. */
  lastBackupAt: number | null;
}

export function openBackupStatus(storage: KeyValueStore): StoredValue<BackupStatus> {
  return new StoredValue<BackupStatus>(storage, 'backupStatus', { lastBackupAt: null });
}
