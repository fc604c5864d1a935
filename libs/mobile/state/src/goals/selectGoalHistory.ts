import { addLocalDays, getLocalMonth, parseLocalDate } from '@daykeep/domain/dates';
import { getSignedAmountCents, type Transaction } from '@daykeep/domain/finance';
import {
  listHistoryDates,
  sumGoalEntries,
  type Goal,
  type GoalHistoryPoint,
} from '@daykeep/domain/goals';
import { sumCents } from '@daykeep/domain/money';
import type { Task } from '@daykeep/domain/tasks';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../environment';
import { getMonthTotals, selectMonthPartitions, type MonthPartition } from '../finance';
import { selectProjectTasks } from '../tasks';
import { selectGoalEntries, selectGoalProgress, type GoalsState } from './selectors';

function getBalanceChangeCents(transaction: Transaction, accountId: string): number {
  if (transaction.accountId === accountId) return getSignedAmountCents(transaction);
  const isTransferIn =
    transaction.type === 'transfer' && transaction.destinationAccountId === accountId;
  return isTransferIn ? transaction.amountCents : 0;
}

/** Scans only the month of `date`. Later months come from their cached totals. */
function sumChangesAfter(
  partitions: readonly MonthPartition[],
  accountId: string,
  date: string,
): number {
  const dateMonth = getLocalMonth(date);
  return sumCents(partitions, ({ month, transactions }) => {
    if (month < dateMonth) return 0;
    if (month > dateMonth) {
      return getMonthTotals(transactions).balanceChangeCentsByAccountId.get(accountId) ?? 0;
    }
    return sumCents(transactions, (transaction) =>
      transaction.date > date ? getBalanceChangeCents(transaction, accountId) : 0,
    );
  });
}

function countTasksDoneBy(tasks: readonly Task[], date: string): number {
  const endTime = parseLocalDate(addLocalDays(date, 1)).toISOString();
  return tasks.filter(({ status, doneAt }) => status === 'done' && (doneAt ?? '') < endTime).length;
}

/** The goal's value at the end of up to 13 evenly spaced days, oldest first, ending today. */
export const selectGoalHistory: (state: GoalsState, goal: Goal) => GoalHistoryPoint[] =
  createSelector(
    [
      selectGoalProgress,
      selectGoalEntries,
      (state: GoalsState, { source }: Goal) =>
        source?.type === 'account' ? selectMonthPartitions(state) : null,
      (state: GoalsState, { source }: Goal) =>
        source?.type === 'project' ? selectProjectTasks(state, source.id) : null,
      selectToday,
    ],
    ({ goal, value, startDate, isSourceMissing }, entries, partitions, tasks, today) => {
      function getValueOn(date: string): number {
        if (isSourceMissing) return 0;
        if (tasks) return countTasksDoneBy(tasks, date);
        if (partitions && goal.source) {
          const changeCents = sumChangesAfter(partitions, goal.source.id, date);
          return (Math.round(value * 100) - changeCents) / 100;
        }
        const earlierEntries = entries.filter((entry) => entry.date <= date);
        return sumGoalEntries(goal.current, earlierEntries);
      }
      return listHistoryDates(startDate, today).map((date) => ({ date, value: getValueOn(date) }));
    },
  );
