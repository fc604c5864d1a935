import type { NotificationResponse } from '@daykeep/core/platform';
import type { RecordRepository } from '@daykeep/core/records';
import { parseReminderId } from '@daykeep/domain/reminders';
import { saveReminderNotification } from './reminderNotifications';
import { findReminderSource } from './reminderSources';

/** Done completes the reminded occurrence. Done and a tap both mark the notification as read. */
export function applyReminderResponse(
  records: RecordRepository,
  { action, notification: { id, title, body, data } }: NotificationResponse,
  now: number,
): void {
  const target = parseReminderId(id);
  if (!target || action === 'snooze') return;
  if (action === 'done') findReminderSource(target.sourceType)?.complete?.(records, target, now);

  const reminder = { ...target, title, isRepeating: data.isRepeating === 'true' };
  const notification = saveReminderNotification(records, reminder, data.recordBody ?? body);
  if (notification?.read === false) records.update('notification', notification.id, { read: true });
}
