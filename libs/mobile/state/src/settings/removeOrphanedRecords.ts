import type { RecordRepository } from '@daykeep/core/records';
import type { AnyRecord } from '@daykeep/domain/records';
import { selectTable, type RecordsState } from '../records';

/** These outlive a deleted parent, so that restoring it restores its history. */
const DEPENDENT_TYPES = [
  { type: 'habitCheck', parentField: 'habitId' },
  { type: 'goalEntry', parentField: 'goalId' },
  { type: 'billSkip', parentField: 'billId' },
] as const;

/** Deletes the records whose parent has been purged and so can no longer be restored. */
export async function removeOrphanedRecords(
  records: RecordRepository,
  state: { records: RecordsState },
): Promise<void> {
  const { store } = records;
  for (const { type, parentField } of DEPENDENT_TYPES) {
    const children: AnyRecord[] = Object.values(selectTable(state, type)).flat();
    await store.forEachInBatches(children, (child) => {
      if (store.getEntry(child[parentField] as string)?.isPurged) records.remove(type, child.id);
    });
  }
}
