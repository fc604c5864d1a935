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
    };

interface PaceInput {
  startValue: number;
  value: number;
  target: number;
  startDate: string;
  dueDate: string | null;
}

/** The value that even progress toward the due date has reached when `date` begins. */
export function getExpectedValue(
  { startValue, target, startDate, dueDate }: Omit<PaceInput, 'value'> & { dueDate: string },
  date: string,
): number {
  if (date > dueDate) return target;
  if (date <= startDate) return startValue;
  const fraction = countDaysBetween(startDate, date) / (countDaysBetween(startDate, dueDate) + 1);
  return startValue + (target - startValue) * fraction;
}

export function getGoalPace(input: PaceInput, today: string): GoalPace {
  const { startValue, value, target, dueDate } = input;
  if (target > 0 && value >= target) return { status: 'reached' };
  if (!dueDate) return { status: 'noDueDate' };
  if (dueDate < today) return { status: 'overdue', dueDate };

  const expectedValue = getExpectedValue({ ...input, dueDate }, today);
  const details = { dueDate, remainingDayCount: countDaysBetween(today, dueDate) + 1 };
  if (value < expectedValue - (target - startValue) * PACE_TOLERANCE)
    return { status: 'behind', ...details };
  return { status: value > startValue ? 'onPace' : 'notStarted', ...details };
}
