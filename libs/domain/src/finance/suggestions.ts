import { resolveCategoryId, type CategoryIndex } from './categoryIndex';
import { addToTotal } from './mergeTotals';
import type { Category, Transaction, TransactionType } from './records';
import { listCategoryParts } from './transactionRules';

/** Expenses and refunds share their categories and notes; income and transfers have their own. */
export function isSuggestionFor(transaction: Transaction, type: TransactionType): boolean {
  const getGroup = (value: TransactionType): string => (value === 'refund' ? 'expense' : value);
  return !transaction.isAdjustment && getGroup(transaction.type) === getGroup(type);
}

/** Most used for `type` first, then unused ones by name, then those used only for other types. */
export function rankCategoriesByUse(
  index: CategoryIndex,
  recentTransactions: readonly Transaction[],
  type: TransactionType,
): Category[] {
  const countsById = new Map<string | null, number>();
  for (const transaction of recentTransactions) {
    const increment = isSuggestionFor(transaction, type) ? 1 : 0;
    for (const { categoryId } of listCategoryParts(transaction)) {
      addToTotal(countsById, resolveCategoryId(index, categoryId), increment);
    }
  }
  const getScore = ({ id }: Category): number => countsById.get(id) ?? 0.5;
  return [...index.categories].sort((left, right) => getScore(right) - getScore(left));
}
