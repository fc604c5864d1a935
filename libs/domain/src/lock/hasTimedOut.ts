/** Network time synchronization can step the wall clock back by a few seconds. */
const CLOCK_TOLERANCE_MS = 5000;

export interface ClockReading {
  wallTime: number;
  monotonicTime: number;
}

/**
 * Uses both clocks: the monotonic one pauses while the phone sleeps, and the user can set the wall
 * clock. A wall clock that was set back counts as a timeout.
 */
export function hasTimedOut(
  lastActive: ClockReading,
  now: ClockReading,
  timeoutMin: number,
): boolean {
  const wallElapsedMs = now.wallTime - lastActive.wallTime;
  const monotonicElapsedMs = now.monotonicTime - lastActive.monotonicTime;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= timeoutMin * 60_000;
}
