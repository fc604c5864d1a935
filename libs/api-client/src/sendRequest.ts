import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { ErrorCode, ErrorResponse } from './types';

const DEFAULT_TIMEOUT_MS = 20_000;

/** `unexpected_reply` is an HTTP error without the API's error body, such as a proxy's page. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'timeout' | 'unexpected_reply';

/** Carries no part of the request, so it can be logged. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`API request failed with code ${code}`);
  }
}

/** Returns null for an error that did not come from a request. */
export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

/** Resolves to the response body. Rejects with `ApiError`. */
export async function sendRequest<Body>(
  httpClient: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<Body> {
  try {
    const response = await httpClient.request<Body>({ timeout: DEFAULT_TIMEOUT_MS, ...config });
    return response.data;
  } catch (error) {
    if (!isAxiosError<Partial<ErrorResponse> | null>(error)) throw error;
    if (!error.response) {
      const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
      throw new ApiError(isTimeout ? 'timeout' : 'unreachable');
    }
    const { data, headers } = error.response;
    const retryAfterSeconds = Number(headers['retry-after']) || null;
    throw new ApiError(data?.error?.code ?? 'unexpected_reply', retryAfterSeconds);
  }
}
