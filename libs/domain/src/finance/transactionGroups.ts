import type { Split, Transaction } from './records';
import { listCategoryParts } from './transactionRules';

export interface CashFlow {
  incomeCents: number;
  spendingCents: number;
}

export interface DayGroup {
  date: string;
  transactions: Transaction[];
}

/** Sums the parts that `matchesPart` accepts, so a split counts only with its matching share. */
export function sumCashFlow(
  transactions: readonly Transaction[],
  matchesPart: (part: Split) => boolean = () => true,
): CashFlow {
  const cashFlow = { incomeCents: 0, spendingCents: 0 };
  for (const transaction of transactions) {
    for (const part of listCategoryParts(transaction)) {
      if (!matchesPart(part)) continue;
      if (transaction.type === 'income') cashFlow.incomeCents += part.amountCents;
      else if (transaction.type === 'refund') cashFlow.spendingCents -= part.amountCents;
      else cashFlow.spendingCents += part.amountCents;
    }
  }
  return cashFlow;
}

/** `transactions` must be sorted by date. */
export function groupByDay(transactions: readonly Transaction[]): DayGroup[] {
  const groups: DayGroup[] = [];
  let group: DayGroup | undefined;
  for (const transaction of transactions) {
    if (group?.date !== transaction.date) {
      group = { date: transaction.date, transactions: [] };
      groups.push(group);
    }
    group.transactions.push(transaction);
  }
  return groups;
}
