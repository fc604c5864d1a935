import type { RecordRepository } from '@daykeep/core/records';
import type { Bill, OccurrenceStatus } from '@daykeep/domain/bills';
import { memoizeByIdentity } from '../records';

interface SettlementIds {
  paymentId: string;
  skipId: string;
}

// Each id costs an HMAC, and statuses are read again after every change to a transaction.
const getIdCache = memoizeByIdentity<Bill, Map<string, SettlementIds>>(() => new Map());

export function getSettlementIds(
  records: RecordRepository,
  bill: Bill,
  date: string,
): SettlementIds {
  const idsByDate = getIdCache(bill);
  const ids = idsByDate.get(date) ?? {
    paymentId: records.deriveId('transaction', [bill.id, date]),
    skipId: records.deriveId('billSkip', [bill.id, date]),
  };
  idsByDate.set(date, ids);
  return ids;
}

/** Reads through to storage, so it is right before the deferred months are loaded. */
export function readOccurrenceStatus(
  records: RecordRepository,
  bill: Bill,
  date: string,
): OccurrenceStatus {
  const { paymentId, skipId } = getSettlementIds(records, bill, date);
  if (records.get('transaction', paymentId)) return 'paid';
  return records.get('billSkip', skipId) ? 'skipped' : 'open';
}
