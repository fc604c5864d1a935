import {
  createBillFormSchema,
  getBillFormValues,
  getNewBillFormValues,
  type Bill,
  type BillFields,
  type BillFormContext,
  type BillFormValues,
} from '@daykeep/domain/bills';
import { useFormatter, useRecordRepository, useRuntime, useToday } from '@daykeep/state/app';
import { listSettledDates, selectOpenBillOccurrences } from '@daykeep/state/bills';
import { selectDefaultAccountId } from '@daykeep/state/finance';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

export type BillForm = UseFormReturn<BillFormValues, unknown, BillFields>;

export function useBillForm(bill: Bill | undefined): BillForm {
  const { store } = useRuntime();
  const records = useRecordRepository();
  const today = useToday();
  const { decimalSeparator, formatDate } = useFormatter();

  const [initialValues] = useState(() => {
    const state = store.getState();
    if (!bill) return getNewBillFormValues(today, selectDefaultAccountId(state));
    const nextOccurrence = selectOpenBillOccurrences(state, records).find(
      (occurrence) => occurrence.bill.id === bill.id,
    );
    return getBillFormValues(bill, nextOccurrence?.date, decimalSeparator);
  });

  /** Read at validation time, since a payment can arrive while the editor is open. */
  const getContext = (): BillFormContext => ({
    bill,
    initialValues,
    lastSettledDate: bill && listSettledDates(store.getState(), bill.id).sort().at(-1),
    decimalSeparator,
    formatDate: (date) => formatDate(date, 'dayMonthYear'),
  });

  return useForm<BillFormValues, unknown, BillFields>({
    defaultValues: initialValues,
    resolver: (...resolverArguments) =>
      zodResolver(createBillFormSchema(getContext()))(...resolverArguments),
  });
}
