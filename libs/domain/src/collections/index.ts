export * from './groupBy';
export * from './splitIntoBatches';
