import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../errors';
import { defineRoute, type Route } from './defineRoute';

export const healthRoute: Route = defineRoute(
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    access: 'public',
    result: z.object({ status: z.literal('ok') }),
    errors: ['database_unavailable'],
  },
  async ({ database }) => {
    try {
      await database.execute(sql`select 1`);
    } catch (cause) {
      throw new ApiError('database_unavailable', 'The database is unreachable.', { cause });
    }
    return { status: 'ok' as const };
  },
);
