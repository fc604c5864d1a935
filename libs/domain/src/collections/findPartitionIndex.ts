/** Binary search: the first index where `isAfter` holds. It must hold for every later item too. */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  isAfter: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isAfter(items[middleIndex] as Item)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
