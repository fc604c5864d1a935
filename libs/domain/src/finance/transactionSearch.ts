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
  /** Every distinct normalized note, so that one scan can rule out the month. */
  allNotes: string;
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
  const normalizedByNote = new Map<string, string>();
  const notes = transactions.map(({ note }) => {
    if (!note) return '';
    const normalizedNote = normalizedByNote.get(note) ?? normalizeNote(note);
    normalizedByNote.set(note, normalizedNote);
    return normalizedNote;
  });
  const allNotes = [...normalizedByNote.values()].join('\n');
  const allAmountsCents = new Set(transactions.map(({ amountCents }) => amountCents));
  return { transactions, notes, allNotes, allAmountsCents };
}

/** Returns a function that lists one month's matches, in the order of its index. */
export function createMonthSearch(
  filter: TransactionFilter,
  context: SearchContext,
): (noteIndex: NoteIndex) => Transaction[] {
  const terms = splitSearchTerms(filter.query ?? '').map((text) => createTerm(text, context));
  const noteOrAmountTerms = terms.filter(
    (term) => term.rawCategoryIds.size + term.accountIds.length === 0,
  );
  const matchesFields = createFieldMatcher(filter, context.categoryIndex);
  return ({ transactions, notes, allNotes, allAmountsCents }) => {
    const canMonthMatch = noteOrAmountTerms.every(
      ({ text, amountCents }) => allNotes.includes(text) || allAmountsCents.has(amountCents),
    );
    if (!canMonthMatch) return [];
    return transactions.filter(
      (transaction, index) =>
        terms.every((term) => matchesTerm(transaction, notes[index] ?? '', term)) &&
        matchesFields(transaction),
    );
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
