import type { Steps } from './importTypes';

/** A yield passes through every enclosing generator, which costs more than most rows do. */
const ITEMS_PER_STEP = 100;

/** For work of some microseconds an item. Slower work yields after each item instead. */
export function* forEachInSteps<Item>(
  items: readonly Item[],
  processItem: (item: Item, index: number) => void,
): Steps<void> {
  for (let offset = 0; offset < items.length; offset += ITEMS_PER_STEP) {
    const endOffset = Math.min(offset + ITEMS_PER_STEP, items.length);
    for (let index = offset; index < endOffset; index++) processItem(items[index] as Item, index);
    yield;
  }
}

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  yield* forEachInSteps(items, (item) => results.push(convertItem(item)));
  return results;
}

export function* filterInSteps<Item>(
  items: readonly Item[],
  isKept: (item: Item) => boolean,
): Steps<Item[]> {
  const keptItems: Item[] = [];
  yield* forEachInSteps(items, (item) => isKept(item) && keptItems.push(item));
  return keptItems;
}
