import { parseAmountCents } from '../money';
import { normalizeSearchText, splitSearchTerms } from '../text';
import type { CategoryIndex } from './categoryIndex';
import type { Account, Transaction } from './records';
import { createFieldMatcher, involvesAccount, type TransactionFilter } from './transactionFilter';
import { listCategoryParts } from './transactionRules';

/** One month's transactions, prepared for searching. */
export interface NoteIndex {
  transactions: readonly Transaction[];
  /** The normalized note of the transaction at the same index. */
  notes: readonly string[];
  /** `notes` joined by line breaks, so that one native scan finds a word in the whole month. */
  allNotes: string;
  /** The offset in `allNotes` at which each note ends. */
  noteEndOffsets: readonly number[];
  allAmountsCents: ReadonlySet<number | null>;
}

export interface SearchContext {
  categoryIndex: CategoryIndex;
  accounts: readonly Account[];
  decimalSeparator: string;
}

/** A word of the query, and what it matches apart from notes. */
interface SearchTerm {
  text: string;
  rawCategoryIds: Set<string | null>;
  accountIds: string[];
  amountCents: number | null;
}

export function normalizeNote(note: string): string {
  return normalizeSearchText(note).trim();
}

export function createNoteIndex(transactions: readonly Transaction[]): NoteIndex {
  const notes = transactions.map(({ note }) => (note ? normalizeNote(note) : ''));
  let offset = -1;
  const noteEndOffsets = notes.map(({ length }) => (offset += length + 1));
  const allAmountsCents = new Set(transactions.map(({ amountCents }) => amountCents));
  return { transactions, notes, allNotes: notes.join('\n'), noteEndOffsets, allAmountsCents };
}

/** The indexes of the notes that contain `text`, which has no line break. */
function findNoteIndexes({ allNotes, noteEndOffsets }: NoteIndex, text: string): number[] {
  const indexes: number[] = [];
  let index = 0;
  let offset = allNotes.indexOf(text);
  while (offset !== -1) {
    while ((noteEndOffsets[index] as number) <= offset) index++;
    indexes.push(index);
    offset = allNotes.indexOf(text, noteEndOffsets[index]);
  }
  return indexes;
}

/** Returns a function that lists one month's matches, in the order of its index. */
export function createMonthSearch(
  filter: TransactionFilter,
  context: SearchContext,
): (noteIndex: NoteIndex) => Transaction[] {
  const terms = splitSearchTerms(filter.query ?? '').map((text) => createTerm(text, context));
  // The longest term is likely to be the rarest.
  const noteOrAmountTerms = terms
    .filter((term) => term.rawCategoryIds.size + term.accountIds.length === 0)
    .sort((left, right) => right.text.length - left.text.length);
  const matchesFields = createFieldMatcher(filter, context.categoryIndex);
  return (noteIndex) => {
    const { transactions, notes, allAmountsCents } = noteIndex;
    const isMatch = (transaction: Transaction, index: number): boolean =>
      terms.every((term) => matchesTerm(transaction, notes[index] ?? '', term)) &&
      matchesFields(transaction);
    // A term that only a note can match narrows the month to the notes that contain it.
    const noteTerm = noteOrAmountTerms.find(({ amountCents }) => !allAmountsCents.has(amountCents));
    if (!noteTerm) return transactions.filter(isMatch);
    return findNoteIndexes(noteIndex, noteTerm.text)
      .filter((index) => isMatch(transactions[index] as Transaction, index))
      .map((index) => transactions[index] as Transaction);
  };
}

function createTerm(text: string, context: SearchContext): SearchTerm {
  const hasMatchingName = ({ name }: { name: string }): boolean =>
    normalizeSearchText(name).includes(text);
  const matchingAliases = [...context.categoryIndex.categoriesByRawId].filter(([, category]) =>
    hasMatchingName(category),
  );
  return {
    text,
    rawCategoryIds: new Set(matchingAliases.map(([rawId]) => rawId)),
    accountIds: context.accounts.filter(hasMatchingName).map(({ id }) => id),
    amountCents: /[a-z]/.test(text) ? null : parseAmountCents(text, context.decimalSeparator),
  };
}

function matchesTerm(transaction: Transaction, note: string, term: SearchTerm): boolean {
  return (
    note.includes(term.text) ||
    transaction.amountCents === term.amountCents ||
    (term.accountIds.length > 0 && involvesAccount(transaction, term.accountIds)) ||
    (term.rawCategoryIds.size > 0 &&
      listCategoryParts(transaction).some(({ categoryId }) => term.rawCategoryIds.has(categoryId)))
  );
}
