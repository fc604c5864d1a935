import type { BillSkip } from '@daykeep/domain/bills';
import { appendToGroup } from '@daykeep/domain/collections';
import type { Transaction } from '@daykeep/domain/finance';
import { memoizeByIdentity, selectRecords, selectTable, type RecordsState } from '../records';

type DatesByBillId = ReadonlyMap<string, readonly string[]>;

function groupDates(occurrences: readonly Pick<BillSkip, 'billId' | 'date'>[]): DatesByBillId {
  const datesByBillId = new Map<string, string[]>();
  for (const { billId, date } of occurrences) appendToGroup(datesByBillId, billId, date);
  return datesByBillId;
}

const getSkippedDates = memoizeByIdentity(groupDates);

export const getPaidDates = memoizeByIdentity((partition: readonly Transaction[]) =>
  groupDates(
    partition.map(({ occurrence }) => occurrence).filter((occurrence) => occurrence !== undefined),
  ),
);

/** Unordered, and includes those of earlier schedules. Right only once all records are loaded. */
export function listSettledDates(state: { records: RecordsState }, billId: string): string[] {
  return [
    getSkippedDates(selectRecords(state, 'billSkip')),
    ...Object.values(selectTable(state, 'transaction')).map(getPaidDates),
  ].flatMap((datesByBillId) => datesByBillId.get(billId) ?? []);
}
