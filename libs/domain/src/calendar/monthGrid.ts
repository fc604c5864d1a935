import { countDaysInMonth } from '../dates';
import { fromEpochDay, getEpochDayWeekday, toEpochDay } from '../timeZones';

/** Returns the whole weeks that cover a local month, as rows of seven local dates. */
export function listMonthWeeks(month: string, firstDayOfWeek: number): string[][] {
  const firstDay = toEpochDay(`${month}-01`);
  const leadingDayCount = (getEpochDayWeekday(firstDay) - firstDayOfWeek + 7) % 7;
  const weekCount = Math.ceil((leadingDayCount + countDaysInMonth(month)) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, column) =>
      fromEpochDay(firstDay - leadingDayCount + weekIndex * 7 + column),
    ),
  );
}
