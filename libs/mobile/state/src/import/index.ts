export * from './importFiles';
export type { ImportPlan, PlannedWrite } from './ImportPlan';
export * from './ImportSession';
export * from './previewImport';
export * from './readPickedFiles';
export * from './runSteps';
