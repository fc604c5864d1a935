import { localizeRepeatEnd, Recurrence } from '../recurrence';
import { DAY_MS, fromEpochDay, fromWallClockMs, toEpochDay, toWallClockMs } from '../timeZones';
import {
  createAllDayOccurrence,
  createTimedOccurrence,
  getOccurrenceStartAt,
  overlapsDates,
  type EventOccurrence,
} from './occurrences';
import type { CalendarEvent } from './records';

/** The calendar dates of two time zones differ by at most this. */
const MAX_ZONE_DAY_DIFFERENCE = 2;

/**
 * Expands a repeating event on the wall clock of its own time zone. A series occurs at most once a
 * day there, so that epoch day, the series day, identifies an occurrence.
 */
export class EventSeries {
  readonly event: CalendarEvent;
  readonly timeZone: string;
  /** `event.repeatRule`, with any UNTIL as a date in `timeZone`. */
  readonly rule: string;
  readonly startDate: string;
  private readonly timeOfDayMs: number;
  private readonly durationMs: number;
  private readonly recurrence: Recurrence;
  private readonly excludedDays: Set<number>;

  /** `replacedStarts` are the original starts of the occurrences that other events replace. */
  constructor(event: CalendarEvent, replacedStarts: readonly string[] = []) {
    const { allDay, startAt, endAt, repeatRule = '', excludedStarts = [] } = event;
    const startMs = Date.parse(startAt);
    this.event = event;
    this.timeZone = (allDay ? null : event.timeZone) ?? 'UTC';
    this.rule = allDay ? repeatRule : localizeRepeatEnd(repeatRule, startMs, this.timeZone);
    const startDay = this.getSeriesDay(startAt);
    this.startDate = fromEpochDay(startDay);
    this.timeOfDayMs = toWallClockMs(startMs, this.timeZone) - startDay * DAY_MS;
    this.durationMs = Date.parse(endAt) - startMs;
    this.recurrence = new Recurrence(this.rule, startDay);
    this.excludedDays = new Set(
      [...excludedStarts, ...replacedStarts].map((start) => this.getSeriesDay(start)),
    );
  }

  /** `startAt` is a local date or an instant. */
  getSeriesDay(startAt: string): number {
    if (!startAt.includes('T')) return toEpochDay(startAt);
    return Math.floor(toWallClockMs(Date.parse(startAt), this.timeZone) / DAY_MS);
  }

  /** Whether the rule selects `day`, even if that occurrence was removed or replaced. */
  matchesDay(day: number): boolean {
    return this.recurrence.listDays(day, day).length > 0;
  }

  /** The inverse of `getSeriesDay`. */
  getStartAt(day: number): string {
    return getOccurrenceStartAt(this.createOccurrence(day, this.timeZone));
  }

  /** Lists the occurrences that overlap the inclusive range of dates in `viewTimeZone`. */
  listOccurrences(firstDate: string, lastDate: string, viewTimeZone: string): EventOccurrence[] {
    const marginDays =
      this.event.allDay || this.timeZone === viewTimeZone ? 0 : MAX_ZONE_DAY_DIFFERENCE;
    const firstDay = toEpochDay(firstDate) - this.countTrailingDays() - marginDays;
    const occurrences: EventOccurrence[] = [];
    for (const day of this.recurrence.listDays(firstDay, toEpochDay(lastDate) + marginDays)) {
      if (this.excludedDays.has(day)) continue;
      const occurrence = this.createOccurrence(day, viewTimeZone);
      if (overlapsDates(occurrence, firstDate, lastDate)) occurrences.push(occurrence);
    }
    return occurrences;
  }

  /** Returns null when the series has no occurrence on the series day of `startAt`. */
  findOccurrence(startAt: string, viewTimeZone: string): EventOccurrence | null {
    const day = this.getSeriesDay(startAt);
    const exists = this.matchesDay(day) && !this.excludedDays.has(day);
    return exists ? this.createOccurrence(day, viewTimeZone) : null;
  }

  /** Returns the first occurrence that has not ended by `nowMs`. */
  findNextOccurrence(nowMs: number, viewTimeZone: string): EventOccurrence | null {
    const earliestDay =
      Math.floor(nowMs / DAY_MS) - this.countTrailingDays() - MAX_ZONE_DAY_DIFFERENCE;
    let day = this.recurrence.findDayAfter(earliestDay);
    for (; day !== null; day = this.recurrence.findDayAfter(day)) {
      const occurrence = this.createOccurrence(day, viewTimeZone);
      if (occurrence.endMs >= nowMs && !this.excludedDays.has(day)) return occurrence;
    }
    return null;
  }

  /** An upper bound on the days that an occurrence lasts past its series day. */
  private countTrailingDays(): number {
    return Math.round((this.timeOfDayMs + this.durationMs) / DAY_MS);
  }

  private createOccurrence(day: number, viewTimeZone: string): EventOccurrence {
    const { event, durationMs } = this;
    if (event.allDay) {
      return createAllDayOccurrence(
        event,
        day,
        day + Math.floor(durationMs / DAY_MS),
        viewTimeZone,
      );
    }
    const startMs = fromWallClockMs(day * DAY_MS + this.timeOfDayMs, this.timeZone);
    return createTimedOccurrence(event, startMs, startMs + durationMs, viewTimeZone);
  }
}
