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

function listFireTimes(
  occurrenceMs: number,
  offsetsMin: readonly number[],
  reminderWindow: ReminderWindow,
): number[] {
  return offsetsMin
    .map((offsetMin) => occurrenceMs - offsetMin * MINUTE_MS)
    .filter(
      (fireAt, index, fireTimes) =>
        isInWindow(fireAt, reminderWindow) && fireTimes.indexOf(fireAt) === index,
    );
}

/** Reminders of an occurrence without a time of day count back from `ALL_DAY_REMINDER_TIME`. */
function getOccurrenceMs(date: string, time: string | null, timeZone: string): number {
  return toInstantMs({ date, time: time ?? ALL_DAY_REMINDER_TIME }, timeZone);
}

/** Returns the reminders in `reminderWindow` that fire `offsetsMin` before a wall-clock time. */
export function createOffsetReminders(
  occurrence: Omit<Reminder, 'fireAt'>,
  offsetsMin: readonly number[],
  reminderWindow: ReminderWindow,
): Reminder[] {
  const occurrenceMs = getOccurrenceMs(occurrence.date, occurrence.time, reminderWindow.timeZone);
  return listFireTimes(occurrenceMs, offsetsMin, reminderWindow).map((fireAt) => ({
    ...occurrence,
    fireAt,
  }));
}

export function createEventReminders(
  occurrence: EventOccurrence,
  reminderWindow: ReminderWindow,
): Reminder[] {
  const { event, startMs, firstDate } = occurrence;
  const { timeZone } = reminderWindow;
  const occurrenceMs = event.allDay ? getOccurrenceMs(firstDate, null, timeZone) : startMs;
  return listFireTimes(occurrenceMs, event.reminderOffsetsMin, reminderWindow).map((fireAt) => ({
    sourceType: 'event',
    sourceId: event.id,
    occurrenceKey: getOccurrenceStartAt(occurrence),
    fireAt,
    title: event.title,
    date: firstDate,
    time: event.allDay ? null : toWallClock(startMs, timeZone).time,
    detail: event.location,
    isRepeating: Boolean(event.repeatRule),
  }));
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
