import { Frequency, RRule, type Options, type Weekday } from 'rrule';
import { DAY_MS } from '../timeZones';

export interface RuleWeekday {
  /** 0 is Sunday. */
  index: number;
  /** The 2 of `2TU`. Negative values count from the end. */
  ordinal?: number;
}

/** An RRULE at the resolution of days. An absent BY part is an empty list. */
export interface ParsedRule {
  frequency: Frequency;
  interval: number;
  count: number | null;
  untilDay: number | null;
  weekStartIndex: number;
  weekdays: RuleWeekday[];
  months: number[];
  monthDays: number[];
  yearDays: number[];
  weekNumbers: number[];
  setPositions: number[];
  /** Whether the rule's text has parts that select times of day. They are not expanded. */
  hasTimeParts: boolean;
}

const PERIODS_PER_DAY: Partial<Record<Frequency, number>> = {
  [Frequency.HOURLY]: 24,
  [Frequency.MINUTELY]: 1440,
  [Frequency.SECONDLY]: 86_400,
};

const parsedRulesByText = new Map<string, ParsedRule | null>();

/** Returns null for text that is not a valid RRULE value. */
export function parseRule(rule: string): ParsedRule | null {
  if (!parsedRulesByText.has(rule)) {
    try {
      parsedRulesByText.set(rule, readOptions(RRule.parseString(rule.replace(/;$/, ''))));
    } catch {
      parsedRulesByText.set(rule, null);
    }
  }
  return parsedRulesByText.get(rule) ?? null;
}

export function isValidRepeatRule(rule: string): boolean {
  return parseRule(rule) !== null;
}

/** rrule passes malformed numbers through as text, and loops on some that are out of range. */
function readIntegers(value: number | number[] | null | undefined, limit: number): number[] {
  const values = [value ?? []].flat();
  if (values.some((item) => !Number.isInteger(item) || item === 0 || Math.abs(item) > limit)) {
    throw new RangeError(`expected non-zero integers within ±${limit}, got ${values.join()}`);
  }
  return values;
}

function readPositiveInteger(value: number | null | undefined): number | null {
  if (value === null || value === undefined) return null;
  if (Number.isInteger(value) && value > 0) return value;
  throw new RangeError(`expected a positive integer, got ${value}`);
}

function readWeekday(weekday: Weekday): RuleWeekday {
  return { index: weekday.getJsWeekday(), ordinal: readIntegers(weekday.n, 53)[0] };
}

function readOptions(options: Partial<Options>): ParsedRule {
  if (options.freq === undefined) throw new RangeError('FREQ is missing or unknown');
  const rule: ParsedRule = {
    frequency: options.freq,
    interval: readPositiveInteger(options.interval) ?? 1,
    count: readPositiveInteger(options.count),
    untilDay: options.until ? Math.floor(options.until.getTime() / DAY_MS) : null,
    weekStartIndex: (options.wkst as Weekday | undefined)?.getJsWeekday() ?? 1,
    weekdays: ((options.byweekday ?? []) as Weekday[]).map(readWeekday),
    months: readIntegers(options.bymonth, 12),
    monthDays: readIntegers(options.bymonthday, 31),
    yearDays: readIntegers(options.byyearday, 366),
    weekNumbers: readIntegers(options.byweekno, 53),
    setPositions: readIntegers(options.bysetpos, 366),
    hasTimeParts: (options.byhour ?? options.byminute ?? options.bysecond) !== undefined,
  };
  const periodsPerDay = PERIODS_PER_DAY[rule.frequency];
  return periodsPerDay ? reduceToDaily(rule, rule.interval / periodsPerDay) : rule;
}

/** A sub-daily rule occurs at most once a day, and over the same span of days. */
function reduceToDaily(rule: ParsedRule, daysPerStep: number): ParsedRule {
  return {
    ...rule,
    frequency: Frequency.DAILY,
    interval: Math.max(1, Math.round(daysPerStep)),
    count: rule.count && Math.ceil(rule.count * Math.min(1, daysPerStep)),
    hasTimeParts: true,
  };
}
