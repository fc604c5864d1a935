/** Keeps items in descending order of a unique key. An edit is a binary search and a splice. */
export class SortedList<Item> {
  private readonly sortedItems: Item[] = [];

  constructor(private readonly getSortKey: (item: Item) => string) {}

  get items(): readonly Item[] {
    return this.sortedItems;
  }

  add(item: Item): void {
    this.sortedItems.splice(this.findIndex(this.getSortKey(item)), 0, item);
  }

  /** The list must hold an item with `sortKey`. */
  remove(sortKey: string): void {
    this.sortedItems.splice(this.findIndex(sortKey), 1);
  }

  private findIndex(sortKey: string): number {
    let low = 0;
    let high = this.sortedItems.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.getSortKey(this.sortedItems[middle] as Item) > sortKey) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
