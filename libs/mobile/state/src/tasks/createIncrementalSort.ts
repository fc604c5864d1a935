/** Past this many new items, one full sort is cheaper than inserting each. */
const MAX_INSERTION_COUNT = 50;

/**
 * Returns a sort function that starts from its previous result, so that sorting a long list after
 * one edit takes linear time. Items are matched by identity and must be immutable.
 */
export function createIncrementalSort<Item>(
  compare: (left: Item, right: Item) => number,
): (items: readonly Item[]) => readonly Item[] {
  let sortedItems: Item[] = [];
  return (items) => {
    const addedItems = new Set(items);
    const retainedItems = sortedItems.filter((item) => addedItems.delete(item));
    if (addedItems.size > MAX_INSERTION_COUNT) {
      sortedItems = [...items].sort(compare);
      return sortedItems;
    }
    for (const addedItem of addedItems) {
      const index = retainedItems.findIndex((item) => compare(addedItem, item) < 0);
      retainedItems.splice(index < 0 ? retainedItems.length : index, 0, addedItem);
    }
    sortedItems = retainedItems;
    return sortedItems;
  };
}
