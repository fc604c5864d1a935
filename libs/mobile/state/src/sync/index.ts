export * from './createSynchronizer';
export * from './getRetryDelay';
export * from './syncSaga';
export * from './syncSlice';
