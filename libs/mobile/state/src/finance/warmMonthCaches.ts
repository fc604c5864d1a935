import { forEachInSlices } from '@daykeep/core/scheduling';
import type { AppState } from '../app';
import { getMonthTotals, getNoteIndex } from './monthCaches';
import { selectMonthPartitions } from './selectors';

/** Fills every month's caches in the background, so that no screen computes them all at once. */
export async function warmMonthCaches(state: AppState): Promise<void> {
  const partitions = selectMonthPartitions(state);
  await forEachInSlices(partitions, ({ transactions }) => getMonthTotals(transactions));
  await forEachInSlices(partitions, ({ transactions }) => getNoteIndex(transactions));
}
