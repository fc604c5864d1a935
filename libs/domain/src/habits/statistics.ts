import { getLocalMonth, toLocalDate } from '../dates';
import { getCalendarMonth, listCalendarDays } from './calendarDays';
import { findFirstCheckDate, isDayChecked, type CheckHistory } from './checkHistory';
import type { Habit } from './records';
import { getDueWeekdayIndexes, type HabitSchedule } from './schedule';

export interface HabitCompletion {
  dueCount: number;
  checkedCount: number;
}

/** Counts consecutive checked due days. An unchecked `today` does not end the streak. */
export function getCurrentStreak(
  schedule: HabitSchedule,
  history: CheckHistory,
  today: string,
): number {
  const dueWeekdayIndexes = getDueWeekdayIndexes(schedule);
  if (dueWeekdayIndexes.length === 0) return 0;
  let streak = 0;
  let month = getLocalMonth(today);
  for (;;) {
    const { days, previousMonth } = getCalendarMonth(month);
    for (const day of [...days].reverse()) {
      if (day.date > today || !dueWeekdayIndexes.includes(day.weekdayIndex)) continue;
      if (isDayChecked(history, day)) streak++;
      else if (day.date !== today) return streak;
    }
    month = previousMonth;
  }
}

export function getBestStreak(
  schedule: HabitSchedule,
  history: CheckHistory,
  today: string,
): number {
  const dueWeekdayIndexes = getDueWeekdayIndexes(schedule);
  let streak = 0;
  let bestStreak = 0;
  for (const day of listCalendarDays(findFirstCheckDate(history) ?? today, today)) {
    if (!dueWeekdayIndexes.includes(day.weekdayIndex)) continue;
    streak = isDayChecked(history, day) ? streak + 1 : 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}

/** The day the habit was created, or the day of an earlier check. */
export function getHabitStartDate(habit: Pick<Habit, 'createdAt'>, history: CheckHistory): string {
  const creationDate = toLocalDate(habit.createdAt);
  const firstCheckDate = findFirstCheckDate(history) ?? creationDate;
  return firstCheckDate < creationDate ? firstCheckDate : creationDate;
}

/** Counts the due days from `startDate` to `endDate` inclusive, omitting those before the habit. */
export function getHabitCompletion(
  habit: HabitSchedule & Pick<Habit, 'createdAt'>,
  history: CheckHistory,
  startDate: string,
  endDate: string,
): HabitCompletion {
  const dueWeekdayIndexes = getDueWeekdayIndexes(habit);
  const habitStartDate = getHabitStartDate(habit, history);
  const dueDays = listCalendarDays(startDate, endDate).filter(
    ({ date, weekdayIndex }) => date >= habitStartDate && dueWeekdayIndexes.includes(weekdayIndex),
  );
  return {
    dueCount: dueDays.length,
    checkedCount: dueDays.filter((day) => isDayChecked(history, day)).length,
  };
}
