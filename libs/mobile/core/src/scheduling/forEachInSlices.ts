import { splitIntoBatches } from '@daykeep/domain/collections';

const SLICE_DURATION_MS = 20;
/** Half a frame, for work that runs while the user types or a screen slides in. */
export const SHORT_SLICE_DURATION_MS = 8;
const CHUNK_LENGTH = 500;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs one step of a long job, then lets the event loop run unless the step was short. */
export async function runStepAndYield<Result>(runStep: () => Promise<Result>): Promise<Result> {
  const startTime = Date.now();
  const result = await runStep();
  if (Date.now() - startTime >= SHORT_SLICE_DURATION_MS) await yieldToEventLoop();
  return result;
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

/** Like `forEachInSlices`, for work on each item that costs about as much as reading the clock. */
export function forEachInChunks<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
): Promise<void> {
  return forEachInSlices(splitIntoBatches(items, CHUNK_LENGTH), (chunk) => {
    for (const item of chunk) processItem(item);
  });
}
