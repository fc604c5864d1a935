import { appendToGroup } from '@daykeep/domain/collections';
import type { KeyValueStore } from '../platform';
import { forEachInChunks } from '../scheduling';
import { decodePage, encodePage } from './pageFormat';
import type { RecordEntry } from './recordEntry';
import {
  createPageKey,
  getEntryKey,
  getEntryKeyId,
  getEntryKeyPartitionPath,
  getIdSuffix,
  getPartitionPath,
  isEntryKey,
  isPageKey,
  parsePageKey,
  type PageDescriptor,
} from './storageKeys';

/**
 * Where entries are stored. An edit writes its entry under a key of its own; bulk writes and
 * compaction write immutable pages, which load much faster. A record can therefore be stored more
 * than once. Its current version is its unpaged entry if it has one, else that of the latest page.
 */
export class EntryStorage {
  private readonly entryKeysById = new Map<string, string>();
  /** In the order of their numbers. */
  private readonly pages = new Set<PageDescriptor>();
  private lastPageNumber = 0;
  /** A moved entry's previous key, until it is removed. It would override the record's pages. */
  private replacedKey: string | undefined;

  constructor(private readonly storage: KeyValueStore) {}

  /** Resolves to the keys of each partition, with later pages first. Must precede any write. */
  async scanKeys(): Promise<Map<string, string[]>> {
    const keysByPartitionPath = new Map<string, string[]>();
    const pages: PageDescriptor[] = [];
    await forEachInChunks(this.storage.getAllKeys(), (key) => {
      if (isPageKey(key)) pages.push(parsePageKey(key));
      if (!isEntryKey(key)) return;
      this.indexEntryKey(key);
      appendToGroup(keysByPartitionPath, getEntryKeyPartitionPath(key), key);
    });
    pages.sort((left, right) => left.pageNumber - right.pageNumber);
    pages.forEach((page) => this.addPage(page));
    for (const { partitionPath, key } of pages.reverse()) {
      appendToGroup(keysByPartitionPath, partitionPath, key);
    }
    return keysByPartitionPath;
  }

  /** Empty for a removed key. */
  readEntries(key: string): RecordEntry[] {
    const json = this.storage.getString(key);
    if (json === undefined) return [];
    return isEntryKey(key) ? [JSON.parse(json)] : decodePage(json);
  }

  /** Omits the entries of a page that have an unpaged version. */
  readUnshadowedEntries(key: string): RecordEntry[] {
    const entries = this.readEntries(key);
    if (isEntryKey(key)) return entries;
    return entries.filter(({ record }) => !this.hasUnpagedEntry(record.id));
  }

  findEntry(id: string): RecordEntry | undefined {
    const entryKey = this.entryKeysById.get(id);
    if (entryKey) return this.readEntries(entryKey)[0];
    const idSuffix = getIdSuffix(id);
    return this.listPages()
      .filter(({ key }) => key.includes(idSuffix))
      .flatMap(({ key }) => this.readEntries(key))
      .filter(({ record }) => record.id === id)
      .at(-1);
  }

  hasUnpagedEntry(id: string): boolean {
    return this.entryKeysById.has(id);
  }

  listPages(): PageDescriptor[] {
    return [...this.pages];
  }

  /** Call `removeReplacedKey` afterwards. It is separate because it can fail on its own. */
  writeUnpagedEntry(entry: RecordEntry): void {
    const { id } = entry.record;
    const key = getEntryKey(entry);
    const previousKey = this.entryKeysById.get(id);
    this.removeReplacedKey();
    this.storage.set(key, JSON.stringify(entry));
    this.entryKeysById.set(id, key);
    if (previousKey !== key) this.replacedKey = previousKey;
  }

  /** A crash before this call leaves a moved record under two keys, which `scanKeys` repairs. */
  removeReplacedKey(): void {
    if (this.replacedKey) this.storage.remove(this.replacedKey);
    this.replacedKey = undefined;
  }

  /** `entries` must be of one partition, and at most `MAX_PAGE_ENTRY_COUNT`. */
  writePage(entries: readonly RecordEntry[]): void {
    const partitionPath = getPartitionPath(entries[0] as RecordEntry);
    const pageNumber = this.lastPageNumber + 1;
    const key = createPageKey(partitionPath, pageNumber, entries);
    this.storage.set(key, encodePage(entries));
    this.addPage({ key, partitionPath, pageNumber });
  }

  removeUnpagedEntry(id: string): void {
    this.removeReplacedKey();
    this.storage.remove(this.entryKeysById.get(id) as string);
    this.entryKeysById.delete(id);
  }

  removePage(page: PageDescriptor): void {
    this.storage.remove(page.key);
    this.pages.delete(page);
  }

  private addPage(page: PageDescriptor): void {
    this.pages.add(page);
    this.lastPageNumber = page.pageNumber;
  }

  /** Of two keys for one record, keeps the one with the later version. */
  private indexEntryKey(key: string): void {
    const id = getEntryKeyId(key);
    const otherKey = this.entryKeysById.get(id);
    const isOutdated = otherKey && this.readUpdatedAt(otherKey) >= this.readUpdatedAt(key);
    if (!isOutdated) this.entryKeysById.set(id, key);
    if (otherKey) this.storage.remove(isOutdated ? key : otherKey);
  }

  private readUpdatedAt(entryKey: string): string {
    return (this.readEntries(entryKey)[0] as RecordEntry).record.updatedAt;
  }
}
