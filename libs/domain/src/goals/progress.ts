import { addLocalDays, countDaysBetween } from '../dates';
import type { GoalPace } from './pace';
import type { Goal, GoalEntry } from './records';

const MAX_HISTORY_INTERVAL_COUNT = 12;
const MIN_HISTORY_DAY_COUNT = 6;

export interface GoalProgress {
  goal: Goal;
  /** In the goal's unit, in whole currency units for an account, and in tasks for a project. */
  value: number;
  target: number;
  /** From 0 to 1. */
  fraction: number;
  /** A whole number, which is 100 only when the target is reached. */
  percentage: number;
  /** The day the goal was created, or the day of an earlier entry. */
  startDate: string;
  /** The account or project that the goal follows was deleted. */
  isSourceMissing: boolean;
  pace: GoalPace;
}

export interface GoalHistoryPoint {
  date: string;
  value: number;
}

/** Adds hundredths, so that 0.1 and 0.2 reach a target of 0.3. */
export function sumGoalEntries(
  startValue: number,
  entries: readonly Pick<GoalEntry, 'amount'>[],
): number {
  const toHundredths = (value: number): number => Math.round(value * 100);
  const sum = entries.reduce((total, { amount }) => total + toHundredths(amount), 0);
  return (toHundredths(startValue) + sum) / 100;
}

export function getGoalFraction(value: number, target: number): number {
  return target > 0 ? Math.max(0, Math.min(value / target, 1)) : 0;
}

export function getGoalPercentage(fraction: number): number {
  return fraction === 1 ? 100 : Math.min(Math.round(fraction * 100), 99);
}

/** Returns evenly spaced dates, from a day before `startDate` or earlier, that end on `today`. */
export function listHistoryDates(startDate: string, today: string): string[] {
  const dayCount = Math.max(countDaysBetween(startDate, today) + 1, MIN_HISTORY_DAY_COUNT);
  const intervalDayCount = Math.ceil(dayCount / MAX_HISTORY_INTERVAL_COUNT);
  const intervalCount = Math.ceil(dayCount / intervalDayCount);
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    addLocalDays(today, (index - intervalCount) * intervalDayCount),
  );
}
