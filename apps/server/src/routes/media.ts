import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { getDeclaredLength } from '../middleware/jsonBody';
import { uuidSchema } from '../schemas/common';
import { openBlob, uploadBlob } from '../services/media';
import { defineRoute, type Route } from './defineRoute';

const blobParamsSchema = z.object({ blobKey: uuidSchema });

export const mediaRoutes: Route[] = [
  defineRoute(
    {
      method: 'put',
      path: '/media/{blobKey}',
      operationId: 'uploadBlob',
      summary: 'Store an encrypted file; an existing blobKey is left unchanged',
      access: 'syncKey',
      params: blobParamsSchema,
      stream: 'request',
      errors: ['payload_too_large', 'storage_limit'],
    },
    async (dependencies, { owner, params, request }) => {
      try {
        await uploadBlob(dependencies, owner, params.blobKey, {
          sizeBytes: getDeclaredLength(request),
          // The socket must outlive a refused upload, to carry the error response.
          content: request.iterator({ destroyOnReturn: false }),
        });
      } finally {
        request.resume();
      }
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/media/{blobKey}',
      operationId: 'downloadBlob',
      summary: 'Get an encrypted file',
      access: 'syncKey',
      params: blobParamsSchema,
      stream: 'response',
      errors: ['blob_not_found'],
    },
    async (dependencies, { owner, params, response }) => {
      const { sizeBytes, content } = await openBlob(dependencies, owner, params.blobKey);
      response.type('application/octet-stream').set('Content-Length', String(sizeBytes));

      await pipeline(content, response);
    },
  ),
];
