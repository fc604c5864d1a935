export * from './amountSchemas';
