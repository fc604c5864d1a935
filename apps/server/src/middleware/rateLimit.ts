import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors';
import { MINUTE_MS } from '../sync/limits';

/** The client's IPv4 address or IPv6 subnet. */
export function getClientKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Sheds load for one instance. Limits that protect accounts are counted in PostgreSQL. */
export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: getClientKey,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', 'Too many requests.')),
  });
}
