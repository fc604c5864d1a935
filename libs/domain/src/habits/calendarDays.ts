import { addLocalMonths, countDaysInMonth, getLocalMonth, getWeekdayIndex } from '../dates';

/** A local date with the values that loops over years of days would otherwise parse from it. */
export interface CalendarDay {
  date: string;
  month: string;
  /** The day's bit in a month of a `CheckHistory`. */
  dayBit: number;
  /** 0 is Sunday. */
  weekdayIndex: number;
}

interface CalendarMonth {
  days: readonly CalendarDay[];
  previousMonth: string;
}

const calendarMonthCache = new Map<string, CalendarMonth>();

export function getDayBit(localDate: string): number {
  return 1 << (Number(localDate.slice(8, 10)) - 1);
}

function createCalendarMonth(month: string): CalendarMonth {
  const firstWeekdayIndex = getWeekdayIndex(`${month}-01`);
  const days = Array.from({ length: countDaysInMonth(month) }, (_, index) => {
    const date = `${month}-${String(index + 1).padStart(2, '0')}`;
    return { date, month, dayBit: getDayBit(date), weekdayIndex: (firstWeekdayIndex + index) % 7 };
  });
  return { days, previousMonth: addLocalMonths(month, -1) };
}

export function getCalendarMonth(month: string): CalendarMonth {
  const calendarMonth = calendarMonthCache.get(month) ?? createCalendarMonth(month);
  calendarMonthCache.set(month, calendarMonth);
  return calendarMonth;
}

/** Both `startDate` and `endDate` are included. */
export function listCalendarDays(startDate: string, endDate: string): CalendarDay[] {
  const daysByMonth: (readonly CalendarDay[])[] = [];
  let month = getLocalMonth(endDate);
  while (month >= getLocalMonth(startDate)) {
    const { days, previousMonth } = getCalendarMonth(month);
    daysByMonth.unshift(days);
    month = previousMonth;
  }
  return daysByMonth.flat().filter(({ date }) => date >= startDate && date <= endDate);
}
