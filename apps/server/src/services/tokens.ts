import { createHash, createHmac, randomBytes } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { MINUTE_MS } from '../sync/limits';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

type TokenDependencies = Pick<Dependencies, 'settings' | 'clock'>;

/** A keyed hash: codes and addresses are too easy to guess for a plain one. */
export function hashWithSecret(authSecret: string, ...parts: string[]): string {
  return createHmac('sha256', authSecret).update(JSON.stringify(parts)).digest('base64url');
}

export function createRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Unkeyed, so that changing the secret signs no device out. */
export function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

export function signAccessToken(
  { settings, clock }: TokenDependencies,
  ownerId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(ownerId)
    .setIssuedAt(new Date(clock.now()))
    .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(settings.authSecret));
}

/** Returns the token's owner id. */
export async function verifyAccessToken(
  { settings, clock }: TokenDependencies,
  accessToken: string,
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(
      accessToken,
      Buffer.from(settings.authSecret),
      {
        algorithms: [ALGORITHM],
        requiredClaims: ['sub', 'exp'],
        currentDate: new Date(clock.now()),
      },
    );
    return payload.sub;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError('unauthorized', 'The access token is missing, invalid or expired.');
  }
}
