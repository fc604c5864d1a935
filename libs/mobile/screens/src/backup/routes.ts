import type { RouteTable } from '../navigation/RouteTable';
import { BackupScreen } from './BackupScreen';
import { CreateBackupScreen } from './CreateBackupScreen';
import { RestoreBackupScreen } from './restore/RestoreBackupScreen';

export const backupRoutes: RouteTable = {
  Backup: { component: BackupScreen, title: 'Backup' },
  CreateBackup: { component: CreateBackupScreen, title: 'Back up', presentation: 'fullScreen' },
  RestoreBackup: { component: RestoreBackupScreen, title: 'Restore', presentation: 'fullScreen' },
};
