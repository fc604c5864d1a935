import { getWeekdayIndex } from '../dates';
import type { Habit } from './records';

export type HabitSchedule = Pick<Habit, 'frequency' | 'chosenDays'>;

const WEEKDAY_INDEXES_BY_FREQUENCY = { daily: [0, 1, 2, 3, 4, 5, 6], weekdays: [1, 2, 3, 4, 5] };

/** 0 is Sunday. */
export function getDueWeekdayIndexes({ frequency, chosenDays }: HabitSchedule): readonly number[] {
  return frequency === 'chosenDays' ? chosenDays : WEEKDAY_INDEXES_BY_FREQUENCY[frequency];
}

export function isHabitDueOn(schedule: HabitSchedule, date: string): boolean {
  return getDueWeekdayIndexes(schedule).includes(getWeekdayIndex(date));
}
