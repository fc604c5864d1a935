import {
  getRecordDefinition,
  RECORD_TYPES,
  type AnyRecord,
  type RecordType,
} from '@daykeep/domain/records';
import type { KeyValueStore } from '../platform';
import { forEachInChunks, forEachInSlices } from '../scheduling';
import { getEntryKey, getKeyId, getLiveRecord, type RecordEntry } from './recordEntry';
import { scanRecordKeys } from './scanRecordKeys';

const BLOB_RECORD_TYPES = RECORD_TYPES.filter((type) => getRecordDefinition(type).getBlobKey);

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
  /** Holds entries, not ids: Hermes hashes every string again whenever a set grows. */
  private readonly pendingEntries = new Set<RecordEntry>();
  private readonly blobEntriesById = new Map<string, RecordEntry>();
  private readonly restorableEntriesById = new Map<string, RecordEntry>();
  private readonly listeners = new Set<RecordListener>();
  private batchedChangesById: Map<string, RecordChange> | null = null;
  /** Both are empty once every record is loaded. */
  private deferredKeys: string[] = [];
  private deferredPrefixes: string[] = [];

  constructor(private readonly storage: KeyValueStore) {}

  /** Loads the records that Home needs. Must precede any write. */
  async loadInitialRecords(today: string): Promise<void> {
    const { initialKeys, deferredKeys, deferredPrefixes } = await scanRecordKeys(
      this.storage,
      today,
    );
    this.deferredKeys = deferredKeys;
    this.deferredPrefixes = deferredPrefixes;
    await this.loadKeys(initialKeys);
    await forEachInChunks(deferredKeys, (key) => {
      if (this.entriesById.has(getKeyId(key))) this.resolveDuplicate(key);
    });
  }

  async loadRemainingRecords(): Promise<void> {
    await this.loadKeys(this.deferredKeys);
    this.deferredKeys = [];
    this.deferredPrefixes = [];
  }

  /** Reads from storage when the entry is not loaded yet. */
  getEntry(id: string): RecordEntry | undefined {
    return this.entriesById.get(id) ?? this.readUnloadedEntries(id).reduce(pickLatest, undefined);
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

  /** The loaded entries, deleted ones included, of the types that can refer to a blob. */
  listBlobEntries(): RecordEntry[] {
    return [...this.blobEntriesById.values()];
  }

  listPendingIds(): string[] {
    return Array.from(this.pendingEntries, ({ record }) => record.id);
  }

  getPendingCount(): number {
    return this.pendingEntries.size;
  }

  /** Persists `entry`, then reports it. Throws if storage cannot be written. */
  writeEntry(entry: RecordEntry): void {
    const { id } = entry.record;
    const previousEntry = this.entriesById.get(id);
    const previousEntries = previousEntry ? [previousEntry] : this.readUnloadedEntries(id);
    const key = getEntryKey(entry);
    this.storage.set(key, JSON.stringify(entry));
    // A crash here leaves the record under both keys, which `resolveDuplicate` repairs.
    for (const previousKey of previousEntries.map(getEntryKey)) {
      if (previousKey !== key) this.storage.remove(previousKey);
    }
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
      this.reportChanges(changes);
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

  private reportChanges(changes: RecordChange[]): void {
    this.listeners.forEach((listener) => listener(changes));
  }

  /** Bypasses `runBatch`, whose map lookups would cost a third as much as parsing on Hermes. */
  private loadKeys(keys: string[]): Promise<void> {
    const changes: RecordChange[] = [];
    const duplicateKeys: string[] = [];
    const loadKey = (key: string): void => {
      const entry = this.readEntry(key);
      // The record has moved to another key since the scan.
      if (!entry) return;
      if (this.entriesById.has(entry.record.id)) {
        duplicateKeys.push(key);
        return;
      }
      const next = this.indexEntry(entry);
      if (next) changes.push({ type: entry.type, previous: undefined, next });
    };
    return forEachInSlices(keys, loadKey, (runSlice) => {
      runSlice();
      this.reportChanges(changes.slice());
      changes.length = 0;
      duplicateKeys.splice(0).forEach((key) => this.resolveDuplicate(key));
    });
  }

  /** Keeps the later of the entry under `key` and the loaded entry with the same id. */
  private resolveDuplicate(key: string): void {
    const loadedEntry = this.entriesById.get(getKeyId(key));
    const storedEntry = this.readEntry(key);
    if (!loadedEntry || !storedEntry || getEntryKey(loadedEntry) === key) return;
    if (pickLatest(loadedEntry, storedEntry) === loadedEntry) {
      this.storage.remove(key);
    } else {
      this.storage.remove(getEntryKey(loadedEntry));
      this.runBatch(() => this.cacheEntry(storedEntry));
    }
  }

  /** One lookup for each deferred partition is far cheaper than an index of every key. */
  private readUnloadedEntries(id: string): RecordEntry[] {
    return this.deferredPrefixes.flatMap((prefix) => this.readEntry(prefix + id) ?? []);
  }

  private readEntry(key: string): RecordEntry | undefined {
    const json = this.storage.getString(key);
    return json === undefined ? undefined : JSON.parse(json);
  }

  private cacheEntry(entry: RecordEntry): void {
    const { id } = entry.record;
    const previousEntry = this.entriesById.get(id);
    const previous = getLiveRecord(previousEntry);
    if (previousEntry) this.pendingEntries.delete(previousEntry);
    this.restorableEntriesById.delete(id);
    const next = this.indexEntry(entry);
    const batchedChange = this.batchedChangesById?.get(id);
    if (batchedChange) batchedChange.next = next;
    else this.batchedChangesById?.set(id, { type: entry.type, previous, next });
  }

  /** Returns the record if it is live. */
  private indexEntry(entry: RecordEntry): AnyRecord | undefined {
    const { id } = entry.record;
    const liveRecord = getLiveRecord(entry);
    this.entriesById.set(id, entry);
    if (entry.pending) this.pendingEntries.add(entry);
    if (BLOB_RECORD_TYPES.includes(entry.type)) this.blobEntriesById.set(id, entry);
    if (!liveRecord && !entry.isPurged) this.restorableEntriesById.set(id, entry);
    return liveRecord;
  }
}

function pickLatest(first: RecordEntry | undefined, second: RecordEntry): RecordEntry | undefined {
  return first && first.record.updatedAt >= second.record.updatedAt ? first : second;
}
