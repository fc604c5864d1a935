export * from './projectSelectors';
export * from './taskCompletion';
export * from './taskSelectors';
