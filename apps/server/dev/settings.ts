import { DEFAULT_SETTINGS, type Settings } from '../src/settings';

/** Every local client shares one address, so only the limits per email address stay low. */
export const DEV_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  authSecret: 'daykeep-development-secret-for-loopback-only',
  clientLimits: {
    requestsPerMinute: 1_000_000,
    mailsPerHour: 100_000,
    signInFailuresPerHour: 100_000,
  },
};
