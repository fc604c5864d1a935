import { getLocalMonth } from '@daykeep/domain/dates';
import {
  computeBudgetLimits,
  computeTransactionTotals,
  createCategoryIndex,
  foldByCategory,
  mergeTotals,
  resolveCategory,
  summarizeMonth,
  type Account,
  type Category,
  type CategoryIndex,
  type MonthSummary,
  type Transaction,
  type TransactionTotals,
} from '@daykeep/domain/finance';
import { sumCents } from '@daykeep/domain/money';
import { createSelector } from '@reduxjs/toolkit';
import {
  memoizeByIdentity,
  selectPartition,
  selectRecords,
  selectTable,
  type RecordsState,
} from '../records';
import {
  getMonthTotals,
  getSortedTransactions,
  listMonthPartitions,
  type MonthPartition,
} from './monthCaches';

type State = { records: RecordsState };

export interface AccountBalance {
  account: Account;
  balanceCents: number;
}

const getCategoryIndex = memoizeByIdentity(createCategoryIndex);

export function selectCategoryIndex(state: State): CategoryIndex {
  return getCategoryIndex(selectRecords(state, 'category'));
}

/** Follows merges and duplicate names. Undefined for no category or a deleted one. */
export function selectCategory(
  state: State,
  rawId: string | null | undefined,
): Category | undefined {
  return resolveCategory(selectCategoryIndex(state), rawId);
}

/** By name, archived ones included. */
export const selectAccounts = createSelector(
  [(state: State) => selectRecords(state, 'account')],
  (accounts) => [...accounts].sort((left, right) => left.name.localeCompare(right.name)),
);

export const selectOpenAccounts = createSelector([selectAccounts], (accounts) =>
  accounts.filter(({ archived }) => !archived),
);

export function selectMonthPartitions(state: State): readonly MonthPartition[] {
  return listMonthPartitions(selectTable(state, 'transaction'));
}

/** Newest first. */
export function selectMonthTransactions(state: State, month: string): readonly Transaction[] {
  return getSortedTransactions(selectPartition(state, 'transaction', month));
}

export function selectMonthTotals(state: State, month: string): TransactionTotals {
  return getMonthTotals(selectPartition(state, 'transaction', month));
}

const getMonthArgument = (_state: State, month: string): string => month;

const selectBudgetLimits = createSelector(
  [(state: State) => selectRecords(state, 'budget'), selectCategoryIndex, getMonthArgument],
  computeBudgetLimits,
);

export const selectMonthSummary: (state: State, month: string) => MonthSummary = createSelector(
  [getMonthArgument, selectMonthTotals, selectBudgetLimits, selectCategoryIndex],
  summarizeMonth,
);

// The selectors below read every month, so they are right only once all records are loaded.

const selectAllTotals = createSelector([selectMonthPartitions], (partitions) =>
  partitions.map(({ transactions }) => getMonthTotals(transactions)),
);

export const selectAccountBalances = createSelector(
  [selectAccounts, selectAllTotals],
  (accounts, allTotals): AccountBalance[] =>
    accounts.map((account) => ({
      account,
      balanceCents:
        account.openingBalanceCents +
        sumCents(allTotals, (totals) => totals.balanceChangeCentsByAccountId.get(account.id) ?? 0),
    })),
);

/** Undefined for a deleted account. */
export function selectAccountBalanceCents(state: State, accountId: string): number | undefined {
  return selectAccountBalances(state).find(({ account }) => account.id === accountId)?.balanceCents;
}

/** The balance at the end of `date`. Undefined for a deleted account. */
export function selectAccountBalanceOnDate(
  state: State,
  accountId: string,
  date: string,
): number | undefined {
  const balanceCents = selectAccountBalanceCents(state, accountId);
  if (balanceCents === undefined) return undefined;
  const laterTransactions = selectMonthPartitions(state)
    .filter(({ month }) => month >= getLocalMonth(date))
    .flatMap(({ transactions }) => transactions.filter((transaction) => transaction.date > date));
  const { balanceChangeCentsByAccountId } = computeTransactionTotals(laterTransactions);
  return balanceCents - (balanceChangeCentsByAccountId.get(accountId) ?? 0);
}

/** Archived accounts count; deleted ones do not. */
export function selectNetWorthCents(state: State): number {
  return sumCents(selectAccountBalances(state), ({ balanceCents }) => balanceCents);
}

export const selectCountsByAccountId = createSelector([selectAllTotals], (allTotals) =>
  mergeTotals(allTotals.map((totals) => totals.countByAccountId)),
);

/** Each part of a split counts once. */
export const selectCountsByCategoryId = createSelector(
  [selectAllTotals, selectCategoryIndex],
  (allTotals, index) =>
    foldByCategory(mergeTotals(allTotals.map((totals) => totals.countByCategoryId)), index),
);
