import { z } from 'zod';
import { localDateSchema, localTimeSchema } from '../records/fieldSchemas';
import { validateRepeatEnd, getRepeatEnd } from '../recurrence';
import { toInstantMs, toWallClock, type WallClock } from '../timeZones';
import type { EventOccurrence } from './occurrences';
import { END_BEFORE_START_MESSAGE, eventSchema, type CalendarEvent } from './records';

const DEFAULT_START_HOUR = 9;

const { shape } = eventSchema;
const wallClockSchema = z.object({ date: localDateSchema, time: localTimeSchema });

/** An all-day event keeps its times here, so that switching back restores them. */
const eventTimesSchema = z.object({
  allDay: shape.allDay,
  start: wallClockSchema,
  end: wallClockSchema,
});
export type EventTimes = z.output<typeof eventTimesSchema>;

const eventFormSchema = z.object({
  title: shape.title,
  times: eventTimesSchema.refine(areTimesOrdered, END_BEFORE_START_MESSAGE),
  repeatRule: shape.repeatRule.unwrap().nullable(),
  reminderOffsetsMin: shape.reminderOffsetsMin.unwrap(),
  color: shape.color.unwrap(),
  location: shape.location.unwrap().unwrap().trim(),
  notes: shape.notes.unwrap().unwrap().trim(),
});
export type EventFormValues = z.output<typeof eventFormSchema>;

export type EventTimeFields = Pick<CalendarEvent, 'allDay' | 'startAt' | 'endAt' | 'timeZone'>;
export type EventDetails = Pick<
  CalendarEvent,
  'title' | 'location' | 'notes' | 'color' | 'reminderOffsetsMin'
>;

/** One occurrence of a series may move past the series' end, so only others check that end. */
export function createEventFormSchema(isSeries: boolean): typeof eventFormSchema {
  return eventFormSchema.superRefine(({ repeatRule, times }, context) => {
    const message =
      !isSeries && repeatRule && validateRepeatEnd(getRepeatEnd(repeatRule), times.start.date);
    if (message) context.addIssue({ code: 'custom', path: ['repeatRule'], message });
  });
}

function areTimesOrdered({ allDay, start, end }: EventTimes): boolean {
  return allDay ? end.date >= start.date : end.date + end.time >= start.date + start.time;
}

function createHourTimes(date: string, startHour: number): EventTimes {
  const formatHour = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;
  const endTime = startHour === 23 ? '23:59' : formatHour(startHour + 1);
  return {
    allDay: false,
    start: { date, time: formatHour(startHour) },
    end: { date, time: endTime },
  };
}

/** A new event lasts an hour: the next full one on the current day, otherwise from 09:00. */
export function createNewEventValues(date: string, now: WallClock): EventFormValues {
  const nextHour = Math.min(Number(now.time.slice(0, 2)) + 1, 23);
  return {
    title: '',
    times: createHourTimes(date, date === now.date ? nextHour : DEFAULT_START_HOUR),
    repeatRule: null,
    reminderOffsetsMin: [],
    color: 'blue',
    location: '',
    notes: '',
  };
}

export function getOccurrenceTimes(occurrence: EventOccurrence, timeZone: string): EventTimes {
  const { event, startMs, endMs, firstDate, lastDate } = occurrence;
  if (!event.allDay) {
    return {
      allDay: false,
      start: toWallClock(startMs, timeZone),
      end: toWallClock(endMs, timeZone),
    };
  }
  const { start, end } = createHourTimes(firstDate, DEFAULT_START_HOUR);
  return { allDay: true, start, end: { ...end, date: lastDate } };
}

/** Moves the end along with the start, so that the length on the clock stays the same. */
export function moveEventStart(times: EventTimes, start: WallClock): EventTimes {
  if (!areTimesOrdered(times)) return { ...times, start };
  const shiftMs = toInstantMs(start, 'UTC') - toInstantMs(times.start, 'UTC');
  return { ...times, start, end: toWallClock(toInstantMs(times.end, 'UTC') + shiftMs, 'UTC') };
}

export function toEventTimeFields(
  { allDay, start, end }: EventTimes,
  timeZone: string,
): EventTimeFields {
  if (allDay) return { allDay, startAt: start.date, endAt: end.date, timeZone: null };
  const startMs = toInstantMs(start, timeZone);
  // A start that daylight saving skips resolves to a later time, which can pass the end.
  const endMs = Math.max(startMs, toInstantMs(end, timeZone));
  return {
    allDay,
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(endMs).toISOString(),
    timeZone,
  };
}

export function toEventDetails(values: EventFormValues): EventDetails {
  const { title, location, notes, color, reminderOffsetsMin } = values;
  return { title, location: location || null, notes: notes || null, color, reminderOffsetsMin };
}
