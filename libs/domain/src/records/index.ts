export * from './fieldSchemas';
export type * from './recordDefinition';
export * from './registry';
