export type BackupRouteParams = {
  Backup: undefined;
  CreateBackup: undefined;
  RestoreBackup: undefined;
};
