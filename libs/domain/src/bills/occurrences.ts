import { getMonthRange } from '../finance';
import { findNextRepeatDate, listRepeatDates } from '../recurrence';
import { compareText } from '../text';
import { fromEpochDay, toEpochDay } from '../timeZones';
import type { Bill } from './records';

// These bounds make the search for overdue occurrences independent of the bill's age.
const MAX_OVERDUE_DAY_COUNT = 366;
const MAX_PAST_OCCURRENCE_COUNT = 12;
const MAX_CONSECUTIVE_SETTLED_COUNT = 3;

/** An occurrence is settled when it is paid or skipped. */
export type OccurrenceStatus = 'open' | 'paid' | 'skipped';
export type StatusReader = (bill: Bill, date: string) => OccurrenceStatus;

export interface BillOccurrence {
  bill: Bill;
  date: string;
  status: OccurrenceStatus;
}

export function getBillOccurrenceKey(billId: string, date: string): string {
  return `${billId}/${date}`;
}

export function compareBillOccurrences(left: BillOccurrence, right: BillOccurrence): number {
  return compareText(left.date, right.date) || compareText(left.bill.title, right.bill.title);
}

/** Both bounds are inclusive. */
export function listBillDates(bill: Bill, firstDate: string, lastDate: string): string[] {
  return listRepeatDates(bill.repeatRule, bill.startDate, firstDate, lastDate);
}

export function listMonthBillOccurrences(
  bills: readonly Bill[],
  month: string,
  getStatus: StatusReader,
): BillOccurrence[] {
  const { startDate, endDate } = getMonthRange(month);
  return bills
    .flatMap((bill) =>
      listBillDates(bill, startDate, endDate).map((date) => ({
        bill,
        date,
        status: getStatus(bill, date),
      })),
    )
    .sort(compareBillOccurrences);
}

/** The overdue dates, oldest first, then the first open date from `today` on, if there is one. */
export function listOpenDates(bill: Bill, today: string, getStatus: StatusReader): string[] {
  const todayEpochDay = toEpochDay(today);
  const yesterday = fromEpochDay(todayEpochDay - 1);
  const firstDate = fromEpochDay(todayEpochDay - MAX_OVERDUE_DAY_COUNT);
  const pastDates = listBillDates(bill, firstDate, yesterday).slice(-MAX_PAST_OCCURRENCE_COUNT);
  const openDates: string[] = [];
  let settledCount = 0;
  for (const date of pastDates.reverse()) {
    if (getStatus(bill, date) === 'open') {
      openDates.unshift(date);
      settledCount = 0;
    } else if (++settledCount === MAX_CONSECUTIVE_SETTLED_COUNT) break;
  }

  let nextDate = findNextRepeatDate(bill.repeatRule, bill.startDate, yesterday);
  while (nextDate && getStatus(bill, nextDate) !== 'open') {
    nextDate = findNextRepeatDate(bill.repeatRule, bill.startDate, nextDate);
  }
  return nextDate ? [...openDates, nextDate] : openDates;
}
