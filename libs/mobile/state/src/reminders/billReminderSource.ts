import { listBillDates, type Bill } from '@daykeep/domain/bills';
import { MINUTES_PER_UNIT } from '@daykeep/domain/calendar';
import { toLocalDate } from '@daykeep/domain/dates';
import { createOffsetReminders, getCandidateDates } from '@daykeep/domain/reminders';
import { listSettledDates, payBillOccurrence } from '../bills';
import { selectFormatter } from '../environment';
import { selectRecords } from '../records';
import { collectReminders, type ReminderSource, type RemindersState } from './ReminderSource';

function listUnsettledDates(
  state: RemindersState,
  bill: Bill,
  firstDate: string,
  lastDate: string,
): string[] {
  const dates = listBillDates(bill, firstDate, lastDate);
  const settledDates = new Set(dates.length > 0 ? listSettledDates(state, bill.id) : []);
  return dates.filter((date) => !settledDates.has(date));
}

export const billReminderSource: ReminderSource = {
  type: 'bill',
  recordTypes: ['bill', 'billSkip', 'transaction', 'profile'],

  listReminders: (state, reminderWindow) =>
    collectReminders(selectRecords(state, 'bill'), (bill) => {
      if (bill.reminderDaysBefore === null) return [];
      const offsetMin = bill.reminderDaysBefore * MINUTES_PER_UNIT.day;
      const { firstDate, lastDate } = getCandidateDates(reminderWindow, offsetMin);
      const showsPlusSign = bill.type === 'income';
      const detail = selectFormatter(state).formatMoney(bill.amountCents, { showsPlusSign });
      return listUnsettledDates(state, bill, firstDate, lastDate).flatMap((date) =>
        createOffsetReminders(
          {
            sourceType: 'bill',
            sourceId: bill.id,
            occurrenceKey: date,
            title: bill.title,
            date,
            time: null,
            detail,
            isRepeating: true,
          },
          [offsetMin],
          reminderWindow,
        ),
      );
    }),

  isPending(state, { sourceId, occurrenceKey: date }) {
    const bill = selectRecords(state, 'bill').find(({ id }) => id === sourceId);
    return bill !== undefined && listUnsettledDates(state, bill, date, date).length > 0;
  },

  complete(records, { sourceId, occurrenceKey: date }, now) {
    const bill = records.get('bill', sourceId);
    // A delivered notification can outlive the schedule that it came from.
    if (!bill || listBillDates(bill, date, date).length === 0) return;
    payBillOccurrence(records, bill, date, toLocalDate(now));
  },
};
