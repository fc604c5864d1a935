import { addLocalDays, getLocalMonth, getWeekdayIndex } from '@daykeep/domain/dates';
import {
  getDayBit,
  getHabitCompletion,
  isHabitDueOn,
  listCalendarDays,
  type CheckHistory,
  type Habit,
  type HabitCompletion,
} from '@daykeep/domain/habits';
import { compareText } from '@daykeep/domain/text';
import { createSelector } from '@reduxjs/toolkit';
import { selectLocale, selectToday } from '../environment';
import { selectPartition, selectRecords, selectTable, type RecordsState } from '../records';
import { getCheckHistory, getMonthMasks } from './checkHistories';

type State = { records: RecordsState };

export const TICK_GRID_WEEK_COUNT = 23;

const selectSortedHabits = createSelector(
  [(state: State) => selectRecords(state, 'habit')],
  (habits) =>
    [...habits].sort(
      (left, right) =>
        compareText(left.createdAt, right.createdAt) || compareText(left.title, right.title),
    ),
);

/** In order of creation. */
export const selectActiveHabits = createSelector([selectSortedHabits], (habits) =>
  habits.filter(({ archived }) => !archived),
);

export const selectArchivedHabits = createSelector([selectSortedHabits], (habits) =>
  habits.filter(({ archived }) => archived),
);

export function selectCheckHistory(state: State, habitId: string): CheckHistory {
  return getCheckHistory(selectTable(state, 'habitCheck'), habitId);
}

export function selectIsHabitChecked(state: State, habitId: string, date: string): boolean {
  const masks = getMonthMasks(selectPartition(state, 'habitCheck', getLocalMonth(date)));
  return ((masks.get(habitId) ?? 0) & getDayBit(date)) !== 0;
}

/** The active habits whose schedule includes `date`. */
export const selectHabitsDueOn = createSelector(
  [selectActiveHabits, (_state: State, date: string) => date],
  (habits, date): readonly Habit[] => habits.filter((habit) => isHabitDueOn(habit, date)),
);

/** The checked ones among `selectHabitsDueOn`. A new array on each call. */
export function selectHabitsCheckedOn(state: State, date: string): Habit[] {
  return selectHabitsDueOn(state, date).filter(({ id }) => selectIsHabitChecked(state, id, date));
}

/** Sums every active habit from `startDate` to `endDate` inclusive. A new object on each call. */
export function selectHabitCompletion(
  state: State,
  startDate: string,
  endDate: string,
): HabitCompletion {
  const total = { dueCount: 0, checkedCount: 0 };
  for (const habit of selectActiveHabits(state)) {
    const history = selectCheckHistory(state, habit.id);
    const { dueCount, checkedCount } = getHabitCompletion(habit, history, startDate, endDate);
    total.dueCount += dueCount;
    total.checkedCount += checkedCount;
  }
  return total;
}

/** Starts on the locale's first day of a week and ends today. */
export const selectTickGridDays = createSelector([selectToday, selectLocale], (today, locale) => {
  const dayIndexInWeek = (getWeekdayIndex(today) - locale.firstDayOfWeek + 7) % 7;
  const startDate = addLocalDays(today, -dayIndexInWeek - (TICK_GRID_WEEK_COUNT - 1) * 7);
  return listCalendarDays(startDate, today);
});
