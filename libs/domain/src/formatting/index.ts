export * from './dateFormatter';
export * from './moneyFormatter';
