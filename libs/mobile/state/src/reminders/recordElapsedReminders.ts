import type { LocalDatabase } from '@daykeep/core/database';
import { StoredValue } from '@daykeep/core/storage';
import { formatReminderBody, keepLatestReminders, type Reminder } from '@daykeep/domain/reminders';
import { DAY_MS } from '@daykeep/domain/timeZones';
import { selectFormatter } from '../environment';
import { listReminders } from './listReminders';
import { saveReminderNotification } from './reminderNotifications';
import type { RemindersState } from './ReminderSource';

const MAX_CATCH_UP_MS = 7 * DAY_MS;
const MAX_CATCH_UP_COUNT = 20;

/** A record's reminders are known only from its last edit on. Record times are the server's. */
function didReminderExist({ records, checkpoint }: LocalDatabase, reminder: Reminder): boolean {
  const record = records.get(reminder.sourceType, reminder.sourceId);
  if (!record) return false;
  const editedAt = Math.max(Date.parse(record.createdAt), Date.parse(record.updatedAt));
  return editedAt - checkpoint.get().serverOffsetMs <= reminder.fireAt;
}

/**
 * Creates notification records for the reminders that have fired since the last call, because iOS
 * reports no delivery in the background. The first call on a device creates none.
 */
export async function recordElapsedReminders(
  database: LocalDatabase,
  state: RemindersState,
  now: number,
): Promise<void> {
  const progress = new StoredValue(database.storage, 'reminderProgress', { recordedUntil: now });
  const startMs = Math.max(progress.get().recordedUntil, now - MAX_CATCH_UP_MS);
  const elapsedReminders = startMs < now ? await listReminders(state, startMs, now) : [];
  const firedReminders = elapsedReminders.filter((reminder) =>
    didReminderExist(database, reminder),
  );
  database.store.runBatch(() => {
    for (const reminder of keepLatestReminders(firedReminders, MAX_CATCH_UP_COUNT)) {
      const body = formatReminderBody(reminder, selectFormatter(state));
      saveReminderNotification(database.records, reminder, body);
    }
  });
  progress.update({ recordedUntil: now });
}
