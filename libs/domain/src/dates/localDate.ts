// The package's index would evaluate about 250 modules at launch.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

// A local date is `YYYY-MM-DD`, a local month `YYYY-MM` and a local time `HH:mm`. They belong to
// no time zone and sort as text.

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the day on which `time` falls in the phone's time zone. */
export function toLocalDate(time: Date | number | string): string {
  const date = new Date(time);
  const year = String(date.getFullYear()).padStart(4, '0');
  return `${year}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

export function toLocalTime(time: Date | number | string): string {
  const date = new Date(time);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Returns the instant at which the phone's wall clock shows `localDate` and `localTime`. */
export function parseLocalDate(localDate: string, localTime = '00:00'): Date {
  return new Date(
    Number(localDate.slice(0, 4)),
    Number(localDate.slice(5, 7)) - 1,
    Number(localDate.slice(8, 10)),
    Number(localTime.slice(0, 2)),
    Number(localTime.slice(3, 5)),
  );
}

export function getLocalMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function addLocalMonths(localMonth: string, monthCount: number): string {
  return getLocalMonth(toLocalDate(addMonths(parseLocalDate(`${localMonth}-01`), monthCount)));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function countDaysInMonth(localMonth: string): number {
  return getDaysInMonth(parseLocalDate(`${localMonth}-01`));
}

/** 0 is Sunday. */
export function getWeekdayIndex(localDate: string): number {
  return parseLocalDate(localDate).getDay();
}
