import { getLocalMonth } from '../dates';
import { getCalendarMonth, getDayBit, type CalendarDay } from './calendarDays';
import type { HabitCheck } from './records';

/** One habit's checks: a bit mask of checked days for each local month that has any. */
export type CheckHistory = Readonly<Record<string, number>>;

/** `checks` all belong to one month. Returns that month's mask by habit id. */
export function createMonthMasks(
  checks: readonly Pick<HabitCheck, 'habitId' | 'date'>[],
): Map<string, number> {
  const masksByHabitId = new Map<string, number>();
  for (const { habitId, date } of checks) {
    masksByHabitId.set(habitId, (masksByHabitId.get(habitId) ?? 0) | getDayBit(date));
  }
  return masksByHabitId;
}

export function isDayChecked(
  history: CheckHistory,
  { month, dayBit }: Pick<CalendarDay, 'month' | 'dayBit'>,
): boolean {
  return ((history[month] ?? 0) & dayBit) !== 0;
}

export function isDateChecked(history: CheckHistory, date: string): boolean {
  return isDayChecked(history, { month: getLocalMonth(date), dayBit: getDayBit(date) });
}

export function findFirstCheckDate(history: CheckHistory): string | undefined {
  const [firstMonth] = Object.keys(history).sort();
  if (!firstMonth) return undefined;
  return getCalendarMonth(firstMonth).days.find((day) => isDayChecked(history, day))?.date;
}
