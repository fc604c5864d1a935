import { yieldToEventLoop } from '@daykeep/core/scheduling';
import type { Steps } from '@daykeep/domain/import';

const SLICE_DURATION_MS = 20;

/** Runs `steps` in time slices. After `signal` aborts, it rejects at the next slice. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  while (!signal?.aborted) {
    const deadline = Date.now() + SLICE_DURATION_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (Date.now() < deadline);
    await yieldToEventLoop();
  }
  throw new Error('runSteps was aborted through its signal');
}
