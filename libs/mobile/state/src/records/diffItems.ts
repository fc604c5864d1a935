/** Past this many changes, starting again is cheaper than applying each. */
const MAX_CHANGE_COUNT = 50;

export interface ItemChanges<Item> {
  removedItems: Item[];
  addedItems: Item[];
}

/**
 * Matches distinct items by identity. One that changed position may count as removed and added.
 * Returns null when there are too many changes.
 */
export function diffItems<Item>(
  previousItems: readonly Item[],
  items: readonly Item[],
): ItemChanges<Item> | null {
  const removedItems: Item[] = [];
  const addedItems: Item[] = [];
  const previousCount = previousItems.length;
  let previousIndex = 0;
  let index = 0;
  while (removedItems.length + addedItems.length <= MAX_CHANGE_COUNT) {
    while (previousIndex < previousCount && previousItems[previousIndex] === items[index]) {
      previousIndex++;
      index++;
    }
    if (previousIndex === previousCount && index === items.length) {
      return { removedItems, addedItems };
    }
    const previousItem = previousItems[previousIndex] as Item;
    if (previousIndex < previousCount && !items.includes(previousItem, index)) {
      removedItems.push(previousItem);
      previousIndex++;
    } else {
      addedItems.push(items[index++] as Item);
    }
  }
  return null;
}
