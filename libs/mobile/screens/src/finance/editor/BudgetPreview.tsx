import { getLocalMonth } from '@daykeep/domain/dates';
import {
  createPartMatcher,
  findBudget,
  resolveCategoryId,
  sumCashFlow,
  type Transaction,
} from '@daykeep/domain/finance';
import { parseAmountCents } from '@daykeep/domain/money';
import { useAppSelector, useFormatter } from '@daykeep/state/app';
import { selectCategoryIndex, selectMonthSummary } from '@daykeep/state/finance';
import { Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { TransactionForm } from './useTransactionForm';

interface BudgetPreviewProps {
  form: TransactionForm;
  savedTransaction: Transaction | undefined;
}

/** What the chosen category's budget will have left once the transaction is saved. */
export function BudgetPreview({ form, savedTransaction }: BudgetPreviewProps): ReactNode {
  const { decimalSeparator, formatMoney } = useFormatter();
  const [type, amountText, categoryId, date] = useWatch({
    control: form.control,
    name: ['type', 'amountText', 'categoryId', 'date'],
  });
  const month = getLocalMonth(date);
  const index = useAppSelector(selectCategoryIndex);
  const summary = useAppSelector((state) => selectMonthSummary(state, month));
  const budget = findBudget(summary, resolveCategoryId(index, categoryId));
  if (!budget || type === 'income') return null;

  // The saved version is already part of the budget, and this edit replaces it.
  const replacedTransactions = savedTransaction?.date.startsWith(month) ? [savedTransaction] : [];
  const replaced = sumCashFlow(
    replacedTransactions,
    createPartMatcher({ categoryIds: [categoryId] }, index),
  );
  const amountCents = parseAmountCents(amountText, decimalSeparator) ?? 0;
  const remainingCents =
    budget.remainingCents +
    replaced.spendingCents +
    (type === 'refund' ? amountCents : -amountCents);
  const { name } = budget.category;
  return (
    <Text variant="caption" color={remainingCents < 0 ? 'danger' : 'textMuted'} align="center">
      {remainingCents < 0
        ? `${name} will be ${formatMoney(-remainingCents)} over budget`
        : `${name} will have ${formatMoney(remainingCents)} left`}
    </Text>
  );
}
