export * from './deriveRecordId';
export * from './keepConflictCopy';
export * from './purgeDeletedRecords';
export * from './recordEntry';
export * from './RecordRepository';
export * from './RecordStore';
export * from './validateRecordFields';
export { isRecordStoreKey } from './storageKeys';
