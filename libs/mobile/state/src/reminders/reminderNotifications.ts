import type { RecordRepository } from '@daykeep/core/records';
import { getNotificationIdentity, type Notification } from '@daykeep/domain/notifications';
import type { Reminder, TimedReminderTarget } from '@daykeep/domain/reminders';

const REPEATING_DEDUPLICATION_KEY = 'latest';

type FiredReminder = TimedReminderTarget & Pick<Reminder, 'title' | 'isRepeating'>;

/**
 * Returns the notification record of a fired reminder, creating it if needed. A repeating source
 * reuses one record, so daily reminders add none. Returns null if a later reminder has replaced it.
 */
export function saveReminderNotification(
  records: RecordRepository,
  { sourceType, sourceId, occurrenceKey, title, fireAt, isRepeating }: FiredReminder,
  body: string,
): Notification | null {
  const firedAt = new Date(fireAt).toISOString();
  const deduplicationKey = isRepeating ? REPEATING_DEDUPLICATION_KEY : undefined;
  const fields = { sourceType, sourceId, occurrenceKey, title, body, firedAt, deduplicationKey };
  const id = records.deriveId('notification', getNotificationIdentity(fields));
  const notification = records.get('notification', id);
  if (notification && notification.firedAt >= firedAt) {
    return notification.firedAt === firedAt ? notification : null;
  }
  return isRepeating
    ? records.regenerate('notification', fields, firedAt)
    : records.generate('notification', fields);
}
