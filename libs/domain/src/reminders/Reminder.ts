export type ReminderSourceType = 'event' | 'task' | 'habit' | 'bill';

/** Names one occurrence of a record. */
export interface ReminderTarget {
  sourceType: ReminderSourceType;
  sourceId: string;
  /** An event occurrence's start, a task's `dueAt`, or a local date. Contains no slash. */
  occurrenceKey: string;
}

/** Derived on each device from its source record, and never stored. */
export interface Reminder extends ReminderTarget {
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  /** When the occurrence starts or is due, on the phone's wall clock. */
  date: string;
  time: string | null;
  /** A location or an amount, shown after the date. */
  detail?: string | null;
  /** All reminders of a repeating record share one notification record. */
  isRepeating: boolean;
}
