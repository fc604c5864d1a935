export * from './incrementalLists';
export * from './matchRecordChanges';
export * from './recordsSlice';
export * from './selectors';
export type * from './Undo';
