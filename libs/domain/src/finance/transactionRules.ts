import { compareText } from '../text';
import type { Split, Transaction, TransactionType } from './records';

export type TransactionKind = TransactionType | 'adjustment';

export const TRANSACTION_KIND_LABELS: Record<TransactionKind, string> = {
  expense: 'Expense',
  income: 'Income',
  transfer: 'Transfer',
  refund: 'Refund',
  adjustment: 'Balance adjustment',
};

export function getTransactionKind(transaction: Transaction): TransactionKind {
  return transaction.isAdjustment ? 'adjustment' : transaction.type;
}

/** The change to the balance of `accountId`. A transfer's destination gets the opposite. */
export function getSignedAmountCents({ type, amountCents }: Transaction): number {
  return type === 'income' || type === 'refund' ? amountCents : -amountCents;
}

/** The amounts by raw category id. Transfers and adjustments have none. */
export function listCategoryParts(transaction: Transaction): readonly Split[] {
  if (transaction.type === 'transfer' || transaction.isAdjustment) return [];
  return transaction.splits ?? [transaction];
}

export function compareNewestFirst(left: Transaction, right: Transaction): number {
  return (
    compareText(right.date, left.date) ||
    compareText(right.createdAt, left.createdAt) ||
    compareText(right.id, left.id)
  );
}

/** The fields of the adjustment that takes a balance to `bankBalanceCents`; null if it is there. */
export function getAdjustmentFields(
  balanceCents: number,
  bankBalanceCents: number,
): Pick<Transaction, 'type' | 'amountCents' | 'isAdjustment'> | null {
  const differenceCents = bankBalanceCents - balanceCents;
  if (differenceCents === 0) return null;
  return {
    type: differenceCents > 0 ? 'income' : 'expense',
    amountCents: Math.abs(differenceCents),
    isAdjustment: true,
  };
}
