import { countDaysBetween } from '../dates';
import { describeRepeatRule } from '../recurrence';
import { formatCount } from '../text';
import { MINUTE_MS, toWallClock } from '../timeZones';
import type { EventOccurrence } from './occurrences';
import { describeReminderOffset } from './reminderOffsets';

/** The local times at which an occurrence starts and ends on one date. Null if it runs past it. */
export interface DayTimes {
  startTime: string | null;
  endTime: string | null;
}

export function getDayTimes(occurrence: EventOccurrence, date: string, timeZone: string): DayTimes {
  const { event, startMs, endMs, firstDate, lastDate } = occurrence;
  return {
    startTime: !event.allDay && date === firstDate ? toWallClock(startMs, timeZone).time : null,
    endTime: !event.allDay && date === lastDate ? toWallClock(endMs, timeZone).time : null,
  };
}

/** Returns "Now" or text such as "In 19 minutes" for a timed occurrence within the hour. */
export function describeProximity(
  { event, startMs, endMs }: EventOccurrence,
  nowMs: number,
): string | null {
  const minuteCount = Math.ceil((startMs - nowMs) / MINUTE_MS);
  if (event.allDay || minuteCount >= 60 || (nowMs >= endMs && minuteCount < 0)) return null;
  return minuteCount > 0 ? `In ${formatCount(minuteCount, 'minute')}` : 'Now';
}

/** Lists what a row can say about an occurrence on `date`, the most useful first. */
export function listOccurrenceDetails(occurrence: EventOccurrence, date: string): string[] {
  const { event, firstDate, lastDate, startMs } = occurrence;
  const { repeatRule, reminderOffsetsMin, allDay, timeZone } = event;
  const details: string[] = [];
  if (firstDate !== lastDate) {
    details.push(
      `Day ${countDaysBetween(firstDate, date) + 1} of ${countDaysBetween(firstDate, lastDate) + 1}`,
    );
  }
  if (event.location) details.push(event.location);
  if (repeatRule) {
    const seriesDate = allDay ? firstDate : toWallClock(startMs, timeZone ?? 'UTC').date;
    details.push(describeRepeatRule(repeatRule, seriesDate));
  }
  const [offsetMin] = reminderOffsetsMin;
  if (reminderOffsetsMin.length > 1)
    details.push(formatCount(reminderOffsetsMin.length, 'reminder'));
  else if (offsetMin !== undefined)
    details.push(`Reminder ${describeReminderOffset(offsetMin, allDay).toLowerCase()}`);
  return details;
}
