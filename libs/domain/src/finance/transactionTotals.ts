import { resolveCategoryId, type CategoryIndex } from './categoryIndex';
import type { Transaction } from './records';
import { getSignedAmountCents, listCategoryParts } from './transactionRules';

/** The null key is "no category". */
export type ValuesByCategoryId = ReadonlyMap<string | null, number>;

/** One month's sums, keyed by raw ids so that no edit to a category or account invalidates them. */
export interface TransactionTotals {
  incomeCents: number;
  /** Expenses less refunds. */
  spendingCents: number;
  /** Index 0 is the first of the month. */
  dailySpendingCentsByCategoryId: ReadonlyMap<string | null, readonly number[]>;
  spendingCentsByCategoryId: ValuesByCategoryId;
  incomeCentsByCategoryId: ValuesByCategoryId;
  countByCategoryId: ValuesByCategoryId;
  balanceChangeCentsByAccountId: ReadonlyMap<string, number>;
  countByAccountId: ReadonlyMap<string, number>;
}

export function addToTotal<Key>(totals: Map<Key, number>, key: Key, value: number): void {
  totals.set(key, (totals.get(key) ?? 0) + value);
}

export function computeTransactionTotals(transactions: readonly Transaction[]): TransactionTotals {
  const totals = {
    incomeCents: 0,
    spendingCents: 0,
    dailySpendingCentsByCategoryId: new Map<string | null, number[]>(),
    spendingCentsByCategoryId: new Map<string | null, number>(),
    incomeCentsByCategoryId: new Map<string | null, number>(),
    countByCategoryId: new Map<string | null, number>(),
    balanceChangeCentsByAccountId: new Map<string, number>(),
    countByAccountId: new Map<string, number>(),
  };

  function addToAccount(accountId: string, changeCents: number): void {
    addToTotal(totals.balanceChangeCentsByAccountId, accountId, changeCents);
    addToTotal(totals.countByAccountId, accountId, 1);
  }

  function addToDay(categoryId: string | null, dayIndex: number, spentCents: number): void {
    const centsByDay =
      totals.dailySpendingCentsByCategoryId.get(categoryId) ?? new Array<number>(31).fill(0);
    centsByDay[dayIndex] = (centsByDay[dayIndex] ?? 0) + spentCents;
    totals.dailySpendingCentsByCategoryId.set(categoryId, centsByDay);
  }

  for (const transaction of transactions) {
    const { type, destinationAccountId } = transaction;
    addToAccount(transaction.accountId, getSignedAmountCents(transaction));
    if (type === 'transfer' && destinationAccountId) {
      addToAccount(destinationAccountId, transaction.amountCents);
    }
    for (const { categoryId, amountCents } of listCategoryParts(transaction)) {
      addToTotal(totals.countByCategoryId, categoryId, 1);
      if (type === 'income') {
        totals.incomeCents += amountCents;
        addToTotal(totals.incomeCentsByCategoryId, categoryId, amountCents);
      } else {
        const spentCents = type === 'refund' ? -amountCents : amountCents;
        totals.spendingCents += spentCents;
        addToDay(categoryId, Number(transaction.date.slice(8)) - 1, spentCents);
        addToTotal(totals.spendingCentsByCategoryId, categoryId, spentCents);
      }
    }
  }
  return totals;
}

/** Re-keys values from raw category ids to the ids of visible categories. */
export function foldByCategory(
  valuesByRawId: ValuesByCategoryId,
  index: CategoryIndex,
): ValuesByCategoryId {
  const values = new Map<string | null, number>();
  valuesByRawId.forEach((value, rawId) =>
    addToTotal(values, resolveCategoryId(index, rawId), value),
  );
  return values;
}

export function mergeTotals<Key>(maps: readonly ReadonlyMap<Key, number>[]): Map<Key, number> {
  const merged = new Map<Key, number>();
  for (const map of maps) map.forEach((value, key) => addToTotal(merged, key, value));
  return merged;
}
