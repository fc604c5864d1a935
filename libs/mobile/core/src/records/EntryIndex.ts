import { getRecordDefinition, RECORD_TYPES } from '@daykeep/domain/records';
import type { RecordEntry } from './recordEntry';

const BLOB_RECORD_TYPES = RECORD_TYPES.filter((type) => getRecordDefinition(type).getBlobKey);

/** The current version of each loaded record, and the subsets that background jobs list. */
export class EntryIndex {
  readonly entriesById = new Map<string, RecordEntry>();
  readonly blobEntriesById = new Map<string, RecordEntry>();
  readonly restorableEntriesById = new Map<string, RecordEntry>();
  pendingCount = 0;
  /** Built on first use. Without an account every entry is pending and none is ever listed. */
  private pendingIds: Set<string> | null = null;

  /** For a record that the index does not hold. */
  addEntry(entry: RecordEntry): void {
    const { id, deletedAt } = entry.record;
    this.entriesById.set(id, entry);
    if (entry.pending) {
      this.pendingCount++;
      this.pendingIds?.add(id);
    }
    if (BLOB_RECORD_TYPES.includes(entry.type)) this.blobEntriesById.set(id, entry);
    if (deletedAt !== null && !entry.isPurged) this.restorableEntriesById.set(id, entry);
  }

  /** Returns the record's previous entry, if any. */
  replaceEntry(entry: RecordEntry): RecordEntry | undefined {
    const { id } = entry.record;
    const previousEntry = this.entriesById.get(id);
    if (previousEntry?.pending) this.pendingCount--;
    this.pendingIds?.delete(id);
    this.restorableEntriesById.delete(id);
    this.addEntry(entry);
    return previousEntry;
  }

  listPendingIds(): string[] {
    if (!this.pendingIds) {
      const pendingEntries = [...this.entriesById.values()].filter(({ pending }) => pending);
      this.pendingIds = new Set(pendingEntries.map(({ record }) => record.id));
    }
    return [...this.pendingIds];
  }
}
