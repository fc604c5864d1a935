import { compareText } from '../text';
import { DAY_MS, fromEpochDay, fromWallClockMs, toEpochDay, toWallClockMs } from '../timeZones';
import type { CalendarEvent } from './records';

/** One appearance of an event, as seen from the phone's time zone. */
export interface EventOccurrence {
  event: CalendarEvent;
  /** Epoch milliseconds. An all-day occurrence runs from midnight to midnight. */
  startMs: number;
  endMs: number;
  /** The local dates on which it is shown, both inclusive. */
  firstDate: string;
  lastDate: string;
}

export function createTimedOccurrence(
  event: CalendarEvent,
  startMs: number,
  endMs: number,
  timeZone: string,
): EventOccurrence {
  const firstDay = Math.floor(toWallClockMs(startMs, timeZone) / DAY_MS);
  // The end is exclusive, so an event that ends at midnight is not shown on the next day.
  const lastDay = Math.max(firstDay, Math.floor(toWallClockMs(endMs - 1, timeZone) / DAY_MS));
  return {
    event,
    startMs,
    endMs,
    firstDate: fromEpochDay(firstDay),
    lastDate: fromEpochDay(lastDay),
  };
}

export function createAllDayOccurrence(
  event: CalendarEvent,
  firstDay: number,
  lastDay: number,
  timeZone: string,
): EventOccurrence {
  return {
    event,
    startMs: fromWallClockMs(firstDay * DAY_MS, timeZone),
    endMs: fromWallClockMs((lastDay + 1) * DAY_MS, timeZone),
    firstDate: fromEpochDay(firstDay),
    lastDate: fromEpochDay(lastDay),
  };
}

/** Returns the occurrence at the event's own `startAt`. */
export function getFirstOccurrence(event: CalendarEvent, timeZone: string): EventOccurrence {
  const { startAt, endAt } = event;
  return event.allDay
    ? createAllDayOccurrence(
        event,
        toEpochDay(startAt.slice(0, 10)),
        toEpochDay(endAt.slice(0, 10)),
        timeZone,
      )
    : createTimedOccurrence(event, Date.parse(startAt), Date.parse(endAt), timeZone);
}

/** Returns the start in the format of `CalendarEvent.startAt`. It identifies the occurrence. */
export function getOccurrenceStartAt({ event, startMs, firstDate }: EventOccurrence): string {
  return event.allDay ? firstDate : new Date(startMs).toISOString();
}

export function getOccurrenceKey({ event, startMs }: EventOccurrence): string {
  return `${event.id}/${startMs}`;
}

export function overlapsDates(
  occurrence: EventOccurrence,
  firstDate: string,
  lastDate: string,
): boolean {
  return occurrence.firstDate <= lastDate && occurrence.lastDate >= firstDate;
}

/** Orders by start, all-day occurrences first. */
export function compareOccurrences(left: EventOccurrence, right: EventOccurrence): number {
  return (
    left.startMs - right.startMs ||
    Number(right.event.allDay) - Number(left.event.allDay) ||
    left.endMs - right.endMs ||
    compareText(left.event.title, right.event.title) ||
    compareText(left.event.id, right.event.id)
  );
}
