import { compareText } from '../text';
import type { Reminder } from './Reminder';

export function compareReminders(left: Reminder, right: Reminder): number {
  return (
    left.fireAt - right.fireAt ||
    compareText(left.title, right.title) ||
    compareText(left.sourceId, right.sourceId)
  );
}

/** Keeps each record's last reminder, and of those the last `maxCount`. Both lists are sorted. */
export function keepLatestReminders(reminders: readonly Reminder[], maxCount: number): Reminder[] {
  const latestBySourceId = new Map(reminders.map((reminder) => [reminder.sourceId, reminder]));
  return [...latestBySourceId.values()].sort(compareReminders).slice(-maxCount);
}

/** After `cutoffMs`, keeps a repeating record's reminder only if it is that record's first. */
export function omitLaterRepeats(reminders: readonly Reminder[], cutoffMs: number): Reminder[] {
  const listedSourceIds = new Set<string>();
  return reminders.filter(({ sourceId, isRepeating, fireAt }) => {
    const isListed = !isRepeating || fireAt <= cutoffMs || !listedSourceIds.has(sourceId);
    listedSourceIds.add(sourceId);
    return isListed;
  });
}
