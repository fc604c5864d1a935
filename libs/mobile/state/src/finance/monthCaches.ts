import {
  compareNewestFirst,
  computeTransactionTotals,
  createNoteIndex,
  type Transaction,
} from '@daykeep/domain/finance';
import { createIncrementalSort, memoizeByIdentity, type RecordTable } from '../records';

// Everything derived from transactions is cached per month, so a save recomputes one month.

export const getMonthTotals = memoizeByIdentity(computeTransactionTotals);

/** Consecutive saves in one month each move one transaction. */
export const getSortedTransactions = memoizeByIdentity(createIncrementalSort(compareNewestFirst));

export const getNoteIndex = memoizeByIdentity((partition: readonly Transaction[]) =>
  createNoteIndex(getSortedTransactions(partition)),
);

export interface MonthPartition {
  month: string;
  transactions: readonly Transaction[];
}

/** The months that have transactions, newest first. */
export const listMonthPartitions = memoizeByIdentity(
  (table: RecordTable<'transaction'>): readonly MonthPartition[] =>
    Object.keys(table)
      .sort()
      .reverse()
      .map((month) => ({ month, transactions: table[month] ?? [] }))
      .filter(({ transactions }) => transactions.length > 0),
);
