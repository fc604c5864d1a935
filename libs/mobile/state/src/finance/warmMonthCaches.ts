import { forEachInSlices, yieldToEventLoop } from '@daykeep/core/scheduling';
import type { AppState } from '../app';
import { getPaidDates } from '../bills/settledDates';
import { getMonthTotals, getNoteIndex } from './monthCaches';
import { selectMonthPartitions } from './selectors';

/** Fills every month's caches in the background, so that no screen computes them all at once. */
export async function warmMonthCaches(state: AppState): Promise<void> {
  const partitions = selectMonthPartitions(state);
  await forEachInSlices(partitions, ({ transactions }) => getPaidDates(transactions));
  await forEachInSlices(partitions, ({ transactions }) => getMonthTotals(transactions));
  await yieldToEventLoop();
  // The newest month goes last, so that the first save finds it in the incremental sort.
  await forEachInSlices([...partitions].reverse(), ({ transactions }) =>
    getNoteIndex(transactions),
  );
}
