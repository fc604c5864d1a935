import {
  createTransactionFormSchema,
  getTransactionFormValues,
  type Transaction,
  type TransactionFields,
  type TransactionFormValues,
} from '@daykeep/domain/finance';
import { useFormatter, useRecordRepository, useRuntime, useToday } from '@daykeep/state/app';
import { selectDefaultAccountId } from '@daykeep/state/finance';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { FinanceRouteParams } from '../routeParams';

export type TransactionForm = UseFormReturn<TransactionFormValues, unknown, TransactionFields>;

export function useTransactionForm(
  transaction: Transaction | undefined,
  { accountId, refundedTransactionId }: FinanceRouteParams['TransactionEditor'] = {},
): TransactionForm {
  const { store } = useRuntime();
  const records = useRecordRepository();
  const today = useToday();
  const { decimalSeparator } = useFormatter();
  const schema = useMemo(() => createTransactionFormSchema(decimalSeparator), [decimalSeparator]);

  const [defaultValues] = useState((): TransactionFormValues => {
    if (transaction) return getTransactionFormValues(transaction, decimalSeparator);
    const expense = refundedTransactionId && records.get('transaction', refundedTransactionId);
    if (expense)
      return {
        ...getTransactionFormValues(expense, decimalSeparator),
        type: 'refund',
        date: today,
      };
    return {
      type: 'expense',
      amountText: '',
      accountId: accountId ?? selectDefaultAccountId(store.getState()),
      destinationAccountId: null,
      categoryId: null,
      splits: [],
      date: today,
      note: '',
    };
  });
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Changes fields as the user would: the form becomes dirty, and shown errors are checked again. */
export function changeFormValues(
  form: TransactionForm,
  changes: Partial<TransactionFormValues>,
): void {
  for (const name of Object.keys(changes) as (keyof TransactionFormValues)[]) {
    form.setValue(name, changes[name] ?? null, { shouldDirty: true });
  }
  if (form.formState.isSubmitted) void form.trigger();
}
