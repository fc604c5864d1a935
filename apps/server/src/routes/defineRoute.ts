import type { Request, RequestHandler, Response } from 'express';
import type { ZodObject, ZodType } from 'zod';
import type { Owner } from '../database/owners';
import type { Dependencies } from '../dependencies';
import { ApiError, type ErrorCode } from '../errors';
import { createAuthenticator, requireSyncKey } from '../middleware/authenticate';
import { createJsonReader } from '../middleware/jsonBody';
import { KIB } from '../sync/limits';

const DEFAULT_MAX_BODY_BYTES = 64 * KIB;

/** `owner` needs an access token; `syncKey` also needs the account's sync key id. */
type Access = 'public' | 'owner' | 'syncKey';

/** The single declaration from which a route's validation and OpenAPI operation are derived. */
export interface RouteContract<
  Body = unknown,
  Query = unknown,
  Params = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI's syntax: `/media/{blobKey}`. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: ZodObject & ZodType<Params>;
  query?: ZodObject & ZodType<Query>;
  body?: ZodType<Body>;
  /** Replaces `body` in OpenAPI, where the handler validates the rest itself. */
  documentedBody?: ZodType;
  maxBodyBytes?: number;
  /** The side that is a byte stream, which the handler reads or writes. */
  stream?: 'request' | 'response';
  /** The 200 reply. Without one, or a response stream, the route answers 204. */
  result?: ZodType<Result>;
  /** Errors beyond those that every route with this `access` can give. */
  errors?: (ErrorCode | { code: ErrorCode; status: number })[];
}

interface RouteInput<RouteAccess extends Access, Body, Query, Params> {
  owner: RouteAccess extends 'public' ? undefined : Owner;
  body: Body;
  query: Query;
  params: Params;
  request: Request;
  response: Response;
}

export interface Route {
  contract: RouteContract;
  createHandler(dependencies: Dependencies): RequestHandler;
}

function parseInput<Value>(
  name: string,
  schema: ZodType<Value> | undefined,
  input: unknown,
): Value | undefined {
  const result = schema?.safeParse(input);
  if (!result || result.success) return result?.data;
  const details = result.error.issues.map(
    ({ path, message }) => `${[name, ...path].join('.')}: ${message}`,
  );
  throw new ApiError('invalid_request', details.join('; '));
}

export function defineRoute<RouteAccess extends Access, Body, Query, Params, Result = void>(
  contract: RouteContract<Body, Query, Params, Result> & { access: RouteAccess },
  handle: (
    dependencies: Dependencies,
    input: RouteInput<RouteAccess, Body, Query, Params>,
  ) => NoInfer<Result | Promise<Result>>,
): Route {
  const readJson = createJsonReader(contract.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES);

  function createHandler(dependencies: Dependencies): RequestHandler {
    const authenticate =
      contract.access === 'public' ? undefined : createAuthenticator(dependencies);
    return async (request, response) => {
      // Authentication comes first, so that an anonymous request's large body is never parsed.
      const owner = await authenticate?.(request);
      if (owner && contract.access === 'syncKey') requireSyncKey(owner, request);

      const input = {
        owner,
        params: parseInput('params', contract.params, request.params),
        query: contract.query && parseInput('query', contract.query, request.query),
        body: contract.body && parseInput('body', contract.body, await readJson(request, response)),
        request,
        response,
      } as RouteInput<RouteAccess, Body, Query, Params>;
      const result = await handle(dependencies, input);

      if (contract.result) response.json(result);
      else if (contract.stream !== 'response') response.status(204).end();
    };
  }

  return { contract, createHandler };
}
