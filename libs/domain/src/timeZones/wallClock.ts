import { DAY_MS } from './epochDays';
import { getZoneOffsetMs } from './zoneOffsets';

export interface WallClock {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

/** Returns the epoch milliseconds at which UTC shows what `timeZone` shows at `instantMs`. */
export function toWallClockMs(instantMs: number, timeZone: string): number {
  return instantMs + getZoneOffsetMs(instantMs, timeZone);
}

/**
 * The inverse of `toWallClockMs`. As in RFC 5545, a time that occurs twice is its first instance,
 * and a skipped time uses the offset from before the transition.
 */
export function fromWallClockMs(wallClockMs: number, timeZone: string): number {
  const offsetBeforeMs = getZoneOffsetMs(wallClockMs - DAY_MS, timeZone);
  const instantBeforeMs = wallClockMs - offsetBeforeMs;
  const offsetAfterMs = getZoneOffsetMs(instantBeforeMs, timeZone);
  if (offsetAfterMs === offsetBeforeMs) return instantBeforeMs;
  const instantAfterMs = wallClockMs - offsetAfterMs;
  const isSkipped = getZoneOffsetMs(instantAfterMs, timeZone) !== offsetAfterMs;
  return isSkipped ? instantBeforeMs : instantAfterMs;
}

export function toWallClock(instantMs: number, timeZone: string): WallClock {
  const text = new Date(toWallClockMs(instantMs, timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Returns the epoch milliseconds at which the clocks of `timeZone` show `date` and `time`. */
export function toInstantMs({ date, time }: WallClock, timeZone: string): number {
  return fromWallClockMs(Date.parse(`${date}T${time}:00Z`), timeZone);
}
