import type { RecordRepository } from '@daykeep/core/records';

export type Undo = () => void;

/**
 * Marks a task done at `now` (epoch milliseconds) and returns the reversal. Does nothing if the
 * task is done or deleted.
 */
export function completeTask(records: RecordRepository, taskId: string, now: number): Undo {
  const task = records.get('task', taskId);
  if (!task || task.status === 'done') return () => {};
  records.update('task', taskId, { status: 'done', doneAt: new Date(now).toISOString() });
  return () => reopenTask(records, taskId, task.status === 'doing' ? 'doing' : 'todo');
}

/** Does nothing unless the task is done. */
export function reopenTask(
  records: RecordRepository,
  taskId: string,
  status: 'todo' | 'doing' = 'todo',
): void {
  if (records.get('task', taskId)?.status !== 'done') return;
  records.update('task', taskId, { status, doneAt: null });
}
