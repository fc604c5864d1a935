// An epoch day counts days since 1970-01-01. Loops use it, as `Date` objects are slow on Hermes.

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const localDatesByEpochDay = new Map<number, string>();

export function toEpochDay(localDate: string): number {
  return Date.parse(localDate) / DAY_MS;
}

/** Returns a local date. */
export function fromEpochDay(epochDay: number): string {
  let localDate = localDatesByEpochDay.get(epochDay);
  if (localDate === undefined) {
    localDate = new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
    localDatesByEpochDay.set(epochDay, localDate);
  }
  return localDate;
}

/** 0 is Sunday. */
export function getEpochDayWeekday(epochDay: number): number {
  return ((epochDay % 7) + 11) % 7;
}
