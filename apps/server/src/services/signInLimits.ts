import type { RateLimit } from '../database/rateLimits';
import type { Settings } from '../settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../sync/limits';
import { hashWithSecret } from './tokens';

const SHORT_WINDOW_MS = 15 * MINUTE_MS;

function createLimit(
  settings: Settings,
  keyParts: string[],
  maxCount: number,
  windowMs: number,
): RateLimit {
  return { keyHash: hashWithSecret(settings.authSecret, ...keyParts), maxCount, windowMs };
}

export function getMailLimits(settings: Settings, email: string, clientKey: string): RateLimit[] {
  return [
    createLimit(settings, ['mail-address', email], 10, SHORT_WINDOW_MS),
    createLimit(settings, ['mail-client', clientKey], settings.clientLimits.mailsPerHour, HOUR_MS),
  ];
}

export function getSignInFailureLimits(
  settings: Settings,
  email: string,
  clientKey: string,
): RateLimit[] {
  return [
    createLimit(settings, ['failure-address-client', email, clientKey], 5, SHORT_WINDOW_MS),
    createLimit(settings, ['failure-address', email], 20, DAY_MS),
    createLimit(
      settings,
      ['failure-client', clientKey],
      settings.clientLimits.signInFailuresPerHour,
      HOUR_MS,
    ),
  ];
}

/** Separate from sign-in failures, so that a stranger's guesses never block a signed-in device. */
export function getConfirmationFailureLimits(settings: Settings, ownerId: string): RateLimit[] {
  return [
    createLimit(settings, ['confirmation-short', ownerId], 5, SHORT_WINDOW_MS),
    createLimit(settings, ['confirmation-daily', ownerId], 20, DAY_MS),
  ];
}
