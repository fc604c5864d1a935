import type { BillOccurrence } from '@daykeep/domain/bills';
import { countDaysBetween } from '@daykeep/domain/dates';
import type { DateFormatter } from '@daykeep/domain/formatting';
import { formatCount } from '@daykeep/domain/text';

export const BILL_LABELS = {
  expense: { noun: 'Bill', pay: 'Pay', paid: 'Paid', record: 'Record payment' },
  income: { noun: 'Income', pay: 'Record', paid: 'Received', record: 'Record income' },
};

/** Returns text such as "Due tomorrow", "3 days overdue" or "Paid · Jan 5". */
export function describeOccurrence(
  { bill, date, status }: BillOccurrence,
  today: string,
  formatter: DateFormatter,
): string {
  if (status !== 'open') {
    const statusText = status === 'paid' ? BILL_LABELS[bill.type].paid : 'Skipped';
    return `${statusText} · ${formatter.formatDate(date, 'dayMonth')}`;
  }
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} overdue`;
  const dateText = formatter.formatRelativeDate(date, today);
  return `Due ${dayCount <= 1 ? dateText.toLowerCase() : dateText}`;
}
