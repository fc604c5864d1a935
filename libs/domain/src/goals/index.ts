export * from './goalForm';
export * from './goalText';
export * from './pace';
export * from './progress';
export * from './records';
