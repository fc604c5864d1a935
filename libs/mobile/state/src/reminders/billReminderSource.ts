import { listBillDates, type Bill } from '@daykeep/domain/bills';
import { MINUTES_PER_UNIT } from '@daykeep/domain/calendar';
import { toLocalDate } from '@daykeep/domain/dates';
import {
  createOffsetReminders,
  getCandidateDates,
  type ReminderTarget,
} from '@daykeep/domain/reminders';
import { listSettledDates, payBillOccurrence } from '../bills';
import { selectFormatter, type Formatter } from '../environment';
import { memoizeByIdentity, selectRecords } from '../records';
import {
  collectReminders,
  memoizeByWindow,
  type ReminderSource,
  type RemindersState,
} from './ReminderSource';

function isSettled(state: RemindersState, { sourceId, occurrenceKey }: ReminderTarget): boolean {
  return listSettledDates(state, sourceId).includes(occurrenceKey);
}

/** Includes settled occurrences, so that a change to a transaction leaves the cache valid. */
const getReminderLister = memoizeByIdentity(({ formatMoney }: Formatter) =>
  memoizeByWindow((bills: readonly Bill[], reminderWindow) =>
    collectReminders(bills, (bill) => {
      if (bill.reminderDaysBefore === null) return [];
      const offsetMin = bill.reminderDaysBefore * MINUTES_PER_UNIT.day;
      const { firstDate, lastDate } = getCandidateDates(reminderWindow, offsetMin);
      return listBillDates(bill, firstDate, lastDate).flatMap((date) =>
        createOffsetReminders(
          {
            sourceType: 'bill',
            sourceId: bill.id,
            occurrenceKey: date,
            title: bill.title,
            date,
            time: null,
            detail: formatMoney(bill.amountCents, { showsPlusSign: bill.type === 'income' }),
            isRepeating: true,
          },
          [offsetMin],
          reminderWindow,
        ),
      );
    }),
  ),
);

export const billReminderSource: ReminderSource = {
  type: 'bill',
  recordTypes: ['bill', 'billSkip', 'transaction', 'profile'],

  async listReminders(state, reminderWindow) {
    const listBillReminders = getReminderLister(selectFormatter(state));
    const reminders = await listBillReminders(selectRecords(state, 'bill'), reminderWindow);
    return collectReminders(reminders, (reminder) =>
      isSettled(state, reminder) ? [] : [reminder],
    );
  },

  isPending(state, target) {
    const { sourceId, occurrenceKey: date } = target;
    const bill = selectRecords(state, 'bill').find(({ id }) => id === sourceId);
    return (
      bill !== undefined && listBillDates(bill, date, date).length > 0 && !isSettled(state, target)
    );
  },

  complete(records, { sourceId, occurrenceKey: date }, now) {
    const bill = records.get('bill', sourceId);
    // A delivered notification can outlive the schedule that it came from.
    if (!bill || listBillDates(bill, date, date).length === 0) return;
    payBillOccurrence(records, bill, date, toLocalDate(now));
  },
};
