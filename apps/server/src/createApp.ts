import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { ApiError } from './errors';
import { createErrorHandler } from './middleware/errorHandler';
import { createRateLimiter } from './middleware/rateLimit';
import { routes } from './routes';

/** Blobs are ciphertext, and compressing them would also drop their Content-Length. */
function isJsonResponse(_request: Request, response: Response): boolean {
  return response.get('Content-Type')?.startsWith('application/json') ?? false;
}

export function createApp(dependencies: Dependencies): Express {
  const { settings, logger } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);

  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRateLimiter(settings.clientLimits.requestsPerMinute));
  // Pages are mostly ciphertext and random ids, on which higher levels gain little.
  app.use(
    compression({
      filter: isJsonResponse,
      level: 1,
      brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    }),
  );

  for (const { contract, createHandler } of routes) {
    const expressPath = contract.path.replace(/\{(\w+)\}/g, ':$1');
    app[contract.method](expressPath, createHandler(dependencies));
  }

  app.use((_request, _response, next) => next(new ApiError('not_found', 'No such route.')));
  app.use(createErrorHandler(logger));
  return app;
}
