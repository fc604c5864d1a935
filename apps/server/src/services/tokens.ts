import { createHash, createHmac, randomBytes, subtle } from 'node:crypto';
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

/** The returned function resolves to the token's owner id. The key is imported only once. */
export function createAccessTokenVerifier({
  settings,
  clock,
}: TokenDependencies): (accessToken: string) => Promise<string> {
  const key = subtle.importKey(
    'raw',
    Buffer.from(settings.authSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['verify'],
  );
  return async (accessToken) => {
    try {
      const { payload } = await jwtVerify<{ sub: string }>(accessToken, await key, {
        algorithms: [ALGORITHM],
        requiredClaims: ['sub', 'exp'],
        currentDate: new Date(clock.now()),
      });
      return payload.sub;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ApiError('unauthorized', 'The access token is missing, invalid or expired.');
    }
  };
}
