import { getWeekdayIndex } from '../dates';
import { formatCount } from '../text';
import { MONDAY_TO_FRIDAY, type RepeatChoice, type RepeatFrequency } from './repeatChoice';
import { getRepeatEnd } from './repeatEnd';
import { parseRepeatRule } from './repeatRuleText';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const REPEAT_UNIT_NAMES: Record<RepeatFrequency, string> = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};

const WEEK_ORDINAL_NAMES: Record<number, string> = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
  [-1]: 'last',
};
const DAY_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
};

/** Returns text such as "Every Tuesday" or "Every 2 months on the 15th", without the end. */
export function describeRepeatRule(rule: string, startDate: string): string {
  const choice = parseRepeatRule(rule, startDate);
  if (!choice) return 'Custom repeat';
  const { frequency, interval, weekdays } = choice;
  const unitName = REPEAT_UNIT_NAMES[frequency];
  const period = `Every ${interval === 1 ? unitName : formatCount(interval, unitName)}`;
  if (frequency === 'monthly') return `${period} on ${describeMonthlyDay(choice, startDate)}`;
  if (frequency !== 'weekly') return period;
  return interval === 1
    ? `Every ${describeWeekdays(weekdays, 'weekday')}`
    : `${period} on ${describeWeekdays(weekdays, 'weekdays')}`;
}

/** Returns text such as "the 15th", "the last day" or "the second Tuesday". */
export function describeMonthlyDay(
  { monthDay, weekOrdinal }: RepeatChoice,
  startDate: string,
): string {
  if (weekOrdinal !== null) {
    return `the ${WEEK_ORDINAL_NAMES[weekOrdinal]} ${WEEKDAY_NAMES[getWeekdayIndex(startDate)]}`;
  }
  return monthDay === 31 ? 'the last day' : `the ${monthDay}${DAY_SUFFIXES[monthDay] ?? 'th'}`;
}

function describeWeekdays(weekdays: number[], mondayToFridayName: string): string {
  if (weekdays.join() === MONDAY_TO_FRIDAY.join()) return mondayToFridayName;
  const names = [...MONDAY_TO_FRIDAY, 6, 0]
    .filter((index) => weekdays.includes(index))
    .map((index) => WEEKDAY_NAMES[index]?.slice(0, weekdays.length > 1 ? 3 : undefined));
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join();
}

/** Returns text such as "until 3 Mar 2027" or "10 times", or null for a rule without an end. */
export function describeRepeatEnd(
  rule: string,
  formatDate: (localDate: string) => string,
): string | null {
  const end = getRepeatEnd(rule);
  if (end.kind === 'never') return null;
  return end.kind === 'until' ? `until ${formatDate(end.date)}` : formatCount(end.count, 'time');
}
