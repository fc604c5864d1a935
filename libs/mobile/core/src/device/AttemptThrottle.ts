import type { Clock, KeyValueStore } from '../platform';
import { StoredValue } from '../storage';

const FREE_ATTEMPT_COUNT = 5;
const FIRST_WAIT_MS = 30_000;

export function getWaitAfterFailures(failureCount: number): number {
  if (failureCount < FREE_ATTEMPT_COUNT) return 0;
  return FIRST_WAIT_MS * 2 ** (failureCount - FREE_ATTEMPT_COUNT);
}

/**
 * Limits guesses of a secret. The wait runs on the monotonic clock and its remainder is persisted,
 * so neither a changed wall clock nor a restart shortens it.
 */
export class AttemptThrottle {
  private readonly state: StoredValue<{ failureCount: number; remainingWaitMs: number }>;
  private waitEndTime: number;

  constructor(
    storage: KeyValueStore,
    key: string,
    private readonly clock: Clock,
  ) {
    this.state = new StoredValue(storage, key, { failureCount: 0, remainingWaitMs: 0 });
    this.waitEndTime = clock.getMonotonicTime() + this.state.get().remainingWaitMs;
  }

  getRemainingWaitMs(): number {
    return Math.max(0, this.waitEndTime - this.clock.getMonotonicTime());
  }

  getRemainingFreeAttemptCount(): number {
    return Math.max(0, FREE_ATTEMPT_COUNT - this.state.get().failureCount);
  }

  /** Saves the progress of the wait, so that a restart continues it. */
  saveRemainingWait(): void {
    const remainingWaitMs = this.getRemainingWaitMs();
    if (remainingWaitMs < this.state.get().remainingWaitMs) this.state.update({ remainingWaitMs });
  }

  /** Resolves to the result of `verifySecret`, or to null after a wrong guess or during a wait. */
  async attempt<Result>(
    verifySecret: () => Promise<Result | null | false>,
  ): Promise<Result | null> {
    if (this.getRemainingWaitMs() > 0) return null;
    // The failure is counted first, so that closing the app during the check cannot discard it.
    this.setFailureCount(this.state.get().failureCount + 1);
    const result = await verifySecret();
    if (result) this.reset();
    return result || null;
  }

  reset(): void {
    this.setFailureCount(0);
  }

  private setFailureCount(failureCount: number): void {
    const remainingWaitMs = getWaitAfterFailures(failureCount);
    this.state.update({ failureCount, remainingWaitMs });
    this.waitEndTime = this.clock.getMonotonicTime() + remainingWaitMs;
  }
}
