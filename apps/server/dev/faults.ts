import { setTimeout } from 'node:timers/promises';
import express, { Router } from 'express';
import { z } from 'zod';
import { ApiError } from '../src/errors';

const faultsSchema = z.object({
  delayMs: z.int().min(0).max(120_000).default(0),
  offline: z.boolean().default(false),
  serverError: z.boolean().default(false),
});

/** Serves `PUT /dev/faults`, where an omitted switch is off, and applies it to later routes. */
export function createFaultRouter(): Router {
  let faults = faultsSchema.parse({});
  const router = Router();

  router.put('/dev/faults', express.json(), (request, response) => {
    const result = faultsSchema.safeParse(request.body ?? {});
    if (!result.success) throw new ApiError('invalid_request', z.prettifyError(result.error));
    faults = result.data;
    response.status(204).end();
  });

  router.use(async (request, _response, next) => {
    const { delayMs, offline, serverError } = faults;
    if (delayMs > 0) await setTimeout(delayMs, undefined, { ref: false });
    if (offline) request.socket.destroy();
    else if (serverError) next(new ApiError('internal_error', 'The serverError switch is on.'));
    else next();
  });
  return router;
}
