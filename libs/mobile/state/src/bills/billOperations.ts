import type { RecordRepository } from '@daykeep/core/records';
import type { Bill } from '@daykeep/domain/bills';
import { getSettlementIds } from './settlementIds';

/**
 * Records the payment of the occurrence on `date`, unless it is paid. An early payment is dated
 * `today`. Returns the function that undoes it.
 */
export function payBillOccurrence(
  records: RecordRepository,
  bill: Bill,
  date: string,
  today: string,
): () => void {
  const { paymentId } = getSettlementIds(records, bill, date);
  if (records.get('transaction', paymentId)) return () => undefined;
  const { id: billId, type, amountCents, accountId, categoryId, title } = bill;
  const fields = {
    type,
    amountCents,
    accountId,
    categoryId,
    date: date < today ? date : today,
    note: title,
    occurrence: { billId, date },
  };
  // A generated version loses to an amount or receipt that another device has already edited in.
  if (!records.generate('transaction', fields)) records.create('transaction', fields);
  return () => records.withdraw('transaction', paymentId);
}

/** Returns the function that undoes it. */
export function setBillOccurrenceSkipped(
  records: RecordRepository,
  bill: Bill,
  date: string,
  isSkipped: boolean,
): () => void {
  if (isSkipped) records.create('billSkip', { billId: bill.id, date });
  else records.remove('billSkip', getSettlementIds(records, bill, date).skipId);
  return () => setBillOccurrenceSkipped(records, bill, date, !isSkipped);
}
