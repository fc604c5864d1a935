export { ApiError, getApiErrorCode } from '@daykeep/api-client';
export * from './appPasswordSchema';
export * from './signInRequests';
export * from './signInSchema';
export * from './finishSetup';
export * from './registerKeys';
