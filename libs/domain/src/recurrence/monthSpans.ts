import { DAY_MS, fromEpochDay } from '../timeZones';

// A month index counts months since January of year 0.

export interface MonthSpan {
  /** The epoch day of the 1st. */
  firstDay: number;
  dayCount: number;
}

const spansByMonthIndex = new Map<number, MonthSpan>();

export function getMonthIndex(epochDay: number): number {
  const localDate = fromEpochDay(epochDay);
  return Number(localDate.slice(0, 4)) * 12 + Number(localDate.slice(5, 7)) - 1;
}

export function getMonthSpan(monthIndex: number): MonthSpan {
  let span = spansByMonthIndex.get(monthIndex);
  if (!span) {
    const year = Math.floor(monthIndex / 12);
    const firstDay = Date.UTC(year, monthIndex % 12) / DAY_MS;
    span = { firstDay, dayCount: Date.UTC(year, (monthIndex % 12) + 1) / DAY_MS - firstDay };
    spansByMonthIndex.set(monthIndex, span);
  }
  return span;
}
