import type { RecordRepository } from '@daykeep/core/records';
import {
  createRepeat,
  detachOccurrence,
  getTaskEdits,
  replaceDueDate,
  type SeriesScope,
  type Task,
  type TaskDraft,
} from '@daykeep/domain/tasks';
import type { Undo } from '../records';
import { addNextOccurrence, returnToOccurrence } from './nextOccurrence';
import { completeTask, reopenTask } from './taskCompletion';

/** `now` is in epoch milliseconds. */
export function createTask(records: RecordRepository, draft: TaskDraft, now: number): Task {
  const { status, repeatRule, ...content } = draft;
  return records.store.runBatch(() => {
    const task = records.create('task', { ...content, repeat: createRepeat(draft) });
    setTaskStatus(records, task, status, now);
    return task;
  });
}

/** Applies what differs between `draft` and the task as its editor loaded it. */
export function saveTask(
  records: RecordRepository,
  loadedTask: Task,
  draft: TaskDraft,
  { scope, now }: { scope: SeriesScope; now: number },
): void {
  records.store.runBatch(() => {
    const task = records.saveEdits('task', loadedTask, getTaskEdits(loadedTask, draft, scope));
    if (draft.status !== loadedTask.status) setTaskStatus(records, task, draft.status, now);
  });
}

/** Moves one occurrence to `date` and keeps its time. */
export function rescheduleTask(records: RecordRepository, taskId: string, date: string): Undo {
  const task = records.get('task', taskId);
  if (!task) return () => {};
  const { dueAt, repeat } = task;
  records.update('task', taskId, {
    dueAt: replaceDueDate(dueAt, date),
    repeat: detachOccurrence(task),
  });
  return () => records.update('task', taskId, { dueAt, repeat });
}

/** Deletes one occurrence of a repeating task and continues its series. */
export function skipOccurrence(records: RecordRepository, taskId: string, today: string): Undo {
  const task = records.get('task', taskId);
  if (!task) return () => {};
  records.store.runBatch(() => {
    addNextOccurrence(records, task, today);
    records.remove('task', taskId);
  });
  return () =>
    records.store.runBatch(() => {
      records.restore('task', taskId);
      returnToOccurrence(records, task, {});
    });
}

function setTaskStatus(
  records: RecordRepository,
  task: Task,
  status: Task['status'],
  now: number,
): void {
  if (status === task.status) return;
  if (status === 'done') completeTask(records, task.id, now);
  else if (task.status === 'done') reopenTask(records, task.id, status);
  else records.update('task', task.id, { status });
}
