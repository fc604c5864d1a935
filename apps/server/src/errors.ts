export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_code: 401,
  expired_code: 401,
  not_found: 404,
  keys_not_found: 404,
  blob_not_found: 404,
  key_revision_conflict: 409,
  sync_key_mismatch: 409,
  account_deleted: 410,
  payload_too_large: 413,
  storage_limit: 413,
  assistant_refused: 422,
  rate_limited: 429,
  assistant_limit: 429,
  internal_error: 500,
  assistant_failed: 502,
  assistant_unavailable: 503,
  mail_unavailable: 503,
  database_unavailable: 503,
  assistant_timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

interface ApiErrorOptions {
  status?: number;
  retryAfterMs?: number;
  cause?: unknown;
}

/** An expected failure. Its code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterMs: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = options.status ?? ERROR_STATUSES[code];
    this.retryAfterMs = options.retryAfterMs;
  }
}
