import {
  getRecordDefinition,
  isRecordType,
  type AnyRecord,
  type RecordType,
} from '@daykeep/domain/records';
import type { KeyValueStore } from '../platform';
import { forEachInSlices } from '../scheduling';
import {
  DELETED_PARTITION,
  getEntryKey,
  getLiveRecord,
  RECORD_KEY_PREFIX,
  type RecordEntry,
} from './recordEntry';

const ID_LENGTH = 36;

/** A change to the live records. A side is undefined when the record is absent or deleted. */
export interface RecordChange {
  type: RecordType;
  previous: AnyRecord | undefined;
  next: AnyRecord | undefined;
}

/** `changes` is empty when only sync state or deleted records changed. */
export type RecordListener = (changes: RecordChange[]) => void;

/** Keeps record entries in storage and in memory, and reports their changes. */
export class RecordStore {
  private readonly entriesById = new Map<string, RecordEntry>();
  private readonly unloadedKeysById = new Map<string, string>();
  private readonly pendingIds = new Set<string>();
  private readonly restorableEntriesById = new Map<string, RecordEntry>();
  private readonly listeners = new Set<RecordListener>();
  private batchedChangesById: Map<string, RecordChange> | null = null;

  constructor(private readonly storage: KeyValueStore) {}

  /** Indexes every stored record and loads those that Home needs. Must precede any write. */
  async loadInitialRecords(today: string): Promise<void> {
    const initialIds: string[] = [];
    const isDeferredByPrefix = new Map<string, boolean>();
    await forEachInSlices(this.storage.getAllKeys(), (key) => {
      if (!key.startsWith(RECORD_KEY_PREFIX)) return;
      const id = key.slice(-ID_LENGTH);
      const prefix = key.slice(0, -ID_LENGTH);
      this.indexKey(id, key);
      if (!isDeferredByPrefix.has(prefix))
        isDeferredByPrefix.set(prefix, isDeferred(prefix, today));
      if (!isDeferredByPrefix.get(prefix)) initialIds.push(id);
    });
    await this.forEachInBatches(initialIds, (id) => this.loadEntry(id));
  }

  async loadRemainingRecords(): Promise<void> {
    await this.forEachInBatches([...this.unloadedKeysById.keys()], (id) => this.loadEntry(id));
  }

  /** Reads from storage when the entry is not loaded yet. */
  getEntry(id: string): RecordEntry | undefined {
    const unloadedKey = this.unloadedKeysById.get(id);
    return unloadedKey ? this.readEntry(unloadedKey) : this.entriesById.get(id);
  }

  getLoadedEntry(id: string): RecordEntry | undefined {
    return this.entriesById.get(id);
  }

  /** Deleted and purged entries are included. */
  listLoadedEntries(): RecordEntry[] {
    return [...this.entriesById.values()];
  }

  /** The loaded entries that are deleted and not purged. */
  listRestorableEntries(): RecordEntry[] {
    return [...this.restorableEntriesById.values()];
  }

  listPendingIds(): string[] {
    return [...this.pendingIds];
  }

  getPendingCount(): number {
    return this.pendingIds.size;
  }

  /** Persists `entry`, then reports it. Throws if storage cannot be written. */
  writeEntry(entry: RecordEntry): void {
    const { id } = entry.record;
    const previousEntry = this.entriesById.get(id);
    const previousKey = previousEntry ? getEntryKey(previousEntry) : this.unloadedKeysById.get(id);
    const key = getEntryKey(entry);
    this.storage.set(key, JSON.stringify(entry));
    // A crash here leaves the record under both keys, which `indexKey` repairs.
    if (previousKey && previousKey !== key) this.storage.remove(previousKey);
    this.runBatch(() => this.cacheEntry(entry));
  }

  /** Reports the writes that `operation` makes as one change list. They are not one transaction. */
  runBatch<Result>(operation: () => Result): Result {
    if (this.batchedChangesById) return operation();
    const changesById = new Map<string, RecordChange>();
    this.batchedChangesById = changesById;
    try {
      return operation();
    } finally {
      this.batchedChangesById = null;
      const changes = [...changesById.values()].filter(({ previous, next }) => previous !== next);
      this.listeners.forEach((listener) => listener(changes));
    }
  }

  /** Processes many items without blocking the interface, with one change list per time slice. */
  forEachInBatches<Item>(
    items: readonly Item[],
    processItem: (item: Item, index: number) => void,
  ): Promise<void> {
    return forEachInSlices(items, processItem, (runSlice) => this.runBatch(runSlice));
  }

  readonly subscribe = (listener: RecordListener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private indexKey(id: string, key: string): void {
    const otherKey = this.unloadedKeysById.get(id);
    if (!otherKey) {
      this.unloadedKeysById.set(id, key);
      return;
    }
    const isNewer =
      this.readEntry(key).record.updatedAt > this.readEntry(otherKey).record.updatedAt;
    this.storage.remove(isNewer ? otherKey : key);
    this.unloadedKeysById.set(id, isNewer ? key : otherKey);
  }

  private loadEntry(id: string): void {
    const key = this.unloadedKeysById.get(id);
    if (key) this.cacheEntry(this.readEntry(key));
  }

  private readEntry(key: string): RecordEntry {
    const json = this.storage.getString(key);
    if (json === undefined) throw new Error(`storage has no value for key ${key}`);
    return JSON.parse(json);
  }

  private cacheEntry(entry: RecordEntry): void {
    const { id } = entry.record;
    const next = getLiveRecord(entry);
    const batchedChange = this.batchedChangesById?.get(id);
    if (batchedChange) {
      batchedChange.next = next;
    } else {
      const previous = getLiveRecord(this.entriesById.get(id));
      this.batchedChangesById?.set(id, { type: entry.type, previous, next });
    }
    this.entriesById.set(id, entry);
    this.unloadedKeysById.delete(id);
    if (entry.pending) this.pendingIds.add(id);
    else this.pendingIds.delete(id);
    if (next || entry.isPurged) this.restorableEntriesById.delete(id);
    else this.restorableEntriesById.set(id, entry);
  }
}

function isDeferred(keyPrefix: string, today: string): boolean {
  const [, type = '', partition = ''] = keyPrefix.split('/');
  if (!isRecordType(type)) throw new Error(`storage holds records of unknown type ${type}`);
  if (partition === DELETED_PARTITION) return true;
  return getRecordDefinition(type).isLoadDeferred?.(partition, today) ?? false;
}
