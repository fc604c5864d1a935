export * from './fieldSchemas';
export * from './parseRecordFields';
export * from './registry';
export type * from './recordDefinition';
