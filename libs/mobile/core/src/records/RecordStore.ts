import {
  getRecordDefinition,
  RECORD_TYPES,
  type AnyRecord,
  type RecordType,
} from '@daykeep/domain/records';
import type { KeyValueStore } from '../platform';
import { forEachInSlices, runStepAndYield } from '../scheduling';
import { Compactor } from './Compactor';
import { EntryStorage } from './EntryStorage';
import { getLiveRecord, type RecordEntry } from './recordEntry';
import { isEntryKey, isPartitionDeferred } from './storageKeys';
import { WriteBuffer } from './WriteBuffer';

const BLOB_RECORD_TYPES = RECORD_TYPES.filter((type) => getRecordDefinition(type).getBlobKey);
/** Storing and reporting a batch can take as long again. */
const BATCH_DURATION_MS = 15;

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
  private deferredKeys: string[] = [];
  /** What `getEntry` has found in storage, absence included. Null when every record is loaded. */
  private unloadedEntriesById: Map<string, RecordEntry | undefined> | null = null;
  private readonly entryStorage: EntryStorage;
  private readonly compactor: Compactor;
  /** Set during a slice of `forEachInBatches`. */
  private writeBuffer: WriteBuffer | null = null;

  constructor(storage: KeyValueStore) {
    this.entryStorage = new EntryStorage(storage);
    this.compactor = new Compactor(storage, this.entryStorage, this.entriesById);
  }

  /** Loads the records that Home needs. Must precede any write. */
  async loadInitialRecords(today: string): Promise<void> {
    this.unloadedEntriesById = new Map();
    const partitions = [...(await runStepAndYield(() => this.entryStorage.scanKeys()))];
    const listKeys = (isDeferred: boolean): string[] =>
      partitions.flatMap(([path, keys]) =>
        isPartitionDeferred(path, today) === isDeferred ? keys : [],
      );
    this.deferredKeys = listKeys(true);
    await this.loadKeys(listKeys(false));
  }

  async loadRemainingRecords(): Promise<void> {
    await this.loadKeys(this.deferredKeys);
    this.deferredKeys = [];
    this.unloadedEntriesById = null;
  }

  /** Reads from storage when the entry is not loaded yet. */
  getEntry(id: string): RecordEntry | undefined {
    return this.writeBuffer?.get(id) ?? this.entriesById.get(id) ?? this.findUnloadedEntry(id);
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
    if (entry.isPurged) this.compactor.requestCompaction();
    if (this.writeBuffer) {
      this.writeBuffer.add(entry, this.getEntry(entry.record.id));
    } else {
      this.writeUnpagedEntry(entry);
    }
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

  /**
   * Processes many items without blocking the interface, with one change list per time slice. A
   * slice's writes are persisted by its end, and may be reordered as `WriteBuffer` describes.
   */
  forEachInBatches<Item>(
    items: readonly Item[],
    processItem: (item: Item, index: number) => void,
  ): Promise<void> {
    const wrapSlice = (runSlice: () => void): void =>
      this.runBatch(() => this.runBuffered(runSlice));
    return forEachInSlices(items, processItem, wrapSlice, BATCH_DURATION_MS);
  }

  /** Does nothing until every record is loaded. */
  async compactIfDue(): Promise<void> {
    if (!this.unloadedEntriesById) await this.compactor.compactIfDue();
  }

  readonly subscribe = (listener: RecordListener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private reportChanges(changes: RecordChange[]): void {
    this.listeners.forEach((listener) => listener(changes));
  }

  private runBuffered(operation: () => void): void {
    if (this.writeBuffer) return operation();
    const writeBuffer = new WriteBuffer({
      hasUnpagedEntry: (id) => this.entryStorage.hasUnpagedEntry(id),
      writeUnpagedEntry: (entry) => this.writeUnpagedEntry(entry),
      writePage: (entries) => this.writePage(entries),
    });
    this.writeBuffer = writeBuffer;
    try {
      operation();
    } finally {
      this.writeBuffer = null;
      writeBuffer.flush();
    }
  }

  private writeUnpagedEntry(entry: RecordEntry): void {
    this.entryStorage.writeUnpagedEntry(entry);
    this.compactor.countUnpagedEntry(entry);
    this.runBatch(() => this.cacheEntry(entry));
    this.entryStorage.removeReplacedKey();
  }

  private writePage(entries: RecordEntry[]): void {
    this.compactor.requestCompaction();
    this.entryStorage.writePage(entries);
    entries.forEach((entry) => this.cacheEntry(entry));
  }

  /** Bypasses `runBatch`, whose map lookups would cost a third as much as parsing on Hermes. */
  private loadKeys(keys: string[]): Promise<void> {
    const changes: RecordChange[] = [];
    const loadKey = (key: string): void => {
      const isUnpaged = isEntryKey(key);
      for (const entry of this.entryStorage.readEntries(key)) {
        // A later page or an edit has already supplied the record.
        if (this.entriesById.has(entry.record.id)) continue;
        if (isUnpaged) this.compactor.countUnpagedEntry(entry);
        const next = this.indexEntry(entry);
        if (next) changes.push({ type: entry.type, previous: undefined, next });
      }
    };
    return forEachInSlices(keys, loadKey, (runSlice) => {
      runSlice();
      this.reportChanges(changes.splice(0));
    });
  }

  private findUnloadedEntry(id: string): RecordEntry | undefined {
    const entriesById = this.unloadedEntriesById;
    if (!entriesById) return undefined;
    if (!entriesById.has(id)) entriesById.set(id, this.entryStorage.findEntry(id));
    return entriesById.get(id);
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
