import { addLocalMonths } from '../dates';
import type { Account, TransactionTotals } from '../finance';
import { sumCents } from '../money';

const TREND_MONTH_COUNT = 12;

export interface MonthTrend {
  month: string;
  incomeCents: number;
  spendingCents: number;
  /** At the end of the month. */
  netWorthCents: number;
}

/** The 12 months that end with `lastMonth`, oldest first. Net worth covers only `accounts`. */
export function computeMonthlyTrend(
  totalsByMonth: ReadonlyMap<string, TransactionTotals>,
  accounts: readonly Account[],
  lastMonth: string,
): MonthTrend[] {
  const getChangeCents = (totals: TransactionTotals | undefined): number =>
    sumCents(accounts, ({ id }) => totals?.balanceChangeCentsByAccountId.get(id) ?? 0);
  const firstMonth = addLocalMonths(lastMonth, 1 - TREND_MONTH_COUNT);
  let netWorthCents = sumCents(accounts, ({ openingBalanceCents }) => openingBalanceCents);
  totalsByMonth.forEach((totals, month) => {
    if (month < firstMonth) netWorthCents += getChangeCents(totals);
  });

  return Array.from({ length: TREND_MONTH_COUNT }, (_, monthIndex) => {
    const month = addLocalMonths(firstMonth, monthIndex);
    const totals = totalsByMonth.get(month);
    netWorthCents += getChangeCents(totals);
    const { incomeCents = 0, spendingCents = 0 } = totals ?? {};
    return { month, incomeCents, spendingCents, netWorthCents };
  });
}
