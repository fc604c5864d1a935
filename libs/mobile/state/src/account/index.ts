export * from './getSyncCondition';
export * from './useSyncOverview';
