import {
  MONDAY_TO_FRIDAY,
  WEEKDAY_NAMES,
  type RepeatChoice,
  type RepeatFrequency,
} from '../recurrence';
import type { QuickAddContext, TextMatch } from './QuickAddTypes';

/** What a phrase says about a repeat. The rest follows from the first due date. */
export type RepeatPattern = Pick<RepeatChoice, 'frequency'> &
  Partial<Pick<RepeatChoice, 'interval' | 'weekdays'>>;

const WEEKDAY = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?';
const WEEKDAY_LIST = `${WEEKDAY}(?:(?:, ?| and )${WEEKDAY})*`;
const REPEAT_PHRASE = new RegExp(
  `\\bevery (other |[1-9]\\d? )?(?:(day|week|month|year)s?|(weekday|${WEEKDAY_LIST}))\\b`,
  'i',
);

const FREQUENCIES_BY_UNIT: Record<string, RepeatFrequency> = {
  day: 'daily',
  week: 'weekly',
  month: 'monthly',
  year: 'yearly',
};

/** Finds a phrase such as "every 2 weeks" or "every mon and thu". */
export function findRepeatMatch(
  text: string,
  { rejectedTexts }: QuickAddContext,
): TextMatch<RepeatPattern> | null {
  const match = REPEAT_PHRASE.exec(text);
  if (!match || rejectedTexts.includes(match[0])) return null;
  const [phrase, intervalText = '1', unit = '', weekdayText] = match;
  const value = {
    frequency: FREQUENCIES_BY_UNIT[unit.toLowerCase()] ?? 'weekly',
    interval: /other/i.test(intervalText) ? 2 : Number(intervalText),
    ...(weekdayText && { weekdays: parseWeekdays(weekdayText.toLowerCase()) }),
  };
  return { index: match.index, text: phrase, value };
}

function parseWeekdays(text: string): number[] {
  if (text === 'weekday') return MONDAY_TO_FRIDAY;
  return WEEKDAY_NAMES.flatMap((name, index) =>
    text.includes(name.slice(0, 3).toLowerCase()) ? [index] : [],
  );
}
