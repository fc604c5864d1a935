export * from './backupJobs';
export * from './backupStatus';
