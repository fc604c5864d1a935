export * from './currencies';
export * from './records';
