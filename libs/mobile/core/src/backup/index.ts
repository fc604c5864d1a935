export * from './BackupError';
export type * from './BackupJobOptions';
export * from './backupStatus';
export * from './createBackup';
export * from './openBackupFile';
export * from './restoreBackup';
export * from './restoreToNewDatabase';
