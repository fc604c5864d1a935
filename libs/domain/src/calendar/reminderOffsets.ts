import { z } from 'zod';
import { formatCount } from '../text';

export const MINUTES_PER_UNIT = { minute: 1, hour: 60, day: 1440, week: 10_080 };
export type OffsetUnit = keyof typeof MINUTES_PER_UNIT;

const OFFSET_RANGE_MESSAGE = 'A reminder can be from 0 minutes to 7 days before.';

/** Minutes before the start. */
export const reminderOffsetSchema = z
  .int('Enter a whole number.')
  .min(0, OFFSET_RANGE_MESSAGE)
  .max(MINUTES_PER_UNIT.week, OFFSET_RANGE_MESSAGE);

/** The local time from which the reminders of something without a time of day count back. */
export const ALL_DAY_REMINDER_TIME = '09:00';

/** Returns text such as "10 minutes" or "2 days", in the largest unit that divides `offsetMin`. */
export function formatOffsetDuration(offsetMin: number): string {
  const units = ['week', 'day', 'hour'] as const;
  const unit = units.find((name) => offsetMin % MINUTES_PER_UNIT[name] === 0) ?? 'minute';
  return formatCount(offsetMin / MINUTES_PER_UNIT[unit], unit);
}

/** Returns text such as "At the time" or "1 hour before". */
export function describeReminderOffset(offsetMin: number, isAllDay = false): string {
  if (offsetMin === 0) return isAllDay ? 'On the day' : 'At the time';
  return `${formatOffsetDuration(offsetMin)} before`;
}
