import { countDaysBetween } from '../dates';

/** The share of the whole distance by which a goal may lag and still be on pace. */
const PACE_TOLERANCE = 0.05;

export type GoalPace =
  | { status: 'reached' | 'noDueDate' }
  | { status: 'overdue'; dueDate: string }
  | {
      status: 'notStarted' | 'onPace' | 'behind';
      dueDate: string;
      /** Today and the due date both count. */
      remainingDayCount: number;
      /** The value that even progress would have reached when today began. */
      expectedValue: number;
    };

interface PaceInput {
  startValue: number;
  value: number;
  target: number;
  startDate: string;
  dueDate: string | null;
}

export function getGoalPace(input: PaceInput, today: string): GoalPace {
  const { startValue, value, target, startDate, dueDate } = input;
  if (target > 0 && value >= target) return { status: 'reached' };
  if (!dueDate) return { status: 'noDueDate' };
  if (dueDate < today) return { status: 'overdue', dueDate };

  const elapsedDayCount = Math.max(0, countDaysBetween(startDate, today));
  const remainingDayCount = countDaysBetween(today, dueDate) + 1;
  const distance = target - startValue;
  const expectedValue =
    startValue + (distance * elapsedDayCount) / (elapsedDayCount + remainingDayCount);
  const details = { dueDate, remainingDayCount, expectedValue };
  if (value < expectedValue - distance * PACE_TOLERANCE) return { status: 'behind', ...details };
  return { status: value > startValue ? 'onPace' : 'notStarted', ...details };
}
