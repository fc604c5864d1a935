import { countDaysInMonth, getLocalMonth } from '../dates';
import { compareText } from '../text';
import { resolveCategoryId, type CategoryIndex } from './categoryIndex';
import { addToTotal } from './mergeTotals';
import type { Budget } from './records';
import type { ValuesByCategoryId } from './transactionTotals';

export type ActiveBudget = Budget & { limitCents: number };

/**
 * Returns the records whose limit holds in `month`. Categories with one name share one budget,
 * whereas a merged category keeps its own, which adds to the budget of its target.
 */
export function listActiveBudgets(
  budgets: readonly Budget[],
  index: CategoryIndex,
  month: string,
): ActiveBudget[] {
  const latestByKey = new Map<string, Budget>();
  for (const budget of budgets) {
    if (budget.month > month) continue;
    const key = getBudgetKey(index, budget.categoryId);
    if (key === null) continue;
    const latest = latestByKey.get(key);
    if (!latest || compareBudgets(budget, latest) > 0) latestByKey.set(key, budget);
  }
  return [...latestByKey.values()].filter(
    (budget): budget is ActiveBudget => budget.limitCents !== null,
  );
}

/** The limits in `month`, by the id of the visible category. */
export function computeBudgetLimits(
  budgets: readonly Budget[],
  index: CategoryIndex,
  month: string,
): ValuesByCategoryId {
  const limitsById = new Map<string | null, number>();
  for (const { categoryId, limitCents } of listActiveBudgets(budgets, index, month)) {
    addToTotal(limitsById, resolveCategoryId(index, categoryId), limitCents);
  }
  return limitsById;
}

/** Records with equal keys replace each other. Null for a deleted category. */
export function getBudgetKey(index: CategoryIndex, rawCategoryId: string): string | null {
  const categoryId = resolveCategoryId(index, rawCategoryId);
  return categoryId === null ? null : categoryId + index.namesByRawId.get(rawCategoryId);
}

function compareBudgets(left: Budget, right: Budget): number {
  return (
    compareText(left.month, right.month) ||
    compareText(left.updatedAt, right.updatedAt) ||
    compareText(left.id, right.id)
  );
}

/** Today counts as a remaining day. */
export function countRemainingDays(today: string): number {
  return countDaysInMonth(getLocalMonth(today)) - Number(today.slice(8)) + 1;
}

/** Rounds down, so that spending this much every day stays within the budget. */
export function getDailyAllowanceCents(remainingCents: number, today: string): number {
  return Math.max(0, Math.floor(remainingCents / countRemainingDays(today)));
}
