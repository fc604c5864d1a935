export * from './findPartitionIndex';
export * from './groupBy';
export * from './splitIntoBatches';
