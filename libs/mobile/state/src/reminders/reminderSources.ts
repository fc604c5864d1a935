import { billReminderSource } from './billReminderSource';
import { eventReminderSource } from './eventReminderSource';
import { habitReminderSource } from './habitReminderSource';
import type { ReminderSource } from './ReminderSource';
import { taskReminderSource } from './taskReminderSource';

export const REMINDER_SOURCES: readonly ReminderSource[] = [
  eventReminderSource,
  taskReminderSource,
  habitReminderSource,
  billReminderSource,
];

/** The record types that reminders depend on. */
export const REMINDER_RECORD_TYPES = REMINDER_SOURCES.flatMap(({ recordTypes }) => recordTypes);

export function findReminderSource(sourceType: string): ReminderSource | undefined {
  return REMINDER_SOURCES.find(({ type }) => type === sourceType);
}
