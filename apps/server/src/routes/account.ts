import { z } from 'zod';
import { confirmationCodeSchema } from '../schemas/auth';
import { keyBundleSchema } from '../schemas/keys';
import { deleteAccount } from '../services/account';
import { getKeyBundle, saveKeyBundle } from '../services/keys';
import { defineRoute, type Route } from './defineRoute';

const FRESH_CODE_ERROR = { code: 'invalid_code', status: 403 } as const;

export const accountRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/keys',
      operationId: 'getKeys',
      summary: 'Get the key bundle',
      access: 'owner',
      result: keyBundleSchema,
      errors: ['keys_not_found'],
    },
    (_dependencies, { owner }) => getKeyBundle(owner),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/keys',
      operationId: 'putKeys',
      summary: 'Store the next key bundle; a new vaultKeyId needs a fresh sign-in code',
      access: 'owner',
      body: z.object({ ...keyBundleSchema.shape, code: confirmationCodeSchema }),
      errors: ['key_revision_conflict', 'sync_key_mismatch', FRESH_CODE_ERROR],
    },
    (dependencies, { owner, body: { code, ...bundle } }) =>
      saveKeyBundle(dependencies, owner, bundle, code),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/account',
      operationId: 'deleteAccount',
      summary: 'Erase the account; needs a fresh sign-in code',
      access: 'owner',
      body: z.object({ code: confirmationCodeSchema }),
      errors: [FRESH_CODE_ERROR],
    },
    (dependencies, { owner, body }) => deleteAccount(dependencies, owner, body.code),
  ),
];
