import { z } from 'zod';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushEnvelopeSchema,
  pushResponseSchema,
} from '../schemas/sync';
import { pullRecords, pushRecords } from '../services/sync';
import { MAX_PUSH_BODY_BYTES, MAX_PUSH_RECORD_COUNT } from '../sync/limits';
import { defineRoute, type Route } from './defineRoute';

export const syncRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/sync/push',
      operationId: 'pushRecords',
      summary: 'Store changed records; each is accepted, superseded or rejected on its own',
      access: 'syncKey',
      body: z.array(z.unknown()),
      documentedBody: z.array(pushEnvelopeSchema).max(MAX_PUSH_RECORD_COUNT),
      maxBodyBytes: MAX_PUSH_BODY_BYTES,
      result: pushResponseSchema,
    },
    (dependencies, { owner, body }) => pushRecords(dependencies, owner, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/sync/pull',
      operationId: 'pullRecords',
      summary: 'Get a page of the records that changed after a cursor',
      access: 'syncKey',
      query: pullQuerySchema,
      result: pullResponseSchema,
    },
    (dependencies, { owner, query }) => pullRecords(dependencies, owner, query.since),
  ),
];
