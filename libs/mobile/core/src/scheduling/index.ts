export * from './forEachInSlices';
