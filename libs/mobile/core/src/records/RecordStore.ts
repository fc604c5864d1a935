import type { AnyRecord, RecordType } from '@daykeep/domain/records';
import type { KeyValueStore } from '../platform';
import { forEachInSlices, runStepAndYield } from '../scheduling';
import { Compactor } from './Compactor';
import { EntryIndex } from './EntryIndex';
import { EntryStorage } from './EntryStorage';
import { getLiveRecord, type RecordEntry } from './recordEntry';
import { isEntryKey, isPageKey, isPartitionDeferred } from './storageKeys';
import { WriteBuffer } from './WriteBuffer';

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
  private readonly index = new EntryIndex();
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
    this.compactor = new Compactor(storage, this.entryStorage, this.index.entriesById);
  }

  /** Loads the records that Home needs. Must precede any write. */
  async loadInitialRecords(today: string): Promise<void> {
    this.unloadedEntriesById = new Map();
    const partitions = [...(await runStepAndYield(() => this.entryStorage.scanKeys()))];
    const listKeys = (isDeferred: boolean): string[] =>
      partitions.flatMap(([path, keys]) =>
        isPartitionDeferred(path, today) === isDeferred ? keys : [],
      );
    const deferredKeys = listKeys(true);
    // Unpaged entries come first, so the deferred pages need no check against their keys.
    this.deferredKeys = deferredKeys.filter(isEntryKey).concat(deferredKeys.filter(isPageKey));
    await this.loadKeys(listKeys(false), (key) => this.entryStorage.readUnshadowedEntries(key));
  }

  async loadRemainingRecords(): Promise<void> {
    await this.loadKeys(this.deferredKeys, (key) => this.entryStorage.readEntries(key));
    this.deferredKeys = [];
    this.unloadedEntriesById = null;
  }

  /** Reads from storage when the entry is not loaded yet. */
  getEntry(id: string): RecordEntry | undefined {
    return (
      this.writeBuffer?.get(id) ?? this.index.entriesById.get(id) ?? this.findUnloadedEntry(id)
    );
  }

  getLoadedEntry(id: string): RecordEntry | undefined {
    return this.index.entriesById.get(id);
  }

  /** Deleted and purged entries are included. */
  listLoadedEntries(): RecordEntry[] {
    return [...this.index.entriesById.values()];
  }

  /** The loaded entries that are deleted and not purged. */
  listRestorableEntries(): RecordEntry[] {
    return [...this.index.restorableEntriesById.values()];
  }

  /** The loaded entries, deleted ones included, of the types that can refer to a blob. */
  listBlobEntries(): RecordEntry[] {
    return [...this.index.blobEntriesById.values()];
  }

  listPendingIds(): string[] {
    return this.index.listPendingIds();
  }

  getPendingCount(): number {
    return this.index.pendingCount;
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
  private loadKeys(keys: string[], readEntries: (key: string) => RecordEntry[]): Promise<void> {
    const changes: RecordChange[] = [];
    const loadKey = (key: string): void => {
      const isUnpaged = isEntryKey(key);
      for (const entry of readEntries(key)) {
        const { type, record } = entry;
        // An unpaged entry, a later page or an edit has already supplied the record.
        if (this.index.entriesById.has(record.id)) continue;
        if (isUnpaged) this.compactor.countUnpagedEntry(entry);
        this.index.addEntry(entry);
        if (record.deletedAt === null) changes.push({ type, previous: undefined, next: record });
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
    const previous = getLiveRecord(this.index.replaceEntry(entry));
    const next = getLiveRecord(entry);
    const batchedChange = this.batchedChangesById?.get(id);
    if (batchedChange) batchedChange.next = next;
    else this.batchedChangesById?.set(id, { type: entry.type, previous, next });
  }
}
