import { useFormatter, useNow } from '@daykeep/state/app';
import { useLastBackupTime } from '@daykeep/state/backup';
import { useAccount } from '../account/useAccount';

const BACKUP_DUE_AFTER_MS = 30 * 24 * 60 * 60 * 1000;

interface BackupRecency {
  label: string;
  /** The phone holds the only copy of the data, and has no backup of the last 30 days. */
  isDue: boolean;
}

export function useBackupRecency(): BackupRecency {
  const lastBackupAt = useLastBackupTime();
  const isOfflineOnly = useAccount() === null;
  const now = useNow();
  const { formatTimeAgo } = useFormatter();
  if (lastBackupAt === null) return { label: 'No backup yet', isDue: isOfflineOnly };
  return {
    label: `Last backup ${formatTimeAgo(lastBackupAt, now)}`,
    isDue: isOfflineOnly && now - lastBackupAt > BACKUP_DUE_AFTER_MS,
  };
}
