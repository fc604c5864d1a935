import { Frequency, RRule, Weekday, type Options } from 'rrule';
import { DAY_MS, getEpochDayWeekday } from '../timeZones';
import { getMonthSpan } from './monthSpans';
import type { ParsedRule } from './parseRule';

/** rrule searches up to the year 9999 for a match. This interval ends it after one period. */
const SINGLE_PERIOD_INTERVAL = 120_000;

/** The BY parts of a rule, evaluated within one month or one year. */
export type DayFilter = Pick<
  ParsedRule,
  | 'weekdays'
  | 'months'
  | 'monthDays'
  | 'yearDays'
  | 'weekNumbers'
  | 'setPositions'
  | 'weekStartIndex'
> & { period: 'month' | 'year' };

const patternsByFilter = new Map<string, DayPattern>();

/** Series with equal filters share one pattern, and so its cache. */
export function getDayPattern(filter: DayFilter): DayPattern {
  const key = JSON.stringify(filter);
  const pattern = patternsByFilter.get(key) ?? new DayPattern(filter);
  patternsByFilter.set(key, pattern);
  return pattern;
}

function toLibraryWeekday(index: number, ordinal?: number): Weekday {
  return new Weekday((index + 6) % 7, ordinal);
}

function convertEmptyToNull<Item>(items: Item[]): Item[] | null {
  return items.length > 0 ? items : null;
}

/** Lists the days that a filter matches, whatever a series' start, interval and end. */
export class DayPattern {
  private readonly filter: DayFilter;
  private readonly offsetsByPeriodKey = new Map<number, number[]>();
  /** Set when the filter selects nothing but this day, counted from the month's start. */
  private readonly onlyMonthDay: number | null;

  constructor(filter: DayFilter) {
    this.filter = filter;
    const { monthDays, weekdays, setPositions } = filter;
    const [monthDay = 0] = monthDays;
    const hasOnePart = monthDays.length === 1 && weekdays.length + setPositions.length === 0;
    this.onlyMonthDay = hasOnePart && monthDay > 0 ? monthDay : null;
  }

  /** Returns ascending offsets in days from the 1st of the month. */
  listDayOffsets(monthIndex: number): number[] {
    const { months, period } = this.filter;
    if (months.length > 0 && !months.includes((monthIndex % 12) + 1)) return [];
    const { firstDay, dayCount } = getMonthSpan(monthIndex);
    if (period === 'month') {
      // Most monthly and yearly rules need no rrule, which builds a year's tables for each call.
      if (this.onlyMonthDay) return this.onlyMonthDay <= dayCount ? [this.onlyMonthDay - 1] : [];
      // Months of equal length that begin on the same weekday match on the same days.
      return this.expandPeriod(dayCount * 7 + getEpochDayWeekday(firstDay), firstDay);
    }
    const firstDayOfYear = getMonthSpan(monthIndex - (monthIndex % 12)).firstDay;
    return this.expandPeriod(firstDayOfYear, firstDayOfYear)
      .map((offset) => firstDayOfYear + offset - firstDay)
      .filter((offset) => offset >= 0 && offset < dayCount);
  }

  private expandPeriod(periodKey: number, firstDay: number): number[] {
    let offsets = this.offsetsByPeriodKey.get(periodKey);
    if (!offsets) {
      const dates = new RRule(this.createOptions(firstDay), true).all();
      offsets = [...new Set(dates.map((date) => date.getTime() / DAY_MS - firstDay))];
      this.offsetsByPeriodKey.set(periodKey, offsets);
    }
    return offsets;
  }

  private createOptions(firstDay: number): Partial<Options> {
    const { period, weekdays, months, monthDays, yearDays, weekNumbers, setPositions } =
      this.filter;
    return {
      freq: period === 'month' ? Frequency.MONTHLY : Frequency.YEARLY,
      interval: SINGLE_PERIOD_INTERVAL,
      dtstart: new Date(firstDay * DAY_MS),
      wkst: toLibraryWeekday(this.filter.weekStartIndex),
      byweekday: convertEmptyToNull(
        weekdays.map(({ index, ordinal }) => toLibraryWeekday(index, ordinal)),
      ),
      bymonth: convertEmptyToNull(months),
      bymonthday: convertEmptyToNull(monthDays),
      byyearday: convertEmptyToNull(yearDays),
      byweekno: convertEmptyToNull(weekNumbers),
      bysetpos: convertEmptyToNull(setPositions),
    };
  }
}
