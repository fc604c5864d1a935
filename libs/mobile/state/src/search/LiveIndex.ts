import { getLiveRecord } from '@daykeep/core/records';
import { forEachInSlices } from '@daykeep/core/scheduling';
import { ObservableValue } from '@daykeep/core/storage';
import type { RecordOf, RecordType } from '@daykeep/domain/records';
import type { Runtime } from '../app';
import { selectRecords } from '../records';

export type IndexSource = Pick<Runtime, 'database' | 'store'>;

export interface RecordIndex<Type extends RecordType> {
  add(record: RecordOf<Type>): void;
  remove(record: RecordOf<Type>): void;
}

/** The index is mutable, so each change gets a new snapshot object to memoize on. */
export interface IndexSnapshot<Index> {
  index: Index;
}

/** Keeps `index` equal to the live records of one type. It does no work until it is first used. */
export class LiveIndex<Type extends RecordType, Index extends RecordIndex<Type>> {
  /** Null until the first build has finished. */
  readonly snapshot = new ObservableValue<IndexSnapshot<Index> | null>(null);
  private readonly indexedRecordsById = new Map<string, RecordOf<Type>>();
  private readonly staleIds = new Set<string>();
  private firstBuild: Promise<void> | null = null;

  constructor(
    private readonly source: IndexSource,
    private readonly type: Type,
    private readonly index: Index,
  ) {}

  /** Indexes the records in slices that yield, and follows their changes from then on. */
  build(): Promise<void> {
    if (this.firstBuild) return this.firstBuild;
    this.source.database.store.subscribe((changes) => {
      const changedIds = changes.flatMap(({ type, previous, next }) =>
        type === this.type ? ((next ?? previous)?.id ?? []) : [],
      );
      if (changedIds.length > 0) void this.updateInSlices(changedIds);
    });
    const records = selectRecords(this.source.store.getState(), this.type);
    this.firstBuild = this.updateInSlices(records.map(({ id }) => id));
    return this.firstBuild;
  }

  /** Finishes any outstanding indexing without yielding, for a write that needs all of it. */
  getCompleteIndex(): Index {
    void this.build();
    this.staleIds.forEach((id) => this.updateRecord(id));
    return this.index;
  }

  /** The first slice runs at once, so a single edit is indexed before its write returns. */
  private updateInSlices(ids: string[]): Promise<void> {
    ids.forEach((id) => this.staleIds.add(id));
    this.publishIfComplete();
    return forEachInSlices(
      ids,
      (id) => this.updateRecord(id),
      (runSlice) => {
        runSlice();
        this.publishIfComplete();
      },
    );
  }

  private publishIfComplete(): void {
    if (this.staleIds.size === 0) this.snapshot.set({ index: this.index });
  }

  private updateRecord(id: string): void {
    if (!this.staleIds.delete(id)) return;
    const previous = this.indexedRecordsById.get(id);
    const entry = this.source.database.store.getLoadedEntry(id);
    const next = getLiveRecord(entry) as RecordOf<Type> | undefined;
    if (previous) this.index.remove(previous);
    if (next) {
      this.index.add(next);
      this.indexedRecordsById.set(id, next);
    } else {
      this.indexedRecordsById.delete(id);
    }
  }
}
