import { ALL_DAY_REMINDER_TIME, getOccurrenceStartAt, type EventOccurrence } from '../calendar';
import {
  getDueWeekdayIndexes,
  isDayChecked,
  listCalendarDays,
  type CheckHistory,
  type Habit,
} from '../habits';
import { getDueDate, getDueTime, type Task } from '../tasks';
import { MINUTE_MS, toInstantMs, toWallClock } from '../timeZones';
import type { Reminder } from './Reminder';
import { getCandidateDates, isInWindow, type ReminderWindow } from './reminderWindow';

/**
 * Returns the reminders in `reminderWindow` that fire `offsetsMin` before an occurrence. Without a
 * time of day, they count back from `ALL_DAY_REMINDER_TIME`.
 */
export function createOffsetReminders(
  occurrence: Omit<Reminder, 'fireAt'>,
  offsetsMin: readonly number[],
  reminderWindow: ReminderWindow,
  occurrenceMs = toInstantMs(
    { date: occurrence.date, time: occurrence.time ?? ALL_DAY_REMINDER_TIME },
    reminderWindow.timeZone,
  ),
): Reminder[] {
  return [...new Set(offsetsMin)]
    .map((offsetMin) => occurrenceMs - offsetMin * MINUTE_MS)
    .filter((fireAt) => isInWindow(fireAt, reminderWindow))
    .map((fireAt) => ({ ...occurrence, fireAt }));
}

export function createEventReminders(
  occurrence: EventOccurrence,
  reminderWindow: ReminderWindow,
): Reminder[] {
  const { event, startMs, firstDate } = occurrence;
  return createOffsetReminders(
    {
      sourceType: 'event',
      sourceId: event.id,
      occurrenceKey: getOccurrenceStartAt(occurrence),
      title: event.title,
      date: firstDate,
      time: event.allDay ? null : toWallClock(startMs, reminderWindow.timeZone).time,
      detail: event.location,
      isRepeating: Boolean(event.repeatRule),
    },
    event.reminderOffsetsMin,
    reminderWindow,
    // A wall-clock time is ambiguous in the hour that daylight saving repeats.
    event.allDay ? undefined : startMs,
  );
}

export function createTaskReminders(task: Task, reminderWindow: ReminderWindow): Reminder[] {
  const { id, title, dueAt, reminderOffsetsMin = [] } = task;
  if (!dueAt) return [];
  return createOffsetReminders(
    {
      sourceType: 'task',
      sourceId: id,
      occurrenceKey: dueAt,
      title,
      date: getDueDate(dueAt),
      time: getDueTime(dueAt),
      // Each occurrence of a repeating task is a record of its own.
      isRepeating: false,
    },
    reminderOffsetsMin,
    reminderWindow,
  );
}

/** One reminder on each due day that has no check. */
export function createHabitReminders(
  habit: Habit,
  history: CheckHistory,
  reminderWindow: ReminderWindow,
): Reminder[] {
  const { id, title, reminderTime } = habit;
  if (!reminderTime) return [];
  const dueWeekdayIndexes = getDueWeekdayIndexes(habit);
  const { firstDate, lastDate } = getCandidateDates(reminderWindow, 0);
  return listCalendarDays(firstDate, lastDate)
    .filter((day) => dueWeekdayIndexes.includes(day.weekdayIndex) && !isDayChecked(history, day))
    .flatMap(({ date }) =>
      createOffsetReminders(
        {
          sourceType: 'habit',
          sourceId: id,
          occurrenceKey: date,
          title,
          date,
          time: reminderTime,
          isRepeating: true,
        },
        [0],
        reminderWindow,
      ),
    );
}
