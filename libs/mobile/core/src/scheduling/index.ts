export * from './forEachInSlices';
export * from './throwIfAborted';
