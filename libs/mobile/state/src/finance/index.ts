export * from './categoryOperations';
export * from './monthCaches';
export * from './selectors';
export * from './suggestions';
export * from './transactionSearch';
export * from './useAccountTransactions';
export * from './useTransactionSearch';
