export * from './createDocument';
export * from './documentContent';
export * from './documentEdits';
export * from './documentLocking';
export * from './hooks';
export { getRenewalTaskId } from './renewalTask';
export * from './selectors';
export * from './uploadsSlice';
export * from './vaultSaga';
