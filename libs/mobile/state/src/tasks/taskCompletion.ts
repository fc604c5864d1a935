import type { RecordRepository } from '@daykeep/core/records';
import { toLocalDate } from '@daykeep/domain/dates';
import type { Undo } from '../records';
import { addNextOccurrence, returnToOccurrence } from './nextOccurrence';

/**
 * Marks a task done at `now` (epoch milliseconds), adds its next occurrence if it repeats, and
 * returns the reversal. Does nothing if the task is done or deleted.
 */
export function completeTask(records: RecordRepository, taskId: string, now: number): Undo {
  const task = records.get('task', taskId);
  if (!task || task.status === 'done') return () => {};
  const previousStatus = task.status;
  records.store.runBatch(() => {
    // The next occurrence is written first, so that a crash cannot end the series.
    addNextOccurrence(records, task, toLocalDate(now));
    records.update('task', taskId, { status: 'done', doneAt: new Date(now).toISOString() });
  });
  return () => reopenTask(records, taskId, previousStatus);
}

/** Does nothing unless the task is done. */
export function reopenTask(
  records: RecordRepository,
  taskId: string,
  status: 'todo' | 'doing' = 'todo',
): void {
  const task = records.get('task', taskId);
  if (task?.status !== 'done') return;
  records.store.runBatch(() => returnToOccurrence(records, task, { status, doneAt: null }));
}
