import { randomInt } from 'node:crypto';
import { runTransaction, type Executor } from '../database/connection';
import type { Owner } from '../database/owners';
import { addRateLimitEvents, lockRateLimits, type RateLimit } from '../database/rateLimits';
import { consumeSignInCode, saveSignInCode, type CodeStatus } from '../database/signInCodes';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { MINUTE_MS } from '../sync/limits';
import { getConfirmationFailureLimits, getMailLimits } from './signInLimits';
import { hashWithSecret } from './tokens';

const CODE_LIFETIME_MINUTES = 10;

function hashCode(
  authSecret: string,
  email: string,
  code: string,
): { emailHash: string; codeHash: string } {
  return {
    emailHash: hashWithSecret(authSecret, 'address', email),
    codeHash: hashWithSecret(authSecret, 'code', email, code),
  };
}

async function enforceRateLimits(
  transaction: Executor,
  limits: RateLimit[],
  nowMs: number,
): Promise<void> {
  const retryAfterMs = await lockRateLimits(transaction, limits, nowMs);
  if (retryAfterMs > 0) throw new ApiError('rate_limited', 'Too many attempts.', { retryAfterMs });
}

export async function sendSignInCode(
  { database, settings, clock, mailer }: Dependencies,
  email: string,
  clientKey: string,
): Promise<void> {
  const code = randomInt(1_000_000).toString().padStart(6, '0');
  const nowMs = clock.now();
  const limits = getMailLimits(settings, email, clientKey);
  await runTransaction(database, async (transaction) => {
    await enforceRateLimits(transaction, limits, nowMs);
    await addRateLimitEvents(transaction, limits, nowMs);
    await saveSignInCode(transaction, {
      ...hashCode(settings.authSecret, email, code),
      expiresAt: new Date(nowMs + CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
  });

  try {
    await mailer.send({
      to: email,
      subject: `${code} is your Daykeep code`,
      text: [
        `Your Daykeep code is ${code}.`,
        `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join('\n\n'),
    });
  } catch (cause) {
    throw new ApiError('mail_unavailable', 'The code could not be sent.', { cause });
  }
}

/** Uses up a valid code, and counts a wrong one against `failureLimits`. */
export function redeemSignInCode(
  { database, settings, clock }: Dependencies,
  email: string,
  code: string,
  failureLimits: RateLimit[],
): Promise<CodeStatus> {
  const nowMs = clock.now();
  return runTransaction(database, async (transaction) => {
    await enforceRateLimits(transaction, failureLimits, nowMs);
    const status = await consumeSignInCode(
      transaction,
      hashCode(settings.authSecret, email, code),
      nowMs,
    );
    if (status === 'invalid') await addRateLimitEvents(transaction, failureLimits, nowMs);
    return status;
  });
}

/** Guards a destructive action. Answers 403, since a client takes 401 for an expired token. */
export async function requireFreshCode(
  dependencies: Dependencies,
  owner: Owner,
  code: string | undefined,
): Promise<void> {
  const failureLimits = getConfirmationFailureLimits(dependencies.settings, owner.id);
  const status = code
    ? await redeemSignInCode(dependencies, owner.email, code, failureLimits)
    : 'invalid';
  if (status !== 'valid') {
    throw new ApiError('invalid_code', 'code must be a fresh sign-in code.', { status: 403 });
  }
}
