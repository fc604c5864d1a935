import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { ApiError } from '../errors';

export function getDeclaredLength(request: Request): number {
  return Number(request.get('Content-Length') ?? 0);
}

/** Returns a function that resolves to the parsed body, or to `{}` if there is none. */
export function createJsonReader(
  maxBytes: number,
): (request: Request, response: Response) => Promise<unknown> {
  const parseJson = promisify(express.json({ limit: maxBytes }));
  const createSizeError = (): ApiError =>
    new ApiError('payload_too_large', `The body exceeds ${maxBytes} bytes.`);

  return async (request, response) => {
    // The parser would receive the whole body before it refused it.
    if (getDeclaredLength(request) > maxBytes) throw createSizeError();
    try {
      await parseJson(request, response);
    } catch (error) {
      if ((error as { status?: number }).status === 413) throw createSizeError();
      throw new ApiError('invalid_request', 'The body is not valid JSON.');
    }
    return request.body ?? {};
  };
}
