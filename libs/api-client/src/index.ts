export * from './AccountApi';
export * from './AuthApi';
export { ApiError, getApiErrorCode, type ApiErrorCode } from './sendRequest';
export type * from './types';
