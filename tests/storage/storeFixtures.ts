import type { KeyValueStore } from '@daykeep/core/platform';
import { RecordStore, type RecordEntry } from '@daykeep/core/records';

export const TODAY = '2027-01-12';

export const getId = (index: number): string =>
  `66666666-6666-4666-8666-${String(index).padStart(12, '0')}`;

/** A transaction of December, which loads after Home's records. */
export function createEntry(index: number, fields: object = {}): RecordEntry {
  const time = '2027-01-12T09:00:00.000Z';
  const metadata = { createdAt: time, updatedAt: time, deletedAt: null, versionId: getId(index) };
  return {
    type: 'transaction',
    record: { id: getId(index), date: '2026-12-31', ...metadata, ...fields },
  };
}

export function createEntries(count: number, fields: object = {}): RecordEntry[] {
  return Array.from({ length: count }, (_, index) => createEntry(index, fields));
}

export function writeInBulk(store: RecordStore, entries: RecordEntry[]): Promise<void> {
  return store.forEachInBatches([entries], () =>
    entries.forEach((entry) => store.writeEntry(entry)),
  );
}

export async function openPartlyLoadedStore(storage: KeyValueStore): Promise<RecordStore> {
  const store = new RecordStore(storage);
  await store.loadInitialRecords(TODAY);
  return store;
}

export async function openStore(storage: KeyValueStore): Promise<RecordStore> {
  const store = await openPartlyLoadedStore(storage);
  await store.loadRemainingRecords();
  return store;
}
