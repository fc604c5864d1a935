export * from './appPassword';
export * from './createRecordRekeyer';
export * from './joinAccount';
export * from './leaveAccount';
