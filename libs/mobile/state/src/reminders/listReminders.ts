import { compareReminders, type Reminder } from '@daykeep/domain/reminders';
import { DAY_MS } from '@daykeep/domain/timeZones';
import { selectLocale } from '../environment';
import type { RemindersState } from './ReminderSource';
import { REMINDER_SOURCES } from './reminderSources';

/** The search widens step by step, so a full calendar is expanded for only a few days. */
const SEARCH_DAY_COUNTS = [2, 8, 24, 64, 160, 400, 800];

function getDayStartMs(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS) * DAY_MS;
}

/** The reminders that fire after `startMs`, up to and including `endMs`, earliest first. */
export async function listReminders(
  state: RemindersState,
  startMs: number,
  endMs: number,
): Promise<Reminder[]> {
  // The sources cache by window, and whole UTC days stay the same from one edit to the next.
  const reminderWindow = {
    startMs: getDayStartMs(startMs),
    endMs: Math.ceil(endMs / DAY_MS) * DAY_MS,
    timeZone: selectLocale(state).timeZone,
  };
  const remindersBySource: Reminder[][] = [];
  for (const source of REMINDER_SOURCES) {
    remindersBySource.push(await source.listReminders(state, reminderWindow));
  }
  return remindersBySource
    .flat()
    .filter(({ fireAt }) => fireAt > startMs && fireAt <= endMs)
    .sort(compareReminders);
}

/** The first `maxCount` reminders after `now`, within the last of `SEARCH_DAY_COUNTS`. */
export async function listUpcomingReminders(
  state: RemindersState,
  now: number,
  maxCount: number,
): Promise<Reminder[]> {
  let reminders: Reminder[] = [];
  let startMs = now;
  for (const dayCount of SEARCH_DAY_COUNTS) {
    if (reminders.length >= maxCount) break;
    const endMs = getDayStartMs(now) + dayCount * DAY_MS;
    reminders = reminders.concat(await listReminders(state, startMs, endMs));
    startMs = endMs;
  }
  return reminders.slice(0, maxCount);
}
