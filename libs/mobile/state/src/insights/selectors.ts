import { getLocalMonth } from '@daykeep/domain/dates';
import { computeMonthlyTrend } from '@daykeep/domain/insights';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../environment';
import { getMonthTotals, selectAccounts, selectMonthPartitions } from '../finance';

/** Reads every month's totals, so it is right only once all records are loaded. */
export const selectMonthlyTrend = createSelector(
  [selectMonthPartitions, selectAccounts, selectToday],
  (partitions, accounts, today) =>
    computeMonthlyTrend(
      new Map(partitions.map(({ month, transactions }) => [month, getMonthTotals(transactions)])),
      accounts,
      getLocalMonth(today),
    ),
);
