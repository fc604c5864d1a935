import { assistantRequestSchema, assistantResponseSchema } from '../schemas/assistant';
import { askAssistant } from '../services/assistant';
import { defineRoute, type Route } from './defineRoute';

export const assistantRoute: Route = defineRoute(
  {
    method: 'post',
    path: '/assistant',
    operationId: 'askAssistant',
    summary: 'Ask the model about a summary of the day',
    access: 'owner',
    body: assistantRequestSchema,
    result: assistantResponseSchema,
    errors: [
      'assistant_refused',
      'assistant_limit',
      'assistant_failed',
      'assistant_unavailable',
      'assistant_timeout',
    ],
  },
  (dependencies, { owner, body }) => askAssistant(dependencies, owner.id, body),
);
