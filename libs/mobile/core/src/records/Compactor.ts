import { appendToGroup, groupBy, splitIntoBatches } from '@daykeep/domain/collections';
import type { KeyValueStore } from '../platform';
import { forEachInChunks, forEachInSlices, runStepAndYield } from '../scheduling';
import type { EntryStorage } from './EntryStorage';
import { isPageable, MAX_PAGE_ENTRY_COUNT } from './pageFormat';
import type { RecordEntry } from './recordEntry';
import {
  COMPACTION_REQUEST_KEY,
  getPageEntryCount,
  getPartitionPath,
  type PageDescriptor,
} from './storageKeys';

const MAX_UNPAGED_WRITE_COUNT = 1000;
/** Trimming blocks while the whole store is rewritten, so it follows only a large compaction. */
const MIN_TRIMMED_ENTRY_COUNT = 5000;

interface CompactionPlan {
  /** The entries of each page to write. */
  newPages: RecordEntry[][];
  replacedPages: PageDescriptor[];
}

/** Rewrites fragmented partitions as full pages, which also erases their outdated versions. */
export class Compactor {
  /** Of entries that could be in a page. */
  private unpagedWriteCount = 0;
  /** Zero when storage holds no request. */
  private requestCount: number;
  private activeRun: Promise<void> | null = null;

  /** `entriesById` is the live map of current versions. */
  constructor(
    private readonly storage: KeyValueStore,
    private readonly entryStorage: EntryStorage,
    private readonly entriesById: ReadonlyMap<string, RecordEntry>,
  ) {
    this.requestCount = storage.getString(COMPACTION_REQUEST_KEY) === undefined ? 0 : 1;
  }

  countUnpagedEntry(entry: RecordEntry): void {
    if (isPageable(entry)) this.unpagedWriteCount++;
  }

  /** The request survives a restart. */
  requestCompaction(): void {
    if (this.requestCount === 0) this.storage.set(COMPACTION_REQUEST_KEY, 'true');
    this.requestCount++;
  }

  /** A call during a compaction waits for that one. */
  compactIfDue(): Promise<void> {
    this.activeRun ??= this.runIfDue().finally(() => {
      this.activeRun = null;
    });
    return this.activeRun;
  }

  private async runIfDue(): Promise<void> {
    const { requestCount, unpagedWriteCount } = this;
    if (requestCount === 0 && unpagedWriteCount < MAX_UNPAGED_WRITE_COUNT) return;
    await this.applyPlan(await runStepAndYield(() => this.createPlan()));
    this.unpagedWriteCount -= unpagedWriteCount;
    // A request that was made meanwhile needs another compaction.
    if (this.requestCount > requestCount) return;
    this.storage.remove(COMPACTION_REQUEST_KEY);
    this.requestCount = 0;
  }

  /** Selects every partition that has unpaged entries, outdated versions or more pages than needed. */
  private async createPlan(): Promise<CompactionPlan> {
    // Both are read in one task, so that the entries cover everything in the pages.
    const { pagesByPath, currentEntries } = await runStepAndYield(async () => ({
      pagesByPath: groupBy(this.entryStorage.listPages(), (page) => page.partitionPath),
      currentEntries: [...this.entriesById.values()],
    }));
    const entriesByPath = new Map<string, RecordEntry[]>();
    const pathsWithUnpagedEntries = new Set<string>();
    await forEachInChunks(currentEntries, (entry) => {
      if (!isPageable(entry)) return;
      const path = getPartitionPath(entry);
      appendToGroup(entriesByPath, path, entry);
      if (this.entryStorage.hasUnpagedEntry(entry.record.id)) pathsWithUnpagedEntries.add(path);
    });
    const partitions = [...new Set([...entriesByPath.keys(), ...pagesByPath.keys()])]
      .map((path) => ({
        path,
        entries: entriesByPath.get(path) ?? [],
        pages: pagesByPath.get(path) ?? [],
      }))
      .filter(
        ({ path, entries, pages }) =>
          pathsWithUnpagedEntries.has(path) || !arePagesCompact(pages, entries.length),
      );
    return {
      newPages: partitions.flatMap(({ entries }) =>
        splitIntoBatches(entries, MAX_PAGE_ENTRY_COUNT),
      ),
      replacedPages: partitions.flatMap(({ pages }) => pages),
    };
  }

  /**
   * Every step leaves each record's current version readable. Unpaged entries are removed last,
   * because they override the versions that moved records left in other partitions.
   */
  private async applyPlan({ newPages, replacedPages }: CompactionPlan): Promise<void> {
    const { entryStorage } = this;
    // An entry that was edited since the plan is already stored elsewhere.
    const isCurrent = (entry: RecordEntry): boolean =>
      this.entriesById.get(entry.record.id) === entry;
    const pagedEntries: RecordEntry[] = [];
    const writePage = (plannedEntries: RecordEntry[]): void => {
      const entries = plannedEntries.filter(isCurrent);
      if (entries.length > 0) entryStorage.writePage(entries);
      pagedEntries.push(...entries);
    };
    await runStepAndYield(() => forEachInSlices(newPages, writePage));
    await runStepAndYield(() =>
      forEachInSlices(replacedPages, (page) => entryStorage.removePage(page)),
    );
    await forEachInSlices(pagedEntries, (entry) => {
      const { id } = entry.record;
      if (entryStorage.hasUnpagedEntry(id) && isCurrent(entry)) entryStorage.removeUnpagedEntry(id);
    });
    if (pagedEntries.length >= MIN_TRIMMED_ENTRY_COUNT) this.storage.trim();
  }
}

function arePagesCompact(pages: PageDescriptor[], currentEntryCount: number): boolean {
  const storedEntryCount = pages.reduce((count, page) => count + getPageEntryCount(page), 0);
  return (
    storedEntryCount === currentEntryCount &&
    pages.length === Math.ceil(currentEntryCount / MAX_PAGE_ENTRY_COUNT)
  );
}
