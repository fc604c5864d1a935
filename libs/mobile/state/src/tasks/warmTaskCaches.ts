import { forEachInSlices, yieldToEventLoop } from '@daykeep/core/scheduling';
import { OPEN_TASK_PARTITION } from '@daykeep/domain/tasks';
import type { RecordsState } from '../records';
import { prepareTaskSearch } from './taskSearch';
import { selectTaskTable, sortDoneTasks } from './taskSelectors';

/** Sorts each month of done tasks and normalizes every task's text, in time slices. */
export async function warmTaskCaches(state: { records: RecordsState }): Promise<void> {
  const table = selectTaskTable(state);
  await forEachInSlices(Object.entries(table), ([partition, tasks]) => {
    if (partition !== OPEN_TASK_PARTITION) sortDoneTasks(tasks);
  });
  await yieldToEventLoop();
  await prepareTaskSearch(Object.values(table).flat());
}
