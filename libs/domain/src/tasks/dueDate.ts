import { countDaysBetween } from '../dates';
import type { DateFormatter } from '../formatting';
import { formatCount } from '../text';

// `dueAt` is a local date, or a local date and time. It names no instant, so a task stays on its
// day when the phone changes time zone.

export function getDueDate(dueAt: string): string {
  return dueAt.slice(0, 10);
}

export function getDueTime(dueAt: string): string | null {
  return dueAt.slice(11) || null;
}

export function createDueAt(date: string, time: string | null): string {
  return time ? `${date}T${time}` : date;
}

/** Changes the date of `dueAt` and keeps its time. */
export function replaceDueDate(dueAt: string | null, date: string): string {
  return createDueAt(date, dueAt && getDueTime(dueAt));
}

/** A task is overdue once its day has ended. */
export function isOverdue(dueAt: string, today: string): boolean {
  return getDueDate(dueAt) < today;
}

/** Returns text such as "Friday" or "Tomorrow, 09:00". */
export function formatDueAt(dueAt: string, today: string, formatter: DateFormatter): string {
  const time = getDueTime(dueAt);
  const dateText = formatter.formatRelativeDate(getDueDate(dueAt), today);
  return time ? `${dateText}, ${formatter.formatTime(time)}` : dateText;
}

export function formatOverdueDuration(dueAt: string, today: string): string {
  return `${formatCount(countDaysBetween(getDueDate(dueAt), today), 'day')} overdue`;
}
