import { addLocalDays, getWeekdayIndex, toLocalDate } from '../dates';
import { buildRepeatRule, createRepeatChoice } from '../recurrence';
import { getDueDate, replaceDueDate, type Task } from '../tasks';
import { findDueMatch } from './findDueMatch';
import { findRepeatMatch, type RepeatPattern } from './findRepeatMatch';
import { findPriorityMatch, findProjectMatch } from './markerMatches';
import type { ProjectReference, QuickAddContext, TextMatch } from './QuickAddTypes';

export interface QuickAddResult {
  /** The typed text without the matches. */
  title: string;
  /** The due match's value, or the first date of the repeat. */
  dueAt: string | null;
  repeatRule: string | null;
  due: TextMatch<string> | null;
  repeat: TextMatch<RepeatPattern> | null;
  project: TextMatch<ProjectReference> | null;
  priority: TextMatch<Task['priority']> | null;
}

/** Reads text such as "Pay rent friday 9am #Home !high". Dates and repeats are in English. */
export function parseQuickAdd(text: string, context: QuickAddContext): QuickAddResult {
  let remainingText = text;
  function consumeMatch<Value>(match: TextMatch<Value> | null): TextMatch<Value> | null {
    if (match) remainingText = maskMatch(remainingText, match);
    return match;
  }

  const project = consumeMatch(findProjectMatch(remainingText, context));
  const priority = consumeMatch(findPriorityMatch(remainingText, context));
  const repeat = consumeMatch(findRepeatMatch(remainingText, context));
  const due = consumeMatch(findDueMatch(maskLiteralText(remainingText, context), context));
  const schedule = repeat
    ? createRepeatSchedule(repeat.value, due?.value ?? toLocalDate(context.now))
    : { dueAt: due?.value ?? null, repeatRule: null };
  const title = remainingText.replace(/\s+/g, ' ').trim();
  return { title, ...schedule, due, repeat, project, priority };
}

/** Keeps the length of `text`, so that the indexes of later matches stay valid. */
function maskMatch(text: string, { index, text: matchedText }: TextMatch<unknown>): string {
  const { length } = matchedText;
  return text.slice(0, index) + ' '.repeat(length) + text.slice(index + length);
}

/** Hides tags and a rejected repeat from the date parser, which would read "#today" as a date. */
function maskLiteralText(text: string, context: QuickAddContext): string {
  const mask = (literal: string): string => '_'.repeat(literal.length);
  const rejectedRepeat = findRepeatMatch(text, { ...context, rejectedTexts: [] });
  const maskedText = text.replace(/#\S+/g, mask);
  return rejectedRepeat ? maskedText.replace(rejectedRepeat.text, mask) : maskedText;
}

/** The series starts on the first day from `earliestDueAt` that `pattern` allows. */
function createRepeatSchedule(
  pattern: RepeatPattern,
  earliestDueAt: string,
): { dueAt: string; repeatRule: string } {
  const earliestDate = getDueDate(earliestDueAt);
  const earliestWeekday = getWeekdayIndex(earliestDate);
  const { weekdays = [earliestWeekday] } = pattern;
  const dayOffset = Math.min(...weekdays.map((weekday) => (weekday - earliestWeekday + 7) % 7));
  const startDate = addLocalDays(earliestDate, dayOffset);
  const choice = { ...createRepeatChoice(pattern.frequency, startDate), ...pattern };
  return {
    dueAt: replaceDueDate(earliestDueAt, startDate),
    repeatRule: buildRepeatRule(choice, startDate),
  };
}
