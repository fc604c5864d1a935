import { appendToGroup } from '../../collections';
import { normalizeSearchText } from '../../text';
import { toEpochDay } from '../../timeZones';
import type { Steps } from '../importTypes';
import { filterInSteps, forEachInSteps } from '../steps';
import type { ImportedTransaction } from './statementTypes';

export type ComparedRow = Pick<ImportedTransaction, 'date' | 'signedCents' | 'note'>;

interface MatchRule {
  dayOffsets: number[];
  comparesNotes: boolean;
}

/** One format can give the day of a purchase, and another the day that the bank posted it. */
const POSTING_DAY_OFFSETS = [1, -1, 2, -2, 3, -3, 4, -4];
const STRICT_RULE: MatchRule = { dayOffsets: [0], comparesNotes: true };
const LOOSE_RULES: MatchRule[] = [
  { dayOffsets: POSTING_DAY_OFFSETS, comparesNotes: true },
  { dayOffsets: [0], comparesNotes: false },
  { dayOffsets: POSTING_DAY_OFFSETS, comparesNotes: false },
];
/** Keeps the work linear when many rows share a date and an amount. */
const MAX_COMPARISON_COUNT = 20;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~·]+/;

function containsWords(words: string[], otherWords: string[]): boolean {
  const text = words.join('');
  return otherWords.every((word) => text.includes(word));
}

/** Formats cut, space and punctuate a description differently. */
function areNotesAlike(note: string, otherNote: string): boolean {
  if (note === otherNote) return true;
  const words = normalizeSearchText(note).split(WORD_SEPARATORS);
  const otherWords = normalizeSearchText(otherNote).split(WORD_SEPARATORS);
  return containsWords(words, otherWords) || containsWords(otherWords, words);
}

function getGroupKey({ date, signedCents }: ComparedRow, dayOffset = 0): string {
  return `${toEpochDay(date) + dayOffset}/${signedCents}`;
}

/** Returns the stored row that each matching row of `rows` repeats. No stored row is used twice. */
function* pairRows(
  rows: ComparedRow[],
  storedRows: ComparedRow[],
  { dayOffsets, comparesNotes }: MatchRule,
): Steps<Map<ComparedRow, ComparedRow>> {
  const groupsByKey = new Map<string, ComparedRow[]>();
  // Reversed, so that a group's first rows are removed from the cheap end of its array.
  for (const storedRow of [...storedRows].reverse()) {
    appendToGroup(groupsByKey, getGroupKey(storedRow), storedRow);
    yield;
  }
  const pairs = new Map<ComparedRow, ComparedRow>();
  for (const dayOffset of dayOffsets) {
    for (const row of rows) {
      yield;
      const group = pairs.has(row) ? undefined : groupsByKey.get(getGroupKey(row, dayOffset));
      const storedRow = group
        ?.slice(-MAX_COMPARISON_COUNT)
        .reverse()
        .find(({ note }) => !comparesNotes || areNotesAlike(row.note, note));
      if (!group || !storedRow) continue;
      group.splice(group.lastIndexOf(storedRow), 1);
      pairs.set(row, storedRow);
    }
  }
  return pairs;
}

/**
 * Returns the `rows` of a statement that repeat `storedRows`, which the same account has from
 * files in other formats. Each stored row accounts for one row, so equal purchases all arrive.
 */
export function* findRepeatedRows(
  rows: ComparedRow[],
  storedRows: ComparedRow[],
): Steps<ComparedRow[]> {
  let firstDate = rows[0]?.date ?? '';
  let lastDate = firstDate;
  yield* forEachInSteps(rows, ({ date }) => {
    if (date < firstDate) firstDate = date;
    if (date > lastDate) lastDate = date;
  });
  const isInPeriod = ({ date }: ComparedRow): boolean => date >= firstDate && date <= lastDate;
  const periodRows = yield* filterInSteps(storedRows, isInPeriod);
  if (periodRows.length === 0) return [];

  const pairs = yield* pairRows(rows, periodRows, STRICT_RULE);
  // Consecutive statements can share a day without sharing a row.
  if (periodRows.every(({ date }) => date === periodRows[0]?.date)) return [...pairs.keys()];

  for (const rule of LOOSE_RULES) {
    const pairedRows = new Set(pairs.values());
    yield;
    const { length: pairedCount } = yield* filterInSteps([...pairedRows], isInPeriod);
    if (pairedCount === periodRows.length) break;
    const newPairs = yield* pairRows(
      yield* filterInSteps(rows, (row) => !pairs.has(row)),
      yield* filterInSteps(storedRows, (row) => !pairedRows.has(row)),
      rule,
    );
    // A statement lists all of its period, so a rule that explains little of it met coincidences.
    const newCount = [...newPairs.values()].filter(isInPeriod).length;
    if (newCount > 0 && pairedCount + newCount > periodRows.length / 2)
      newPairs.forEach((storedRow, row) => pairs.set(row, storedRow));
  }
  return [...pairs.keys()];
}
