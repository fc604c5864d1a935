export * from './projectDeletion';
export * from './projectSelectors';
export * from './taskCompletion';
export * from './taskSearch';
export * from './taskSelectors';
export * from './taskWrites';
