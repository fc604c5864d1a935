import { sumCents } from '../money';
import type { Split, Transaction } from './records';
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

interface AccountSums {
  count: number;
  balanceChangeCents: number;
}

interface CategorySums {
  count: number;
  /** Undefined until the category has such a transaction, which differs from a sum of 0. */
  incomeCents: number | undefined;
  spendingCentsByDay: number[] | undefined;
}

/** Runs on every save, so it makes one map lookup per account and per part of a transaction. */
export function computeTransactionTotals(transactions: readonly Transaction[]): TransactionTotals {
  const accounts = new Map<string, AccountSums>();
  const categories = new Map<string | null, CategorySums>();

  function addToAccount(accountId: string, changeCents: number): void {
    let sums = accounts.get(accountId);
    if (!sums) {
      sums = { count: 0, balanceChangeCents: 0 };
      accounts.set(accountId, sums);
    }
    sums.count++;
    sums.balanceChangeCents += changeCents;
  }

  function addToCategory({ type, date }: Transaction, { categoryId, amountCents }: Split): void {
    let sums = categories.get(categoryId);
    if (!sums) {
      sums = { count: 0, incomeCents: undefined, spendingCentsByDay: undefined };
      categories.set(categoryId, sums);
    }
    sums.count++;
    if (type === 'income') {
      sums.incomeCents = (sums.incomeCents ?? 0) + amountCents;
      return;
    }
    const centsByDay = (sums.spendingCentsByDay ??= new Array<number>(31).fill(0));
    const dayIndex = Number(date.slice(8)) - 1;
    centsByDay[dayIndex] =
      (centsByDay[dayIndex] ?? 0) + (type === 'refund' ? -amountCents : amountCents);
  }

  for (const transaction of transactions) {
    addToAccount(transaction.accountId, getSignedAmountCents(transaction));
    if (transaction.type === 'transfer' && transaction.destinationAccountId) {
      addToAccount(transaction.destinationAccountId, transaction.amountCents);
    }
    for (const part of listCategoryParts(transaction)) addToCategory(transaction, part);
  }

  const dailySpendingCentsByCategoryId = mapValues(categories, (sums) => sums.spendingCentsByDay);
  const spendingCentsByCategoryId = mapValues(dailySpendingCentsByCategoryId, sumValues);
  const incomeCentsByCategoryId = mapValues(categories, (sums) => sums.incomeCents);
  return {
    incomeCents: sumValues([...incomeCentsByCategoryId.values()]),
    spendingCents: sumValues([...spendingCentsByCategoryId.values()]),
    dailySpendingCentsByCategoryId,
    spendingCentsByCategoryId,
    incomeCentsByCategoryId,
    countByCategoryId: mapValues(categories, (sums) => sums.count),
    balanceChangeCentsByAccountId: mapValues(accounts, (sums) => sums.balanceChangeCents),
    countByAccountId: mapValues(accounts, (sums) => sums.count),
  };
}

function sumValues(values: readonly number[]): number {
  return sumCents(values, (cents) => cents);
}

/** Leaves out the keys for which `getValue` returns undefined. */
function mapValues<Key, Input, Output>(
  map: ReadonlyMap<Key, Input>,
  getValue: (input: Input) => Output | undefined,
): Map<Key, Output> {
  const values = new Map<Key, Output>();
  map.forEach((input, key) => {
    const value = getValue(input);
    if (value !== undefined) values.set(key, value);
  });
  return values;
}
