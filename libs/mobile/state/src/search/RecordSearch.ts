import { forEachInSlices, yieldToEventLoop } from '@daykeep/core/scheduling';
import { ObservableValue } from '@daykeep/core/storage';
import type { RecordOf } from '@daykeep/domain/records';
import {
  SEARCHABLE_FIELDS,
  SEARCHABLE_TYPES,
  SearchIndex,
  type IndexedType,
  type SearchableType,
} from '@daykeep/domain/search';
import { splitSearchTerms } from '@daykeep/domain/text';
import { findTransactions, getNoteIndex, selectMonthPartitions } from '../finance';
import { memoizeByIdentity } from '../records';
import { LiveIndex, type IndexSource } from './LiveIndex';

const DEFAULT_GROUP_LIMIT = 4;

type LiveSearchIndex<Type extends IndexedType> = LiveIndex<Type, SearchIndex<RecordOf<Type>>>;

export type SearchResult = {
  [Type in SearchableType]: { type: Type; record: RecordOf<Type> };
}[SearchableType];

export interface SearchGroup {
  type: SearchableType;
  results: SearchResult[];
  /** Whether the limit cut the results short. */
  hasMore: boolean;
}

interface SearchOptions {
  types?: readonly SearchableType[];
  /** Results per type. */
  limit?: number;
}

/** The one search over every searchable type. Await `build`, then call `search`. */
export class RecordSearch {
  readonly indexes: { [Type in IndexedType]: LiveSearchIndex<Type> };
  /** Replaced whenever results may have changed. */
  readonly status = new ObservableValue({ isComplete: false });
  private areTransactionsIndexed = false;
  private firstBuild: Promise<void> | null = null;

  constructor(private readonly source: IndexSource) {
    this.indexes = {
      goal: this.createIndex('goal'),
      habit: this.createIndex('habit'),
      document: this.createIndex('document'),
      task: this.createIndex('task'),
      event: this.createIndex('event'),
      note: this.createIndex('note'),
    };
  }

  build(): Promise<void> {
    this.firstBuild ??= this.buildIndexes();
    return this.firstBuild;
  }

  /** Returns the groups that have matches. A type that is not indexed yet has none. */
  search(
    query: string,
    { types = SEARCHABLE_TYPES, limit = DEFAULT_GROUP_LIMIT }: SearchOptions = {},
  ): SearchGroup[] {
    const terms = splitSearchTerms(query);
    if (terms.length === 0) return [];
    return types.flatMap((type) => {
      const records =
        type === 'transaction'
          ? this.searchTransactions(query, limit + 1)
          : (this.indexes[type].snapshot.get()?.index.search(terms, limit + 1) ?? []);
      const results = records.slice(0, limit).map((record) => ({ type, record }) as SearchResult);
      return results.length > 0 ? { type, results, hasMore: records.length > limit } : [];
    });
  }

  private searchTransactions(query: string, limit: number): RecordOf<'transaction'>[] {
    if (!this.areTransactionsIndexed) return [];
    return findTransactions(this.source.store.getState(), { query }, limit);
  }

  private createIndex<Type extends IndexedType>(type: Type): LiveSearchIndex<Type> {
    const index = new SearchIndex<RecordOf<Type>>(SEARCHABLE_FIELDS[type]);
    const liveIndex = new LiveIndex(this.source, type, index);
    liveIndex.snapshot.subscribe(() => this.reportChange());
    return liveIndex;
  }

  /** Notes take the longest, so the other results can appear before them. */
  private async buildIndexes(): Promise<void> {
    const { note: noteIndex, ...otherIndexes } = this.indexes;
    for (const liveIndex of Object.values(otherIndexes)) {
      await liveIndex.build();
      await yieldToEventLoop();
    }
    await this.indexTransactions();
    await noteIndex.build();
    this.status.set({ isComplete: true });
  }

  private async indexTransactions(): Promise<void> {
    const partitions = selectMonthPartitions(this.source.store.getState());
    await forEachInSlices(partitions, ({ transactions }) => getNoteIndex(transactions));
    this.areTransactionsIndexed = true;
    this.source.database.store.subscribe((changes) => {
      if (changes.some(({ type }) => type === 'transaction')) this.reportChange();
    });
    this.reportChange();
  }

  private reportChange(): void {
    this.status.set({ ...this.status.get() });
  }
}

/** One search per runtime, so its indexes outlive the screens and end with the database. */
export const getRecordSearch = memoizeByIdentity((source: IndexSource) => new RecordSearch(source));
