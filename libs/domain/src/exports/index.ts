export * from './exportFormats';
export * from './exportRows';
export * from './rangePresets';
