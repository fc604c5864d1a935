export * from './billOperations';
export * from './hooks';
export * from './selectors';
export * from './settledDates';
export * from './settlementIds';
