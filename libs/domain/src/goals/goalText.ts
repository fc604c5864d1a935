import type { DateFormatter, MoneyFormatter } from '../formatting';
import { formatCount } from '../text';
import type { GoalProgress } from './progress';
import type { Goal } from './records';

type GoalUnit = Pick<Goal, 'unit' | 'source'>;

function isMoneyGoal({ unit, source }: GoalUnit, formatter: MoneyFormatter): boolean {
  if (source) return source.type === 'account';
  return unit === formatter.currencySymbol || unit.toUpperCase() === formatter.currencyCode;
}

/** Returns text such as "$1,280", "24 books" or "3 tasks". */
export function formatGoalValue(goal: GoalUnit, value: number, formatter: MoneyFormatter): string {
  if (isMoneyGoal(goal, formatter)) {
    return formatter.formatMoney(Math.round(value * 100), { trimsZeroCents: true });
  }
  if (goal.source) return formatCount(value, 'task');
  return `${formatter.formatNumber(value)} ${goal.unit}`.trim();
}

/** Returns text such as "$1,280 of $2,000" or "1 of 24 books". */
export function formatGoalProgress(
  { goal, value, target, isSourceMissing }: GoalProgress,
  formatter: MoneyFormatter,
): string {
  if (isSourceMissing) return `Its ${goal.source?.type} was deleted`;
  const valueText = isMoneyGoal(goal, formatter)
    ? formatGoalValue(goal, value, formatter)
    : formatter.formatNumber(value);
  return `${valueText} of ${formatGoalValue(goal, target, formatter)}`;
}

const PACE_PREFIXES = {
  notStarted: 'Due',
  onPace: 'On pace for',
  behind: 'Behind for',
  overdue: 'Was due',
};

/** Returns text such as "On pace for 1 May". */
export function formatGoalPace(
  { pace }: GoalProgress,
  today: string,
  formatter: DateFormatter,
): string {
  if (!('dueDate' in pace)) return pace.status === 'reached' ? 'Reached' : 'No due date';
  const isThisYear = pace.dueDate.slice(0, 4) === today.slice(0, 4);
  const dateText = formatter.formatDate(pace.dueDate, isThisYear ? 'dayMonth' : 'dayMonthYear');
  return `${PACE_PREFIXES[pace.status]} ${dateText}`;
}

/** The first period that fits twice into the remaining time is used. */
const RATE_PERIODS = [
  { name: 'month', dayCount: 30 },
  { name: 'week', dayCount: 7 },
  { name: 'day', dayCount: 1 },
];

/** Says what remains, and the rate that reaches the target by the due date. */
export function formatGoalRemainder(progress: GoalProgress, formatter: MoneyFormatter): string {
  const { goal, value, target, pace } = progress;
  const remainder = `${formatGoalValue(goal, target - value, formatter)} to go`;
  if (!('remainingDayCount' in pace)) return remainder;
  const period = RATE_PERIODS.find(({ dayCount }) => pace.remainingDayCount >= 2 * dayCount);
  if (!period) return `${remainder} today`;
  const rate = ((target - value) * period.dayCount) / pace.remainingDayCount;
  const roundedRate = rate >= 10 ? Math.ceil(rate) : Math.ceil(rate * 10) / 10;
  return `${remainder}, about ${formatGoalValue(goal, roundedRate, formatter)} a ${period.name}`;
}
