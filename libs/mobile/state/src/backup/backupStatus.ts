import { openBackupStatus, type CreatedBackup } from '@daykeep/core/backup';
import { useRuntime, type Runtime } from '../app';
import { useStoredValue } from '../device';
import { memoizeByIdentity } from '../records';

const getBackupStatus = memoizeByIdentity(openBackupStatus);

/** Returns epoch milliseconds, or null before the first backup. */
export function useLastBackupTime(): number | null {
  return useStoredValue(getBackupStatus(useRuntime().database.storage)).lastBackupAt;
}

/** A backup counts only once the share sheet has passed it on. Resolves to whether it did. */
export async function shareBackup(
  { services, database }: Pick<Runtime, 'services' | 'database'>,
  { path, createdAt }: CreatedBackup,
): Promise<boolean> {
  const file = { path, mimeType: 'application/octet-stream' };
  if ((await services.shareSheet.shareFile(file)) === 'cancelled') return false;
  getBackupStatus(database.storage).update({ lastBackupAt: createdAt });
  return true;
}
