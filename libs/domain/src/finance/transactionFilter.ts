import { countDaysInMonth, getLocalMonth } from '../dates';
import { resolveCategoryId, type CategoryIndex } from './categoryIndex';
import type { Split, Transaction } from './records';
import { getTransactionKind, listCategoryParts, type TransactionKind } from './transactionRules';

/** An absent or empty field matches everything. Bounds are inclusive. */
export interface TransactionFilter {
  /** Words to find in the note, category names and account names, or an amount. */
  query?: string;
  accountIds?: string[];
  /** Null matches transactions without a category. */
  categoryIds?: (string | null)[];
  kinds?: TransactionKind[];
  startDate?: string;
  endDate?: string;
  minAmountCents?: number;
  maxAmountCents?: number;
}

export function getMonthRange(month: string): { startDate: string; endDate: string } {
  return { startDate: `${month}-01`, endDate: `${month}-${countDaysInMonth(month)}` };
}

export function isMonthInRange(month: string, { startDate, endDate }: TransactionFilter): boolean {
  return (
    (!startDate || month >= getLocalMonth(startDate)) &&
    (!endDate || month <= getLocalMonth(endDate))
  );
}

export function createPartMatcher(
  { categoryIds = [] }: TransactionFilter,
  index: CategoryIndex,
): (part: Split) => boolean {
  const resolvedIds = new Set(categoryIds.map((id) => resolveCategoryId(index, id) ?? id));
  return (part) =>
    resolvedIds.size === 0 || resolvedIds.has(resolveCategoryId(index, part.categoryId));
}

/** Tests every field of `filter` except `query`. */
export function createFieldMatcher(
  filter: TransactionFilter,
  index: CategoryIndex,
): (transaction: Transaction) => boolean {
  const { accountIds = [], categoryIds = [], kinds = [], startDate, endDate } = filter;
  const { minAmountCents = 0, maxAmountCents = Infinity } = filter;
  const matchesPart = createPartMatcher(filter, index);
  return (transaction) =>
    transaction.amountCents >= minAmountCents &&
    transaction.amountCents <= maxAmountCents &&
    (!startDate || transaction.date >= startDate) &&
    (!endDate || transaction.date <= endDate) &&
    (kinds.length === 0 || kinds.includes(getTransactionKind(transaction))) &&
    (accountIds.length === 0 || involvesAccount(transaction, accountIds)) &&
    (categoryIds.length === 0 || listCategoryParts(transaction).some(matchesPart));
}

export function involvesAccount(transaction: Transaction, accountIds: readonly string[]): boolean {
  const { accountId, destinationAccountId } = transaction;
  return (
    accountIds.includes(accountId) ||
    (destinationAccountId !== undefined && accountIds.includes(destinationAccountId))
  );
}
