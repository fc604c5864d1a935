import type { ErrorRequestHandler } from 'express';
import { ApiError } from '../errors';
import { describeError, type Logger } from '../logger';

function isDisconnectError(error: unknown): boolean {
  const { code } = error as NodeJS.ErrnoException;
  return code === 'ECONNRESET' || code === 'ERR_STREAM_PREMATURE_CLOSE';
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // The router throws this for a path parameter with invalid percent-encoding.
  if (error instanceof URIError) return new ApiError('invalid_request', 'The path is malformed.');
  return new ApiError('internal_error', 'The server failed.', { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    if (request.socket.destroyed && isDisconnectError(error)) return;

    const { status, code, message, retryAfterMs, cause } = convertToApiError(error);
    if (cause !== undefined) {
      logger.error('Request failed', {
        method: request.method,
        route: request.route?.path,
        code,
        error: describeError(cause),
      });
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterMs !== undefined)
      response.set('Retry-After', String(Math.ceil(retryAfterMs / 1000)));
    response.status(status).type('json').json({ error: { code, message } });
  };
}
