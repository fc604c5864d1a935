import type { ReminderSourceType, ReminderTarget } from './Reminder';

/** The scheduler adds this to the id of a notification that it schedules again for Snooze. */
const SNOOZE_ID_PREFIX = 'snooze:';

export interface TimedReminderTarget extends ReminderTarget {
  /** Epoch milliseconds. For a snoozed reminder, the time at which it first fired. */
  fireAt: number;
}

/**
 * The system reports only the ids of scheduled notifications. An id therefore names its occurrence
 * and ends in `contentHash`, so that equal ids mean that nothing has to be scheduled again.
 */
export function formatReminderId(target: TimedReminderTarget, contentHash = ''): string {
  const { sourceType, sourceId, occurrenceKey, fireAt } = target;
  return [sourceType, sourceId, occurrenceKey, fireAt, contentHash].join('/');
}

export function isSnoozedReminderId(id: string): boolean {
  return id.startsWith(SNOOZE_ID_PREFIX);
}

/** Returns null for an id that `formatReminderId` did not create. */
export function parseReminderId(id: string): TimedReminderTarget | null {
  const originalId = isSnoozedReminderId(id) ? id.slice(SNOOZE_ID_PREFIX.length) : id;
  const [sourceType, sourceId, occurrenceKey, fireAt] = originalId.split('/');
  if (!sourceId || !occurrenceKey || !fireAt) return null;
  return {
    sourceType: sourceType as ReminderSourceType,
    sourceId,
    occurrenceKey,
    fireAt: Number(fireAt),
  };
}
