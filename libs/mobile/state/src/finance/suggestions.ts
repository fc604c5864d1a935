import {
  isSuggestionFor,
  normalizeNote,
  rankCategoriesByUse,
  type Category,
  type Transaction,
  type TransactionFormValues,
  type TransactionType,
} from '@daykeep/domain/finance';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '../app';
import { getNoteIndex, getSortedTransactions } from './monthCaches';
import {
  selectCategory,
  selectCategoryIndex,
  selectMonthPartitions,
  selectOpenAccounts,
} from './selectors';

const RECENT_TRANSACTION_COUNT = 200;
const MAX_SUGGESTION_COUNT = 4;
/** Bounds the work of a keystroke that matches a frequent note. */
const MAX_SCANNED_MONTH_COUNT = 3;

const selectRecentTransactions = createSelector([selectMonthPartitions], (partitions) => {
  let recentTransactions: Transaction[] = [];
  for (const { transactions } of partitions) {
    const missingCount = RECENT_TRANSACTION_COUNT - recentTransactions.length;
    if (missingCount === 0) break;
    recentTransactions = recentTransactions.concat(
      getSortedTransactions(transactions).slice(0, missingCount),
    );
  }
  return recentTransactions;
});

export const selectCategoriesByUse: (state: AppState, type: TransactionType) => Category[] =
  createSelector(
    [
      selectCategoryIndex,
      selectRecentTransactions,
      (_state: AppState, type: TransactionType) => type,
    ],
    rankCategoriesByUse,
  );

/** The open account of the latest expense, or else the first open account. */
export function selectDefaultAccountId(state: AppState): string | null {
  const openIds = selectOpenAccounts(state).map(({ id }) => id);
  const latestExpense = selectRecentTransactions(state).find(
    (transaction) =>
      isSuggestionFor(transaction, 'expense') && openIds.includes(transaction.accountId),
  );
  return latestExpense?.accountId ?? openIds[0] ?? null;
}

/** The latest transaction of each recent note that contains `text`. */
export function findNoteSuggestions(
  state: AppState,
  text: string,
  type: TransactionType,
): Transaction[] {
  const normalizedText = normalizeNote(text);
  const latestByNote = new Map<string, Transaction>();
  let scannedMonthCount = 0;
  for (const partition of selectMonthPartitions(state)) {
    const { transactions, notes, allNotes } = getNoteIndex(partition.transactions);
    if (!allNotes.includes(normalizedText)) continue;
    transactions.forEach((transaction, index) => {
      const note = notes[index];
      if (!note?.includes(normalizedText) || latestByNote.has(note)) return;
      if (isSuggestionFor(transaction, type)) latestByNote.set(note, transaction);
    });
    scannedMonthCount++;
    if (latestByNote.size >= MAX_SUGGESTION_COUNT || scannedMonthCount === MAX_SCANNED_MONTH_COUNT)
      break;
  }
  return [...latestByNote.values()].slice(0, MAX_SUGGESTION_COUNT);
}

/** The latest transaction whose note equals `note`, apart from case and accents. */
export function findLatestWithNote(
  state: AppState,
  note: string,
  type: TransactionType,
): Transaction | undefined {
  const normalizedNote = normalizeNote(note);
  if (!normalizedNote) return undefined;
  for (const partition of selectMonthPartitions(state)) {
    const { transactions, notes } = getNoteIndex(partition.transactions);
    if (!notes.includes(normalizedNote)) continue;
    const match = transactions.find(
      (transaction, index) => notes[index] === normalizedNote && isSuggestionFor(transaction, type),
    );
    if (match) return match;
  }
  return undefined;
}

/** The category and accounts of `earlier`, without those that are deleted or archived by now. */
export function getSuggestedValues(
  state: AppState,
  earlier: Transaction,
): Partial<TransactionFormValues> {
  const { accountId, destinationAccountId } = earlier;
  const isOpen = (id: string | undefined): boolean =>
    selectOpenAccounts(state).some((account) => account.id === id);
  const category = selectCategory(state, earlier.categoryId);
  return {
    ...(category && { categoryId: category.id }),
    ...(isOpen(accountId) && { accountId }),
    ...(isOpen(destinationAccountId) && { destinationAccountId }),
  };
}
