import { findPartitionIndex } from '../collections';

/** On Hermes, splicing into one array of thousands is the larger part of building an index. */
const MAX_CHUNK_LENGTH = 256;

/** Keeps items in descending order of a unique key. */
export class SortedList<Item> {
  /** Never empty, and neither is any chunk unless it is the only one. */
  private readonly chunks: Item[][] = [[]];
  private cachedItems: Item[] | null = null;

  constructor(private readonly getSortKey: (item: Item) => string) {}

  get items(): readonly Item[] {
    this.cachedItems ??= ([] as Item[]).concat(...this.chunks);
    return this.cachedItems;
  }

  add(item: Item): void {
    const { chunk, chunkIndex, itemIndex } = this.findPosition(this.getSortKey(item));
    chunk.splice(itemIndex, 0, item);
    if (chunk.length > MAX_CHUNK_LENGTH) {
      this.chunks.splice(chunkIndex + 1, 0, chunk.splice(MAX_CHUNK_LENGTH / 2));
    }
    this.cachedItems = null;
  }

  /** Returns the item with `sortKey`, which the list must hold. */
  remove(sortKey: string): Item {
    const { chunk, chunkIndex, itemIndex } = this.findPosition(sortKey);
    const [item] = chunk.splice(itemIndex, 1);
    if (chunk.length === 0 && this.chunks.length > 1) this.chunks.splice(chunkIndex, 1);
    this.cachedItems = null;
    return item as Item;
  }

  private findPosition(sortKey: string): { chunk: Item[]; chunkIndex: number; itemIndex: number } {
    const isNotBefore = (item: Item | undefined): boolean =>
      item === undefined || this.getSortKey(item) <= sortKey;
    const skippedChunkCount = findPartitionIndex(this.chunks, (chunk) => isNotBefore(chunk.at(-1)));
    const chunkIndex = Math.min(skippedChunkCount, this.chunks.length - 1);
    const chunk = this.chunks[chunkIndex] as Item[];
    return { chunk, chunkIndex, itemIndex: findPartitionIndex(chunk, isNotBefore) };
  }
}
