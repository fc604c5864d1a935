export * from './environmentSlice';
export * from './selectors';
