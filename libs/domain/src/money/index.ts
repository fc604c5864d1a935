export * from './amountInput';
export * from './amountSchemas';
export * from './parseAmountCents';
export * from './sumCents';
