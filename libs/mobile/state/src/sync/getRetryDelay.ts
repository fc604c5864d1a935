const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Exponential backoff. `randomFraction`, from 0 to 1, spreads it over its upper half. */
export function getRetryDelayMs(failureCount: number, randomFraction: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + randomFraction)) / 2;
}
