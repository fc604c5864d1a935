import type { AttemptThrottle } from '@daykeep/core/device';
import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 500;

/** Returns the whole seconds until `throttle` allows another attempt. */
export function useThrottleWait(throttle: AttemptThrottle): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const intervalId = setInterval(() => {
        onChange();
        try {
          throttle.saveRemainingWait();
        } catch {
          // Unsaved progress only lengthens the wait after a restart.
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [throttle],
  );
  return useSyncExternalStore(subscribe, () => Math.ceil(throttle.getRemainingWaitMs() / 1000));
}
