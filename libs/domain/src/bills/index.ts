export * from './billForm';
export * from './billOverview';
export * from './occurrences';
export * from './records';
