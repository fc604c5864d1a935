import ICAL from 'ical.js';
import type { z } from 'zod';
import { eventSchema, MINUTES_PER_UNIT } from '../../calendar';
import { isValidRepeatRule } from '../../recurrence';
import { DAY_MS, MINUTE_MS } from '../../timeZones';
import { ImportError } from '../importTypes';
import type { ZoneResolver } from './ZoneResolver';

type Component = InstanceType<typeof ICAL.Component>;
export type EventFields = z.output<typeof eventSchema>;

/** All-day reminders count back from 09:00, and iCalendar's alarms from midnight. */
const ALL_DAY_REMINDER_MIN = 9 * 60;
const SUB_DAILY_RULE = /FREQ=(HOUR|MINUTE|SECOND)LY|BY(HOUR|MINUTE)=\d+,/;

export interface CalendarEntry {
  uid: string;
  sequence: number;
  isCancelled: boolean;
  /** The start of the series' occurrence that this entry replaces. */
  replacedStartAt: string | undefined;
  /** The starts of the RDATE occurrences. */
  additionalStarts: string[];
  fields: EventFields;
}

interface EventTime {
  /** UTC midnight for a date. */
  timeMs: number;
  isDate: boolean;
  zoneName: string;
}

export function formatEventTime(timeMs: number, isDate: boolean): string {
  return new Date(timeMs).toISOString().slice(0, isDate ? 10 : undefined);
}

function listTimes(component: Component, name: string, zones: ZoneResolver): EventTime[] {
  return component.getAllProperties(name).flatMap((property) => {
    // jCal keeps the time as written. ical.js would read a TZID without a definition as floating.
    const [, { tzid }, , ...values] = property.toJSON() as [
      string,
      { tzid?: string },
      ...unknown[],
    ];
    return values.map((value) => {
      const [, date, time, utcMark] =
        /^([\d-]{10})(?:T(\d\d:\d\d:\d\d)(Z)?)?/.exec(String(value)) ?? [];
      const wallClockMs = Date.parse(`${date}T${time ?? '00:00:00'}Z`);
      if (Number.isNaN(wallClockMs)) throw new ImportError('One of its dates isn’t valid.');
      const zone = zones.getZone(utcMark || !time ? 'UTC' : tzid);
      const timeMs = utcMark || !time ? wallClockMs : zone.toInstantMs(wallClockMs);
      return { timeMs, isDate: !time, zoneName: zone.name };
    });
  });
}

function getText(component: Component, name: string): string {
  return String(component.getFirstPropertyValue(name) ?? '').trim();
}

function getDurationMs(component: Component, name: string): number | undefined {
  const value = component.getFirstPropertyValue(name);
  return value instanceof ICAL.Duration ? value.toSeconds() * 1000 : undefined;
}

/** An alarm outside Daykeep's range moves to the nearest end of it. */
function listReminderOffsets(
  event: Component,
  start: EventTime,
  endMs: number,
  zones: ZoneResolver,
): number[] {
  const offsets = event.getAllSubcomponents('valarm').flatMap((alarm) => {
    const trigger = alarm.getFirstProperty('trigger');
    if (!trigger || getText(alarm, 'action') === 'NONE') return [];
    const baseMs = trigger.getParameter('related') === 'END' ? endMs : start.timeMs;
    const delayMs = getDurationMs(alarm, 'trigger');
    const fireMs =
      delayMs === undefined ? listTimes(alarm, 'trigger', zones)[0]?.timeMs : baseMs + delayMs;
    const leadMin = Math.round((start.timeMs - (fireMs ?? baseMs)) / MINUTE_MS);
    const offsetMin = leadMin + (start.isDate ? ALL_DAY_REMINDER_MIN : 0);
    return [Math.min(MINUTES_PER_UNIT.week, Math.max(0, offsetMin))];
  });
  return [...new Set(offsets)].sort((left, right) => left - right);
}

function getRepeatRule(event: Component): string | undefined {
  const rule = getText(event, 'rrule');
  if (SUB_DAILY_RULE.test(rule)) throw new ImportError('It repeats more than once a day.');
  if (rule && !isValidRepeatRule(rule)) throw new ImportError('Its repeat rule isn’t valid.');
  return rule || undefined;
}

export function readEvent(event: Component, zones: ZoneResolver): CalendarEntry {
  const listStarts = (name: string): string[] =>
    listTimes(event, name, zones).map(({ timeMs, isDate }) => formatEventTime(timeMs, isDate));
  const [start] = listTimes(event, 'dtstart', zones);
  if (!start) throw new ImportError('It has no start.');
  const endMs =
    listTimes(event, 'dtend', zones)[0]?.timeMs ??
    start.timeMs + (getDurationMs(event, 'duration') ?? 0);
  // iCalendar's end is exclusive, and Daykeep stores the last day of an all-day event.
  const inclusiveEndMs = Math.max(start.timeMs, start.isDate ? endMs - DAY_MS : endMs);
  const repeatRule = getRepeatRule(event);
  const isSingleInUtc = !repeatRule && start.zoneName === 'UTC';
  const zoneName = isSingleInUtc ? zones.getZone().name : start.zoneName;
  const fields = eventSchema.parse({
    title: getText(event, 'summary').slice(0, 200) || 'Untitled event',
    startAt: formatEventTime(start.timeMs, start.isDate),
    endAt: formatEventTime(inclusiveEndMs, start.isDate),
    allDay: start.isDate,
    timeZone: start.isDate ? null : zoneName,
    reminderOffsetsMin: listReminderOffsets(event, start, endMs, zones),
    location: getText(event, 'location').slice(0, 500) || null,
    notes:
      [getText(event, 'description'), getText(event, 'url')]
        .filter(Boolean)
        .join('\n\n')
        .slice(0, 20_000) || null,
    repeatRule,
    excludedStarts: repeatRule && listStarts('exdate'),
  });
  return {
    uid: getText(event, 'uid') || `${fields.startAt} ${fields.title}`,
    sequence: Number(getText(event, 'sequence')) || 0,
    isCancelled: getText(event, 'status').toUpperCase() === 'CANCELLED',
    replacedStartAt: listStarts('recurrence-id')[0],
    additionalStarts: listStarts('rdate').filter(
      (startAt) => !listStarts('exdate').includes(startAt),
    ),
    fields,
  };
}
