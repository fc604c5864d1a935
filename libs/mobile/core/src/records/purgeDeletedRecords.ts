import { createPurgedEntry } from './recordEntry';
import type { RecordStore } from './RecordStore';

export const DELETED_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Erases the fields of records deleted 30 days ago. A delete that awaits the server is kept. */
export async function purgeDeletedRecords(
  store: RecordStore,
  { now, hasAccount }: { now: number; hasAccount: boolean },
): Promise<void> {
  const cutoffTime = new Date(now - DELETED_RETENTION_MS).toISOString();
  await store.forEachInBatches(store.listRestorableEntries(), ({ record: { id } }) => {
    const entry = store.getEntry(id);
    if (!entry?.record.deletedAt || entry.record.deletedAt > cutoffTime) return;
    if (entry.isPurged || (entry.pending && hasAccount)) return;
    store.writeEntry(createPurgedEntry(entry.type, entry.record));
  });
}
