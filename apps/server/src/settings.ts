import { DEFAULT_SYNC_LIMITS, type SyncLimits } from './sync/limits';

/** Limits for one client address. */
export interface ClientLimits {
  requestsPerMinute: number;
  mailsPerHour: number;
  /** Wrong codes, summed over all email addresses. */
  signInFailuresPerHour: number;
}

export interface Settings {
  /** Signs access tokens and keys the hashes of codes and addresses. */
  authSecret: string;
  trustedProxyCount: number;
  clientLimits: ClientLimits;
  syncLimits: SyncLimits;
}

export const DEFAULT_SETTINGS: Omit<Settings, 'authSecret'> = {
  trustedProxyCount: 0,
  clientLimits: { requestsPerMinute: 1200, mailsPerHour: 30, signInFailuresPerHour: 50 },
  syncLimits: DEFAULT_SYNC_LIMITS,
};
