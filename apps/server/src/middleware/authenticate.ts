import type { Request } from 'express';
import { prepareOwnerQuery, type Owner } from '../database/owners';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { createAccessTokenVerifier } from '../services/tokens';

export const SYNC_KEY_HEADER = 'X-Sync-Key-Id';

export function createAuthenticator(
  dependencies: Dependencies,
): (request: Request) => Promise<Owner> {
  const verifyAccessToken = createAccessTokenVerifier(dependencies);
  const getOwner = prepareOwnerQuery(dependencies.database);
  return async (request) => {
    const accessToken = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
    return getOwner(await verifyAccessToken(accessToken));
  };
}

/** Keeps out ciphertext that the account's other devices could not decrypt. */
export function requireSyncKey(owner: Owner, request: Request): void {
  if (!owner.keyBundle || request.get(SYNC_KEY_HEADER) !== owner.keyBundle.syncKeyId) {
    throw new ApiError(
      'sync_key_mismatch',
      `${SYNC_KEY_HEADER} must be the syncKeyId of the stored key bundle.`,
    );
  }
}
