import { Frequency } from 'rrule';
import { countDaysInMonth, getLocalMonth, getWeekdayIndex } from '../dates';
import { parseRule, type ParsedRule } from './parseRule';
import {
  createRepeatChoice,
  getMonthDay,
  listWeekOrdinals,
  type RepeatChoice,
  type RepeatFrequency,
} from './repeatChoice';
import { getRepeatEnd, setRepeatEnd } from './repeatEnd';

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** RFC 5545 skips a month that lacks the day. These parts select its last day instead. */
const CLAMPED_DAY_PARTS: Record<number, string> = {
  29: 'BYMONTHDAY=28,29;BYSETPOS=-1',
  30: 'BYMONTHDAY=28,29,30;BYSETPOS=-1',
  31: 'BYMONTHDAY=-1',
};

/** Returns the RRULE value of `choice` for a series that begins on `startDate`. */
export function buildRepeatRule(choice: RepeatChoice, startDate: string): string {
  const parts = [
    `FREQ=${choice.frequency.toUpperCase()}`,
    choice.interval > 1 && `INTERVAL=${choice.interval}`,
    ...listDayParts(choice, startDate),
  ];
  return setRepeatEnd(parts.filter(Boolean).join(';'), choice.end);
}

function listDayParts(choice: RepeatChoice, startDate: string): (string | false | undefined)[] {
  const { interval, weekdays, weekStartIndex, monthDay, weekOrdinal } = choice;
  switch (choice.frequency) {
    case 'daily':
      return [];
    case 'weekly':
      return [
        `BYDAY=${weekdays.map((index) => WEEKDAY_CODES[index]).join()}`,
        interval > 1 && weekStartIndex !== 1 && `WKST=${WEEKDAY_CODES[weekStartIndex]}`,
      ];
    case 'monthly':
      return weekOrdinal === null
        ? [CLAMPED_DAY_PARTS[monthDay]]
        : [`BYDAY=${weekOrdinal}${WEEKDAY_CODES[getWeekdayIndex(startDate)]}`];
    case 'yearly':
      return [monthDay > 28 && startDate.slice(5, 7) === '02' && 'BYMONTH=2;BYMONTHDAY=-1'];
  }
}

/** Returns null for a rule that the editor cannot express. */
export function parseRepeatRule(rule: string, startDate: string): RepeatChoice | null {
  const parsed = parseRule(rule);
  if (!parsed || parsed.hasTimeParts) return null;
  if (parsed.yearDays.length + parsed.weekNumbers.length > 0) return null;
  const dayFields = readDayFields(parsed, startDate);
  if (!dayFields) return null;
  const frequency = Frequency[parsed.frequency].toLowerCase() as RepeatFrequency;
  const { interval, weekStartIndex } = parsed;
  const end = getRepeatEnd(rule);
  return {
    ...createRepeatChoice(frequency, startDate),
    interval,
    weekStartIndex,
    end,
    ...dayFields,
  };
}

function readDayFields(rule: ParsedRule, startDate: string): Partial<RepeatChoice> | null {
  const { frequency, interval, weekdays, months, monthDays, setPositions } = rule;
  if (frequency === Frequency.YEARLY) {
    const startMonth = Number(startDate.slice(5, 7));
    const isInStartMonth =
      months.join() === `${startMonth}` || months.length + monthDays.length === 0;
    if (!isInStartMonth || weekdays.length > 0) return null;
    const monthDay = readMonthDay(rule, startDate);
    return monthDay === null
      ? null
      : { monthDay: startMonth === 2 ? Math.min(monthDay, 29) : monthDay };
  }
  if (months.length > 0) return null;
  if (frequency === Frequency.MONTHLY && weekdays.length === 0) {
    const monthDay = readMonthDay(rule, startDate);
    return monthDay === null ? null : { monthDay };
  }
  if (monthDays.length + setPositions.length > 0) return null;
  if (frequency === Frequency.MONTHLY) {
    const { index, ordinal = 0 } = weekdays[0] ?? {};
    const matchesStart =
      index === getWeekdayIndex(startDate) && listWeekOrdinals(startDate).includes(ordinal);
    return weekdays.length === 1 && matchesStart ? { weekOrdinal: ordinal } : null;
  }
  if (weekdays.length === 0) return {};
  if (frequency === Frequency.DAILY && interval > 1) return null;
  return { frequency: 'weekly', weekdays: [...new Set(weekdays.map(({ index }) => index))].sort() };
}

/** Returns null unless the rule selects the start's day of the month, clamped in shorter months. */
function readMonthDay(rule: ParsedRule, startDate: string): number | null {
  const startDay = getMonthDay(startDate);
  const { monthDays, setPositions } = rule;
  if (setPositions.length === 0 && ['', `${startDay}`].includes(monthDays.join())) {
    const canSkipMonths =
      rule.frequency === Frequency.MONTHLY ? startDay > 28 : startDate.endsWith('02-29');
    return canSkipMonths ? null : startDay;
  }
  const positionPart = setPositions.length > 0 ? `;BYSETPOS=${setPositions.join()}` : '';
  const parts = `BYMONTHDAY=${monthDays.join()}${positionPart}`;
  const dayCount = countDaysInMonth(getLocalMonth(startDate));
  const isMatch = (day: number): boolean =>
    CLAMPED_DAY_PARTS[day] === parts && Math.min(day, dayCount) === startDay;
  return [29, 30, 31].find(isMatch) ?? null;
}

/**
 * Adapts `rule` to a new start: "every Tuesday" moved to a Friday becomes "every Friday". Chosen
 * sets of weekdays and rules that the editor cannot express are returned unchanged.
 */
export function moveRepeatRule(rule: string, previousStartDate: string, startDate: string): string {
  const choice = parseRepeatRule(rule, previousStartDate);
  if (!choice || startDate === previousStartDate) return rule;
  const { weekdays, monthDay } = createRepeatChoice(choice.frequency, startDate);
  const followsStart = choice.weekdays.join() === `${getWeekdayIndex(previousStartDate)}`;
  const ordinals = listWeekOrdinals(startDate);
  const movedChoice = {
    ...choice,
    monthDay,
    weekdays: followsStart ? weekdays : choice.weekdays,
    weekOrdinal: choice.weekOrdinal && (ordinals.at(choice.weekOrdinal < 0 ? -1 : 0) ?? null),
  };
  return buildRepeatRule(movedChoice, startDate);
}
