export * from './weekSelectors';
export * from './writeExportFile';
