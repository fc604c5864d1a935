const SLICE_DURATION_MS = 20;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Calls `processItem` for each item, and lets the event loop run after every `sliceDurationMs` of
 * work. `wrapSlice` runs around each uninterrupted slice.
 */
export async function forEachInSlices<Item>(
  items: readonly Item[],
  processItem: (item: Item, index: number) => void,
  wrapSlice: (runSlice: () => void) => void = (runSlice) => runSlice(),
  sliceDurationMs = SLICE_DURATION_MS,
): Promise<void> {
  let index = 0;
  while (index < items.length) {
    if (index > 0) await yieldToEventLoop();
    const deadline = Date.now() + sliceDurationMs;
    wrapSlice(() => {
      do {
        processItem(items[index] as Item, index);
        index++;
      } while (index < items.length && Date.now() < deadline);
    });
  }
}
