export * from './hooks';
export * from './LiveIndex';
export * from './RecordSearch';
