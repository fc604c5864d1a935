import { add } from 'date-fns/add';
import { addLocalDays, countDaysBetween, parseLocalDate, toLocalDate } from '../dates';
import { findNextRepeatDate } from './repeatDates';
import { setRepeatEnd } from './repeatEnd';
import { parseRepeatRule } from './repeatRuleText';

const PERIODS = {
  daily: { unit: 'days', minDayCount: 1 },
  weekly: { unit: 'weeks', minDayCount: 7 },
  monthly: { unit: 'months', minDayCount: 28 },
  yearly: { unit: 'years', minDayCount: 365 },
};

/**
 * Extends a series into the past: returns its first occurrence from `earliestDate` on, which can
 * replace `startDate` without moving a later one. Null for a rule that the editor cannot express.
 */
export function rebaseRepeatStart(
  rule: string,
  startDate: string,
  earliestDate: string,
): string | null {
  const choice = parseRepeatRule(rule, startDate);
  if (!choice) return null;
  const { unit, minDayCount } = PERIODS[choice.frequency];
  const stepCount =
    Math.ceil(countDaysBetween(earliestDate, startDate) / (minDayCount * choice.interval)) + 1;
  const anchorDate = toLocalDate(
    add(parseLocalDate(startDate), { [unit]: -stepCount * choice.interval }),
  );
  const endlessRule = setRepeatEnd(rule, { kind: 'never' });
  return findNextRepeatDate(endlessRule, anchorDate, addLocalDays(earliestDate, -1));
}
