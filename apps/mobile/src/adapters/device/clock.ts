import type { Clock } from '@daykeep/core/platform';

// React Native provides this global but does not declare its type.
declare const performance: { now(): number };

export const clock: Clock = {
  now: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
