import type { RecordStore } from '@daykeep/core/records';

const DAY_MS = 86_400_000;

/** Marks the first record of each type as deleted, each a day before the last. */
export function deleteSampleRecords(store: RecordStore, now: number): void {
  const types = new Set(['profile']);
  for (const entry of store.listLoadedEntries()) {
    if (types.has(entry.type)) continue;
    const deletedAt = new Date(now - types.size * DAY_MS).toISOString();
    types.add(entry.type);
    store.writeEntry({ ...entry, record: { ...entry.record, deletedAt } });
  }
}
