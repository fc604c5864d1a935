import { addLocalDays, getLocalMonth } from '@daykeep/domain/dates';
import type { HabitCompletion } from '@daykeep/domain/habits';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '../app';
import { selectToday } from '../environment';
import { selectMonthSummary } from '../finance';
import { selectHabitCompletion } from '../habits';
import { selectTasksDoneBetween } from '../tasks';

/** Oldest first, ending today. */
export const selectLastSevenDates = createSelector([selectToday], (today) =>
  Array.from({ length: 7 }, (_, index) => addLocalDays(today, index - 6)),
);

/** One count for each of `selectLastSevenDates`. Compare results with `shallowEqual`. */
export function selectDailyDoneTaskCounts(state: AppState): number[] {
  return selectLastSevenDates(state).map(
    (date) => selectTasksDoneBetween(state, date, date).length,
  );
}

/** One count for each of `selectLastSevenDates`. Compare results with `shallowEqual`. */
export function selectDailyHabitCheckCounts(state: AppState): number[] {
  return selectLastSevenDates(state).map(
    (date) => selectHabitCompletion(state, date, date).checkedCount,
  );
}

export function selectSpendingTodayCents(state: AppState): number {
  const today = selectToday(state);
  const { spendingCentsByDay } = selectMonthSummary(state, getLocalMonth(today));
  return spendingCentsByDay[Number(today.slice(8)) - 1] ?? 0;
}

/** The first days of six 7-day periods, the last of which ends today. */
export const selectWeekStartDates = createSelector([selectToday], (today) =>
  Array.from({ length: 6 }, (_, index) => addLocalDays(today, index * 7 - 41)),
);

/** One whole percentage for each of `selectWeekStartDates`. Compare results with `shallowEqual`. */
export function selectWeeklyHabitPercentages(state: AppState): number[] {
  return selectWeekStartDates(state).map((date) =>
    getPercentage(selectHabitCompletion(state, date, addLocalDays(date, 6))),
  );
}

function getPercentage({ dueCount, checkedCount }: HabitCompletion): number {
  return dueCount > 0 ? Math.round((100 * checkedCount) / dueCount) : 0;
}
