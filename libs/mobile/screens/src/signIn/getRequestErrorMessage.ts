import { ApiError } from '@daykeep/state/entry';
import { formatWait } from '../common/formatWait';

/** Describes the failure of a sign-in, key or account request in the user's words. */
export function getRequestErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong on this phone. Try again.';
  switch (error.code) {
    case 'invalid_code':
      return 'That code isn’t right. Check the latest email and try again.';
    case 'expired_code':
      return 'That code has expired. Send a new one.';
    case 'rate_limited':
      return error.retryAfterSeconds
        ? `Too many tries. Try again in ${formatWait(error.retryAfterSeconds)}.`
        : 'Too many tries. Try again later.';
    case 'unreachable':
    case 'timeout':
      return 'Can’t reach the server. Check your connection and try again.';
    case 'mail_unavailable':
      return 'The email couldn’t be sent. Try again in a few minutes.';
    case 'unauthorized':
      return 'Your sign-in has expired. Sign in again.';
    case 'account_deleted':
      return 'This account has been deleted.';
    case 'not_found':
    case 'unexpected_reply':
      return 'Daykeep didn’t answer at this server address. Check it, or try again later.';
    default:
      return 'The server had a problem. Try again in a few minutes.';
  }
}
