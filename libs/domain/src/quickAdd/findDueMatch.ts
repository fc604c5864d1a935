import { casual, GB, type ParsingResult } from 'chrono-node/en';
import { addLocalDays, parseLocalDate, toLocalDate, toLocalTime } from '../dates';
import { createDueAt } from '../tasks';
import type { QuickAddContext, TextMatch } from './QuickAddTypes';

/** Also ordinary words and fractions, as in "sun cream", so they count only at the end. */
const AMBIGUOUS_PHRASE = /^(sun|mon|wed|sat|\d+\/\d+)$/i;
/** Separates "in 2 hours" from durations such as "for 2 hours" and "5m". */
const RELATIVE_PHRASE = /^(in|within|after|next|this)\b|\b(later|from now)$/i;
const TRAILING_PREPOSITION = /\b(due by|due on|due|by|on) +$/i;
const POSSESSIVE_SUFFIX = /^['’]s\b/;
/** "At 3" means the afternoon up to this hour. */
const LAST_AFTERNOON_HOUR = 6;

/** Finds the last phrase of `text` that names a day or a time. Its value is a `dueAt`. */
export function findDueMatch(text: string, context: QuickAddContext): TextMatch<string> | null {
  // From midnight, "tuesday" and "12 Jan" mean today for the whole of that day.
  const midnight = parseLocalDate(toLocalDate(context.now));
  const parser = context.isDayFirst ? GB : casual;
  const matches = parser
    .parse(text, midnight, { forwardDate: true })
    .filter((result) => isDuePhrase(result as ParsingResult, text))
    .map((result) => {
      const preposition = TRAILING_PREPOSITION.exec(text.slice(0, result.index))?.[0] ?? '';
      return {
        index: result.index - preposition.length,
        text: preposition + result.text,
        value: getDueAt(result as ParsingResult, midnight, context.now),
      };
    });
  return matches.filter((match) => !context.rejectedTexts.includes(match.text)).pop() ?? null;
}

function isDuePhrase(result: ParsingResult, text: string): boolean {
  const followingText = text.slice(result.index + result.text.length);
  if (POSSESSIVE_SUFFIX.test(followingText)) return false;
  if (result.tags().has('casualReference/now')) return false;
  if (AMBIGUOUS_PHRASE.test(result.text)) return followingText.trim() === '';
  if (result.tags().has('result/relativeDate')) return RELATIVE_PHRASE.test(result.text);
  return (['day', 'weekday', 'hour'] as const).some((unit) => result.start.isCertain(unit));
}

function getDueAt(result: ParsingResult, midnight: Date, now: number): string {
  const { start } = result;
  const time = start.date();
  if (result.tags().has('result/relativeDateAndTime')) {
    const dueTime = now + (time.getTime() - midnight.getTime());
    return createDueAt(toLocalDate(dueTime), toLocalTime(dueTime));
  }
  if (!start.isCertain('hour')) return toLocalDate(time);

  if (isAfternoonImplied(result)) time.setHours(time.getHours() + 12);
  const hasTimePassed = start.isOnlyTime() && time.getTime() <= now;
  return createDueAt(addLocalDays(toLocalDate(time), hasTimePassed ? 1 : 0), toLocalTime(time));
}

function isAfternoonImplied({ start, text }: ParsingResult): boolean {
  const hour = start.get('hour') ?? 0;
  const isExplicit = start.isCertain('meridiem') || /\b0\d:|morning/i.test(text);
  return !isExplicit && hour >= 1 && hour <= LAST_AFTERNOON_HOUR;
}
