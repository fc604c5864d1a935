import { countDaysBetween, toLocalDate } from '../dates';
import { formatCount } from '../text';

/** The examples are in `en-GB`. */
const DATE_STYLES = {
  /** 12 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 12 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Tue 12 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday 12 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  monthShortYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export interface DateFormatter {
  /** Takes a local date or a local month. */
  formatDate(localDate: string, style: DateStyle): string;
  formatTime(localTime: string): string;
  /** Returns "Today", "Tomorrow", "Yesterday", a weekday in the coming week, or the date. */
  formatRelativeDate(localDate: string, today: string): string;
  /** Returns text such as "just now", "5 minutes ago" or "3 months ago". Times are epoch ms. */
  formatTimeAgo(time: number, now: number): string;
}

export function createDateFormatter(languageTag: string, uses24HourClock: boolean): DateFormatter {
  // Local values are formatted as UTC, so a cached format stays right when the time zone changes.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });

  function formatDate(localDate: string, style: DateStyle): string {
    const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
    dateFormats[style] ??= new Intl.DateTimeFormat(languageTag, options);
    return dateFormats[style].format(new Date(localDate));
  }

  function formatRelativeDate(localDate: string, today: string): string {
    const dayCount = countDaysBetween(today, localDate);
    if (dayCount > 1 && dayCount < 7) return formatDate(localDate, 'weekday');
    const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
    return (
      NEARBY_DAY_NAMES[dayCount] ?? formatDate(localDate, isThisYear ? 'dayMonth' : 'dayMonthYear')
    );
  }

  return {
    formatDate,
    formatRelativeDate,
    formatTime: (localTime) => timeFormat.format(new Date(`1970-01-01T${localTime}:00Z`)),
    formatTimeAgo,
  };
}

function formatTimeAgo(time: number, now: number): string {
  const minuteCount = Math.floor((now - time) / 60_000);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;
  const dayCount = countDaysBetween(toLocalDate(time), toLocalDate(now));
  if (dayCount === 0) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 30) return `${dayCount} days ago`;
  if (dayCount < 365) return `${formatCount(Math.floor(dayCount / 30), 'month')} ago`;
  return `${formatCount(Math.floor(dayCount / 365), 'year')} ago`;
}
