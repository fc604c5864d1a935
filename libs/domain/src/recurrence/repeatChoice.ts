import { z } from 'zod';
import { countDaysInMonth, getLocalMonth, getWeekdayIndex } from '../dates';
import type { RepeatEnd } from './repeatEnd';

export type RepeatFrequency = 'daily' | 'weekly' | 'monthly' | 'yearly';

/** A rule that the editor can express. */
export interface RepeatChoice {
  frequency: RepeatFrequency;
  interval: number;
  /** The days of a weekly rule, ascending. 0 is Sunday. */
  weekdays: number[];
  /** The day on which the weeks of a weekly rule begin. */
  weekStartIndex: number;
  /** The day of a monthly or yearly rule. A shorter month uses its last day. */
  monthDay: number;
  /** Makes a monthly rule fall on the start's weekday instead: 1 to 4, or -1 for the last. */
  weekOrdinal: number | null;
  end: RepeatEnd;
}

export const MAX_REPEAT_INTERVAL = 99;
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const COUNT_MESSAGE = 'Enter a number from 1 to 999.';
const repeatCountSchema = z.int(COUNT_MESSAGE).min(1, COUNT_MESSAGE).max(999, COUNT_MESSAGE);

export function getMonthDay(localDate: string): number {
  return Number(localDate.slice(8, 10));
}

/** Returns the choice that repeats `startDate` once a period, without an end. */
export function createRepeatChoice(frequency: RepeatFrequency, startDate: string): RepeatChoice {
  return {
    frequency,
    interval: 1,
    weekdays: [getWeekdayIndex(startDate)],
    weekStartIndex: 1,
    monthDay: getMonthDay(startDate),
    weekOrdinal: null,
    end: { kind: 'never' },
  };
}

/** Lists the values of `RepeatChoice.weekOrdinal` that `localDate` satisfies. */
export function listWeekOrdinals(localDate: string): number[] {
  const monthDay = getMonthDay(localDate);
  const isInLastWeek = monthDay + 7 > countDaysInMonth(getLocalMonth(localDate));
  return [...(monthDay <= 28 ? [Math.ceil(monthDay / 7)] : []), ...(isInLastWeek ? [-1] : [])];
}

/** Returns a message for the user, or null when `end` is valid. */
export function validateRepeatEnd(end: RepeatEnd, startDate: string): string | null {
  if (end.kind === 'until' && end.date < startDate) return 'The repeat can’t end before it starts.';
  if (end.kind !== 'count') return null;
  return repeatCountSchema.safeParse(end.count).error?.issues[0]?.message ?? null;
}
