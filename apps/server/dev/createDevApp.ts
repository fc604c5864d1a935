import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/createApp';
import type { Dependencies } from '../src/dependencies';
import { createErrorHandler } from '../src/middleware/errorHandler';
import { createFaultRouter } from './faults';
import type { SmtpCatcher } from './smtpCatcher';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The production app behind CORS for the preview, the mail inbox and the fault switches. */
export function createDevApp(
  dependencies: Dependencies,
  inbox: Pick<SmtpCatcher, 'getMails'>,
): Express {
  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: ['Retry-After'], maxAge: 600 }));
  app.get('/dev/mail', (request, response) => {
    const { to } = request.query;
    response
      .set('Cache-Control', 'no-store')
      .json(inbox.getMails(typeof to === 'string' ? to : undefined));
  });
  app.use(createFaultRouter());
  app.use(createApp(dependencies));
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
