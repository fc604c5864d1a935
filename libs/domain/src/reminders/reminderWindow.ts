import { DAY_MS, fromEpochDay, MINUTE_MS } from '../timeZones';

/** The fire times after `startMs`, up to and including `endMs`. */
export interface ReminderWindow {
  startMs: number;
  endMs: number;
  /** The phone's time zone. */
  timeZone: string;
}

export function isInWindow(fireAt: number, { startMs, endMs }: ReminderWindow): boolean {
  return fireAt > startMs && fireAt <= endMs;
}

/**
 * Bounds the local dates of occurrences that can have a reminder in `reminderWindow`. The bounds
 * are UTC dates with a day's margin, which covers every time zone.
 */
export function getCandidateDates(
  reminderWindow: ReminderWindow,
  maxOffsetMin: number,
): { firstDate: string; lastDate: string } {
  const { startMs, endMs } = reminderWindow;
  return {
    firstDate: fromEpochDay(Math.floor(startMs / DAY_MS) - 1),
    lastDate: fromEpochDay(Math.floor((endMs + maxOffsetMin * MINUTE_MS) / DAY_MS) + 1),
  };
}
