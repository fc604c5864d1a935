import { Frequency } from 'rrule';
import { getEpochDayWeekday } from '../timeZones';
import { createDayFilter } from './createDayFilter';
import { getDayPattern, type DayPattern } from './DayPattern';
import { getMonthIndex, getMonthSpan } from './monthSpans';
import { parseRule, type ParsedRule } from './parseRule';

/** What an invalid rule is read as. */
const SINGLE_OCCURRENCE_RULE = parseRule('FREQ=DAILY;COUNT=1') as ParsedRule;

/** The longest gap in the editor's rules is 99 years. A rule that never matches stops here. */
const MAX_SEARCH_MONTH_COUNT = 100 * 12;
const LAST_MONTH_INDEX = 9999 * 12 + 11;

/**
 * The days of one series, as epoch days. As in RFC 5545 the start is always the first occurrence.
 * Each month is evaluated on its own, so the cost does not depend on the distance from the start.
 */
export class Recurrence {
  private readonly rule: ParsedRule;
  private readonly startDay: number;
  private readonly startMonthIndex: number;
  private readonly pattern: DayPattern;
  private lastDay: number;
  /** The progress of resolving COUNT into `lastDay`. */
  private remainingCount: number;
  private uncountedMonthIndex: number;

  constructor(rule: string, startDay: number) {
    this.rule = parseRule(rule) ?? SINGLE_OCCURRENCE_RULE;
    this.startDay = startDay;
    this.startMonthIndex = getMonthIndex(startDay);
    this.pattern = getDayPattern(createDayFilter(this.rule, startDay));
    this.lastDay = Math.max(startDay, this.rule.untilDay ?? Infinity);
    this.remainingCount = this.rule.count ?? 0;
    this.uncountedMonthIndex = this.startMonthIndex;
  }

  /** Both bounds are inclusive. */
  listDays(firstDay: number, lastDay: number): number[] {
    const days: number[] = [];
    if (lastDay < this.startDay) return days;
    const lastMonthIndex = getMonthIndex(lastDay);
    let monthIndex = getMonthIndex(Math.max(firstDay, this.startDay));
    for (; monthIndex <= lastMonthIndex && this.reachesMonth(monthIndex); monthIndex++) {
      for (const day of this.listUnboundedDays(monthIndex)) {
        if (day >= firstDay && day <= lastDay && day <= this.lastDay) days.push(day);
      }
    }
    return days;
  }

  findDayAfter(afterDay: number): number | null {
    if (afterDay < this.startDay) return this.startDay;
    let monthIndex = getMonthIndex(afterDay);
    const lastMonthIndex = Math.min(monthIndex + MAX_SEARCH_MONTH_COUNT, LAST_MONTH_INDEX);
    for (; monthIndex <= lastMonthIndex && this.reachesMonth(monthIndex); monthIndex++) {
      const day = this.listUnboundedDays(monthIndex).find((candidate) => candidate > afterDay);
      if (day !== undefined) return day <= this.lastDay ? day : null;
    }
    return null;
  }

  /** Also makes `lastDay` exact up to the end of that month. */
  private reachesMonth(monthIndex: number): boolean {
    while (this.remainingCount > 0 && this.uncountedMonthIndex <= monthIndex) {
      const days = this.listUnboundedDays(this.uncountedMonthIndex++);
      this.lastDay = Math.min(this.lastDay, days[this.remainingCount - 1] ?? Infinity);
      this.remainingCount -= days.length;
    }
    return getMonthSpan(monthIndex).firstDay <= this.lastDay;
  }

  /** Ignores COUNT and UNTIL. */
  private listUnboundedDays(monthIndex: number): number[] {
    const { firstDay } = getMonthSpan(monthIndex);
    const { interval } = this.rule;
    const days = monthIndex === this.startMonthIndex ? [this.startDay] : [];
    for (const offset of this.pattern.listDayOffsets(monthIndex)) {
      const day = firstDay + offset;
      if (day <= this.startDay) continue;
      if (interval === 1 || this.countPeriods(day, monthIndex) % interval === 0) days.push(day);
    }
    return days;
  }

  /** Returns how many days, weeks, months or years `day` is after the start's. */
  private countPeriods(day: number, monthIndex: number): number {
    switch (this.rule.frequency) {
      case Frequency.YEARLY:
        return Math.floor(monthIndex / 12) - Math.floor(this.startMonthIndex / 12);
      case Frequency.MONTHLY:
        return monthIndex - this.startMonthIndex;
      case Frequency.WEEKLY: {
        const startColumn = (getEpochDayWeekday(this.startDay) - this.rule.weekStartIndex + 7) % 7;
        return Math.floor((day - this.startDay + startColumn) / 7);
      }
      default:
        return day - this.startDay;
    }
  }
}
