import { Frequency } from 'rrule';
import { getEpochDayWeekday } from '../timeZones';
import type { DayFilter } from './DayPattern';
import { getMonthIndex, getMonthSpan } from './monthSpans';
import type { ParsedRule, RuleWeekday } from './parseRule';

const EVERY_WEEKDAY: RuleWeekday[] = [0, 1, 2, 3, 4, 5, 6].map((index) => ({ index }));

/** Restates `rule` so that it selects the same days without reference to its start. */
export function createDayFilter(rule: ParsedRule, startDay: number): DayFilter {
  const { frequency, weekdays, months, monthDays, yearDays, weekNumbers, setPositions } = rule;
  const filter: DayFilter = {
    period: yearDays.length + weekNumbers.length > 0 ? 'year' : 'month',
    weekStartIndex: rule.weekStartIndex,
    weekdays,
    months,
    monthDays,
    yearDays,
    weekNumbers,
    setPositions,
  };
  const selectsDays = filter.period === 'year' || weekdays.length + monthDays.length > 0;

  if (frequency === Frequency.DAILY) {
    return { ...filter, weekdays: selectsDays ? weekdays : EVERY_WEEKDAY, setPositions: [] };
  }
  if (frequency === Frequency.WEEKLY) {
    const weeklyDays = selectsDays
      ? listWeeklyDays(rule)
      : [{ index: getEpochDayWeekday(startDay) }];
    return { ...filter, weekdays: weeklyDays, setPositions: [] };
  }
  if (!selectsDays) {
    const startMonthIndex = getMonthIndex(startDay);
    filter.monthDays = [startDay - getMonthSpan(startMonthIndex).firstDay + 1];
    if (frequency === Frequency.YEARLY && months.length === 0) {
      filter.months = [(startMonthIndex % 12) + 1];
    }
  }
  // Expanding one month is cheaper, and equivalent unless positions count through the year.
  if (frequency === Frequency.YEARLY && (filter.months.length === 0 || setPositions.length > 0)) {
    filter.period = 'year';
  }
  return filter;
}

/** Applies BYSETPOS, which counts within the week, to the weekdays of a weekly rule. */
function listWeeklyDays({ weekdays, setPositions, weekStartIndex }: ParsedRule): RuleWeekday[] {
  const getColumn = ({ index }: RuleWeekday): number => (index - weekStartIndex + 7) % 7;
  const ordered = weekdays
    .map(({ index }) => ({ index }))
    .sort((left, right) => getColumn(left) - getColumn(right));
  const selected = ordered.filter(
    (_, index) => setPositions.includes(index + 1) || setPositions.includes(index - ordered.length),
  );
  return selected.length > 0 ? selected : ordered;
}
