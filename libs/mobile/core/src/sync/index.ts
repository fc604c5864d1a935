export { retryUnreadableEnvelopes } from './applyEnvelope';
export * from './EnvelopeCodec';
export { pullChanges } from './pullChanges';
export * from './runSyncCycle';
export type { SyncContext, SyncTransport } from './SyncContext';
export * from './syncStorage';
