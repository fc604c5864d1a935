export * from './recordsSlice';
export * from './selectors';
