import { addLocalMonths, getLocalMonth } from '../dates';
import { getMonthRange } from '../finance';
import { sumCents } from '../money';
import { toEpochDay } from '../timeZones';
import {
  compareBillOccurrences,
  listBillDates,
  listOpenDates,
  type BillOccurrence,
  type StatusReader,
} from './occurrences';
import type { Bill } from './records';

/** Includes today. */
export const DUE_SOON_DAY_COUNT = 7;
const AVERAGED_MONTH_COUNT = 12;

/** True for an overdue `date` too. */
export function isDueSoon(date: string, today: string): boolean {
  return toEpochDay(date) - toEpochDay(today) < DUE_SOON_DAY_COUNT;
}

/** Every overdue occurrence and each bill's next one, earliest first. */
export function listOpenBillOccurrences(
  bills: readonly Bill[],
  today: string,
  getStatus: StatusReader,
): BillOccurrence[] {
  return bills
    .flatMap((bill) =>
      listOpenDates(bill, today, getStatus).map((date) => ({
        bill,
        date,
        status: 'open' as const,
      })),
    )
    .sort(compareBillOccurrences);
}

/** Averages the 12 months after the current one, which spreads a yearly bill evenly. */
export function getMonthlyAverageCents(
  bills: readonly Bill[],
  type: Bill['type'],
  today: string,
): number {
  const month = getLocalMonth(today);
  const { startDate } = getMonthRange(addLocalMonths(month, 1));
  const { endDate } = getMonthRange(addLocalMonths(month, AVERAGED_MONTH_COUNT));
  const totalCents = sumCents(
    bills.filter((bill) => bill.type === type),
    (bill) => bill.amountCents * listBillDates(bill, startDate, endDate).length,
  );
  return Math.round(totalCents / AVERAGED_MONTH_COUNT);
}

export function sumOpenExpenseCents(occurrences: readonly BillOccurrence[]): number {
  return sumCents(occurrences, ({ bill, status }) =>
    bill.type === 'expense' && status === 'open' ? bill.amountCents : 0,
  );
}
