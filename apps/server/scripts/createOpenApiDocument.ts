import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { ERROR_STATUSES, type ErrorCode } from '../src/errors';
import { SYNC_KEY_HEADER } from '../src/middleware/authenticate';
import { routes } from '../src/routes';
import type { RouteContract } from '../src/routes/defineRoute';

type Responses = RouteConfig['responses'];

const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' });
const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

const BINARY_CONTENT = {
  'application/octet-stream': { schema: z.string().meta({ format: 'binary' }) },
};

function getCommonErrors({ access, body, query, params }: RouteContract): ErrorCode[] {
  const codes: ErrorCode[] = ['rate_limited', 'internal_error'];
  if (body || query || params) codes.push('invalid_request');
  if (body) codes.push('payload_too_large');
  if (access !== 'public') codes.push('unauthorized', 'account_deleted');
  if (access === 'syncKey') codes.push('sync_key_mismatch');
  return codes;
}

function describeErrors(contract: RouteContract): Responses {
  const errors = [...getCommonErrors(contract), ...(contract.errors ?? [])].map((error) =>
    typeof error === 'string' ? { code: error, status: ERROR_STATUSES[error] } : error,
  );
  const responses: Responses = {};
  for (const { status } of errors) {
    responses[status] = {
      description: errors
        .filter((error) => error.status === status)
        .map(({ code }) => code)
        .join(', '),
      headers:
        status === 429
          ? { 'Retry-After': { description: 'Seconds', schema: { type: 'integer' } } }
          : undefined,
      content: { 'application/json': { schema: errorResponseSchema } },
    };
  }
  return responses;
}

function describeSuccess({ result, stream }: RouteContract): Responses {
  if (stream === 'response') return { 200: { description: 'OK', content: BINARY_CONTENT } };
  if (!result) return { 204: { description: 'No Content' } };
  return { 200: { description: 'OK', content: { 'application/json': { schema: result } } } };
}

function describeRequest(contract: RouteContract): RouteConfig['request'] {
  const schema = contract.documentedBody ?? contract.body;
  const content =
    contract.stream === 'request' ? BINARY_CONTENT : schema && { 'application/json': { schema } };
  return {
    params: contract.params,
    query: contract.query,
    headers:
      contract.access === 'syncKey' ? z.object({ [SYNC_KEY_HEADER]: z.string() }) : undefined,
    body: content && { required: true, content },
  };
}

export function createOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const { contract } of routes) {
    const { method, path, operationId, summary, access } = contract;
    registry.registerPath({
      method,
      path,
      operationId,
      summary,
      security: access === 'public' ? [] : [{ accessToken: [] }],
      request: describeRequest(contract),
      responses: { ...describeSuccess(contract), ...describeErrors(contract) },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Daykeep API', version: '1.0.0' },
  });
}
