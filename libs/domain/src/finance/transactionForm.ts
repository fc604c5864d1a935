import { z } from 'zod';
import {
  createAmountTextSchema,
  formatAmountInput,
  parseAmountCents,
  positiveCentsSchema,
  sumCents,
} from '../money';
import { transactionSchema, type Transaction, type TransactionType } from './records';

export interface SplitFormValues {
  categoryId: string | null;
  amountText: string;
}

export interface TransactionFormValues {
  type: TransactionType;
  amountText: string;
  accountId: string | null;
  destinationAccountId: string | null;
  categoryId: string | null;
  /** Empty unless the transaction is split. */
  splits: SplitFormValues[];
  date: string;
  note: string;
}

export type TransactionFields = z.output<typeof transactionSchema>;

/** Parses the editor's text into record fields, which then pass the record's own rules. */
export function createTransactionFormSchema(
  decimalSeparator: string,
): z.ZodType<TransactionFields, TransactionFormValues> {
  const amountText = createAmountTextSchema(positiveCentsSchema, decimalSeparator);
  const optionalId = z.string().nullable();
  const { shape } = transactionSchema;
  return z
    .object({
      type: shape.type,
      amountText,
      accountId: optionalId.pipe(shape.accountId),
      destinationAccountId: optionalId,
      categoryId: optionalId,
      splits: z.array(z.object({ categoryId: optionalId, amountText })),
      date: shape.date,
      note: z.string().trim(),
    })
    .transform(({ amountText: amountCents, ...values }): z.input<typeof transactionSchema> => {
      const isTransfer = values.type === 'transfer';
      const splits = values.splits.map((split) => ({
        categoryId: split.categoryId,
        amountCents: split.amountText,
      }));
      // Unused fields are set to undefined, which removes them from an edited record.
      return {
        ...values,
        amountCents,
        note: values.note || null,
        categoryId: isTransfer || splits.length > 0 ? null : values.categoryId,
        destinationAccountId: isTransfer ? (values.destinationAccountId ?? undefined) : undefined,
        splits: !isTransfer && splits.length > 0 ? splits : undefined,
      };
    })
    .pipe(transactionSchema);
}

export function getTransactionFormValues(
  transaction: Transaction,
  decimalSeparator: string,
): TransactionFormValues {
  return {
    type: transaction.type,
    amountText: formatAmountInput(transaction.amountCents, decimalSeparator),
    accountId: transaction.accountId,
    destinationAccountId: transaction.destinationAccountId ?? null,
    categoryId: transaction.categoryId,
    splits: (transaction.splits ?? []).map(({ categoryId, amountCents }) => ({
      categoryId,
      amountText: formatAmountInput(amountCents, decimalSeparator),
    })),
    date: transaction.date,
    note: transaction.note ?? '',
  };
}

/** Negative when the parts exceed the amount. Text that is not an amount counts as 0. */
export function getUnassignedCents(
  values: Pick<TransactionFormValues, 'amountText' | 'splits'>,
  decimalSeparator: string,
): number {
  const getCents = ({ amountText }: { amountText: string }): number =>
    parseAmountCents(amountText, decimalSeparator) ?? 0;
  return getCents(values) - sumCents(values.splits, getCents);
}
