import { createAccountDeletedError, upsertOwner } from '../database/owners';
import { deleteSession, extendSession, findSession, insertSession } from '../database/sessions';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { AuthSession } from '../schemas/auth';
import { DAY_MS } from '../sync/limits';
import { redeemSignInCode } from './signInCodes';
import { getSignInFailureLimits } from './signInLimits';
import { createRefreshToken, hashRefreshToken, signAccessToken } from './tokens';

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

export async function signIn(
  dependencies: Dependencies,
  { email, code }: { email: string; code: string },
  clientKey: string,
): Promise<AuthSession> {
  const { database, settings, clock } = dependencies;
  const failureLimits = getSignInFailureLimits(settings, email, clientKey);
  const status = await redeemSignInCode(dependencies, email, code, failureLimits);
  if (status === 'invalid') throw new ApiError('invalid_code', 'The code is incorrect.');
  if (status === 'expired') throw new ApiError('expired_code', 'The code has expired.');

  const ownerId = await upsertOwner(database, email);
  const refreshToken = createRefreshToken();
  await insertSession(database, {
    ownerId,
    refreshTokenHash: hashRefreshToken(refreshToken),
    expiresAt: new Date(clock.now() + SESSION_IDLE_TIMEOUT_MS),
  });
  return { accessToken: await signAccessToken(dependencies, ownerId), refreshToken, ownerId };
}

/** The refresh token is not rotated: a lost reply would otherwise sign the device out. */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<AuthSession> {
  const { database, clock } = dependencies;
  const session = await findSession(database, hashRefreshToken(refreshToken));
  if (session?.isAccountDeleted) throw createAccountDeletedError();
  if (!session || session.expiresAt.getTime() <= clock.now()) {
    throw new ApiError('unauthorized', 'The refresh token is invalid or expired.');
  }

  const { ownerId, refreshTokenHash } = session;
  await extendSession(database, refreshTokenHash, new Date(clock.now() + SESSION_IDLE_TIMEOUT_MS));
  return { accessToken: await signAccessToken(dependencies, ownerId), refreshToken, ownerId };
}

export async function signOut({ database }: Dependencies, refreshToken: string): Promise<void> {
  await deleteSession(database, hashRefreshToken(refreshToken));
}
