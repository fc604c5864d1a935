export type { AppState } from './createAppStore';
export * from './hooks';
export type * from './Runtime';
export * from './startRuntime';
