import {
  createMonthSearch,
  isMonthInRange,
  type SearchContext,
  type Transaction,
  type TransactionFilter,
} from '@daykeep/domain/finance';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '../app';
import { selectFormatter } from '../environment';
import { getNoteIndex } from './monthCaches';
import { selectAccounts, selectCategoryIndex, selectMonthPartitions } from './selectors';

export const selectSearchContext = createSelector(
  [selectCategoryIndex, selectAccounts, selectFormatter],
  (categoryIndex, accounts, { decimalSeparator }): SearchContext => ({
    categoryIndex,
    accounts,
    decimalSeparator,
  }),
);

/** Returns the newest `limit` matches of `filter`, as a new array on every call. */
export function findTransactions(
  state: AppState,
  filter: TransactionFilter,
  limit = Infinity,
): Transaction[] {
  const searchMonth = createMonthSearch(filter, selectSearchContext(state));
  const matchesByMonth: Transaction[][] = [];
  let matchCount = 0;
  for (const { month, transactions } of selectMonthPartitions(state)) {
    if (matchCount >= limit) break;
    if (!isMonthInRange(month, filter)) continue;
    const matches = searchMonth(getNoteIndex(transactions));
    matchesByMonth.push(matches);
    matchCount += matches.length;
  }
  return matchesByMonth.flat().slice(0, limit);
}
