import type { DateFormatter } from '../formatting';
import type { Reminder } from './Reminder';

/**
 * Returns text such as "Tomorrow at 10:00 AM · Room 2" or "Due Tue, Jan 12". The date is relative
 * to `readingDate`, or absolute for a text that may be read on any day.
 */
export function formatReminderBody(
  { sourceType, date, time, detail }: Reminder,
  formatter: DateFormatter,
  readingDate?: string,
): string {
  if (sourceType === 'habit') {
    return readingDate
      ? 'Time for your habit'
      : `Habit for ${formatter.formatDate(date, 'weekdayDayMonth')}`;
  }
  const dateText = readingDate
    ? formatter.formatRelativeDate(date, readingDate)
    : formatter.formatDate(date, 'weekdayDayMonth');
  const dateTimeText = time ? `${dateText} at ${formatter.formatTime(time)}` : dateText;
  const dueText = `Due ${dateTimeText.replace(/^(Today|Tomorrow)/, (word) => word.toLowerCase())}`;
  return [sourceType === 'event' ? dateTimeText : dueText, detail].filter(Boolean).join(' · ');
}
