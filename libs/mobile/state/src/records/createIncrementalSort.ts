import { findPartitionIndex } from '@daykeep/domain/tasks';

/** Past this many changes, one full sort is cheaper than applying each. */
const MAX_CHANGE_COUNT = 50;

/**
 * Returns a sort function that starts from its previous result. It is fast when the input changes
 * as a partition does: edited items leave their position and are appended. Items are matched by
 * identity and must be immutable.
 */
export function createIncrementalSort<Item>(
  compare: (left: Item, right: Item) => number,
): (items: readonly Item[]) => readonly Item[] {
  let previousItems: readonly Item[] = [];
  let sortedItems: Item[] = [];
  return (items) => {
    const { removedItems, addedItems } = diffItems(previousItems, items);
    previousItems = items;
    if (removedItems.length + addedItems.length > MAX_CHANGE_COUNT) {
      sortedItems = items.slice().sort(compare);
      return sortedItems;
    }
    sortedItems = sortedItems.slice();
    for (const removedItem of removedItems) sortedItems.splice(sortedItems.indexOf(removedItem), 1);
    for (const addedItem of addedItems) {
      const index = findPartitionIndex(sortedItems, (item) => compare(addedItem, item) < 0);
      sortedItems.splice(index, 0, addedItem);
    }
    return sortedItems;
  };
}

/** An item that changed position counts as removed and added. */
function diffItems<Item>(
  previousItems: readonly Item[],
  items: readonly Item[],
): { removedItems: Item[]; addedItems: Item[] } {
  const removedItems: Item[] = [];
  let retainedCount = 0;
  for (const item of previousItems) {
    if (item === items[retainedCount]) retainedCount++;
    else removedItems.push(item);
  }
  return { removedItems, addedItems: items.slice(retainedCount) };
}
