import { findPartitionIndex, groupBy } from '@daykeep/domain/collections';
import { diffItems, type ItemChanges } from './diffItems';

// These functions start from their previous result, so an edit costs one comparison by identity for
// each item, and the full work only for the items that changed. Items must be immutable.

type Comparator<Item> = (left: Item, right: Item) => number;

function applyChanges<Item>(
  sortedItems: readonly Item[],
  { removedItems, addedItems }: ItemChanges<Item>,
  compare: Comparator<Item>,
): Item[] {
  const items = sortedItems.concat();
  for (const removedItem of removedItems) items.splice(items.indexOf(removedItem), 1);
  for (const addedItem of addedItems) {
    const index = findPartitionIndex(items, (item) => compare(addedItem, item) < 0);
    items.splice(index, 0, addedItem);
  }
  return items;
}

export function createIncrementalSort<Item>(
  compare: Comparator<Item>,
): (items: readonly Item[]) => readonly Item[] {
  let previousItems: readonly Item[] = [];
  let sortedItems: Item[] = [];
  return (items) => {
    const changes = diffItems(previousItems, items);
    previousItems = items;
    sortedItems = changes
      ? applyChanges(sortedItems, changes, compare)
      : items.slice().sort(compare);
    return sortedItems;
  };
}

/** Its input must be in the order of `compare`. After an edit, the other groups keep their arrays. */
export function createIncrementalGroups<Item, Key>(
  getKey: (item: Item) => Key,
  compare: Comparator<Item>,
): (sortedItems: readonly Item[]) => ReadonlyMap<Key, readonly Item[]> {
  let previousItems: readonly Item[] = [];
  let groups = new Map<Key, Item[]>();
  return (sortedItems) => {
    const changes = diffItems(previousItems, sortedItems);
    previousItems = sortedItems;
    groups = changes ? new Map(groups) : groupBy(sortedItems, getKey);
    const { removedItems = [], addedItems = [] } = changes ?? {};
    for (const key of new Set([...removedItems, ...addedItems].map(getKey))) {
      const hasKey = (item: Item): boolean => getKey(item) === key;
      const groupChanges = {
        removedItems: removedItems.filter(hasKey),
        addedItems: addedItems.filter(hasKey),
      };
      const group = applyChanges(groups.get(key) ?? [], groupChanges, compare);
      if (group.length > 0) groups.set(key, group);
      else groups.delete(key);
    }
    return groups;
  };
}
