import { countDaysInMonth } from '../dates';
import { sumCents } from '../money';
import { resolveCategory, resolveCategoryId, type CategoryIndex } from './categoryIndex';
import { foldByCategory } from './mergeTotals';
import type { Category } from './records';
import type { TransactionTotals, ValuesByCategoryId } from './transactionTotals';

export interface CategoryAmount {
  /** Undefined for transactions without a category. */
  category: Category | undefined;
  amountCents: number;
}

export interface BudgetProgress {
  limitCents: number;
  spentCents: number;
  /** Negative when the budget is exceeded. */
  remainingCents: number;
}

export interface CategoryBudget extends BudgetProgress {
  category: Category;
}

export interface MonthSummary {
  month: string;
  incomeCents: number;
  /** Expenses less refunds, without transfers and adjustments. */
  spendingCents: number;
  /** One entry per day of the month. */
  spendingCentsByDay: readonly number[];
  /** The part of `spendingCentsByDay` in categories that have a budget. */
  budgetedCentsByDay: readonly number[];
  /** Largest first. A category with more refunds than expenses is negative. */
  spendingByCategory: CategoryAmount[];
  incomeByCategory: CategoryAmount[];
  /** By category name. */
  budgets: CategoryBudget[];
  /** The sum over budgeted categories, or null when there are none. */
  totalBudget: BudgetProgress | null;
}

export function summarizeMonth(
  month: string,
  totals: TransactionTotals,
  limitsById: ValuesByCategoryId,
  index: CategoryIndex,
): MonthSummary {
  const spendingById = foldByCategory(totals.spendingCentsByCategoryId, index);
  const budgets = index.categories.flatMap((category) => {
    const limitCents = limitsById.get(category.id);
    if (limitCents === undefined) return [];
    return { category, ...getProgress(limitCents, spendingById.get(category.id) ?? 0) };
  });
  const totalBudget = getProgress(
    sumCents(budgets, ({ limitCents }) => limitCents),
    sumCents(budgets, ({ spentCents }) => spentCents),
  );
  const dailySeries = [...totals.dailySpendingCentsByCategoryId];
  const budgetedSeries = dailySeries.filter(([id]) => limitsById.has(resolveCategoryId(index, id)));
  const sumByDay = (series: typeof dailySeries): number[] =>
    Array.from({ length: countDaysInMonth(month) }, (_, dayIndex) =>
      sumCents(series, ([, centsByDay]) => centsByDay[dayIndex] ?? 0),
    );
  return {
    month,
    incomeCents: totals.incomeCents,
    spendingCents: totals.spendingCents,
    spendingCentsByDay: sumByDay(dailySeries),
    budgetedCentsByDay: sumByDay(budgetedSeries),
    spendingByCategory: rankCategories(spendingById, index),
    incomeByCategory: rankCategories(foldByCategory(totals.incomeCentsByCategoryId, index), index),
    budgets,
    totalBudget: budgets.length > 0 ? totalBudget : null,
  };
}

/** Exceeds 1 when the budget is exceeded. */
export function getSpentFraction({ limitCents, spentCents }: BudgetProgress): number {
  return spentCents > 0 ? spentCents / limitCents : 0;
}

export function findBudget(
  summary: MonthSummary,
  categoryId: string | null | undefined,
): CategoryBudget | undefined {
  return summary.budgets.find(({ category }) => category.id === categoryId);
}

function getProgress(limitCents: number, spentCents: number): BudgetProgress {
  return { limitCents, spentCents, remainingCents: limitCents - spentCents };
}

function rankCategories(centsById: ValuesByCategoryId, index: CategoryIndex): CategoryAmount[] {
  return [...centsById]
    .map(([id, amountCents]) => ({ category: resolveCategory(index, id), amountCents }))
    .sort((left, right) => right.amountCents - left.amountCents);
}
