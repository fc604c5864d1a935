export * from './categoryOperations';
export * from './monthCaches';
export * from './selectors';
export * from './transactionSearch';
