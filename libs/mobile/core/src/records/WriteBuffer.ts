import { groupBy, splitIntoBatches } from '@daykeep/domain/collections';
import { getRecordDefinition } from '@daykeep/domain/records';
import { isPageable, MAX_PAGE_ENTRY_COUNT } from './pageFormat';
import type { RecordEntry } from './recordEntry';
import { getPartitionPath } from './storageKeys';

/** Fewer entries are written unpaged, so that an ordinary sync causes no compaction. */
const MIN_PAGED_ENTRY_COUNT = 50;

interface EntryWriter {
  hasUnpagedEntry(id: string): boolean;
  writeUnpagedEntry(entry: RecordEntry): void;
  writePage(entries: RecordEntry[]): void;
}

/**
 * Collects bulk writes to the large tables into pages, which are written partition by partition.
 * Other writes are made at once, so a parent is stored before its children. A write that deletes
 * or moves a record is stored after every earlier write.
 */
export class WriteBuffer {
  private entriesById = new Map<string, RecordEntry>();

  constructor(private readonly writer: EntryWriter) {}

  get(id: string): RecordEntry | undefined {
    return this.entriesById.get(id);
  }

  add(entry: RecordEntry, previousEntry: RecordEntry | undefined): void {
    if (this.canWriteToPage(entry, previousEntry)) {
      this.entriesById.set(entry.record.id, entry);
      return;
    }
    if (previousEntry) this.flush();
    this.writer.writeUnpagedEntry(entry);
  }

  /** If a write throws, the entries that are not written yet are discarded. */
  flush(): void {
    if (this.entriesById.size === 0) return;
    const entries = [...this.entriesById.values()];
    this.entriesById = new Map();
    if (entries.length < MIN_PAGED_ENTRY_COUNT) {
      entries.forEach((entry) => this.writer.writeUnpagedEntry(entry));
      return;
    }
    for (const partitionEntries of groupBy(entries, getPartitionPath).values()) {
      for (const pageEntries of splitIntoBatches(partitionEntries, MAX_PAGE_ENTRY_COUNT)) {
        this.writer.writePage(pageEntries);
      }
    }
  }

  /** A page overrides only earlier pages of its own partition. */
  private canWriteToPage(entry: RecordEntry, previousEntry: RecordEntry | undefined): boolean {
    if (!getRecordDefinition(entry.type).getPartition || !isPageable(entry)) return false;
    if (!previousEntry) return true;
    return (
      !this.writer.hasUnpagedEntry(entry.record.id) &&
      getPartitionPath(previousEntry) === getPartitionPath(entry)
    );
  }
}
