import type { RecordRepository } from '@daykeep/core/records';
import { forEachInSlices } from '@daykeep/core/scheduling';
import type { RecordType } from '@daykeep/domain/records';
import type {
  Reminder,
  ReminderSourceType,
  ReminderTarget,
  ReminderWindow,
} from '@daykeep/domain/reminders';
import { memoizeByRange } from '../calendar/memoizeByRange';
import type { EnvironmentState } from '../environment';
import type { RecordsState } from '../records';

export type RemindersState = { records: RecordsState; environment: EnvironmentState };

/** Derives reminders from one record type. */
export interface ReminderSource {
  type: ReminderSourceType;
  /** A change to a record of these types can change the reminders. */
  recordTypes: readonly RecordType[];
  /** The reminders of pending occurrences that fire in `reminderWindow`, in any order. */
  listReminders(state: RemindersState, reminderWindow: ReminderWindow): Promise<Reminder[]>;
  /** False once the occurrence is done, moved or deleted. */
  isPending(state: RemindersState, target: ReminderTarget): boolean;
  /** Gives the system notification a Done action. `now` is epoch milliseconds. */
  complete?(records: RecordRepository, target: ReminderTarget, now: number): void;
}

/** A `flatMap` that lets the event loop run during a long list. */
export async function collectReminders<Item>(
  items: readonly Item[],
  createReminders: (item: Item) => Reminder[],
): Promise<Reminder[]> {
  const reminders: Reminder[] = [];
  await forEachInSlices(items, (item) => reminders.push(...createReminders(item)));
  return reminders;
}

type ReminderLister<Input> = (input: Input, reminderWindow: ReminderWindow) => Promise<Reminder[]>;

/** Caches by the identity of the input, so an edit lists only the records that it replaced. */
export function memoizeByWindow<Input extends object>(
  listReminders: ReminderLister<Input>,
): ReminderLister<Input> {
  const listCachedReminders = memoizeByRange<
    Input,
    Promise<Reminder[]>,
    ReminderWindow & { key: string }
  >(listReminders);
  return (input, { startMs, endMs, timeZone }) =>
    listCachedReminders(input, {
      startMs,
      endMs,
      timeZone,
      key: `${startMs} ${endMs} ${timeZone}`,
    });
}
