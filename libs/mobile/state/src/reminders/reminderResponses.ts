import type { LocalDatabase } from '@daykeep/core/database';
import type { NotificationResponse } from '@daykeep/core/platform';
import { parseReminderId } from '@daykeep/domain/reminders';
import { saveReminderNotification } from './reminderNotifications';
import { findReminderSource } from './reminderSources';
import { decryptReminderText } from './reminderTextCipher';

/** Done completes the reminded occurrence. Done and a tap both mark the notification as read. */
export function applyReminderResponse(
  database: LocalDatabase,
  { action, notification: { id, data } }: NotificationResponse,
  now: number,
): void {
  const { records } = database;
  const target = parseReminderId(id);
  if (!target || action === 'snooze') return;
  if (action === 'done') findReminderSource(target.sourceType)?.complete?.(records, target, now);

  const text = decryptReminderText(database, data.textCipher ?? '');
  if (!text) return;
  const reminder = { ...target, title: text.title, isRepeating: data.isRepeating === 'true' };
  const notification = saveReminderNotification(records, reminder, text.body);
  if (notification?.read === false) records.update('notification', notification.id, { read: true });
}
