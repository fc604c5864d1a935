import type { Task } from '@daykeep/domain/tasks';
import { useRecordRepository, useToday } from '@daykeep/state/app';
import { skipOccurrence } from '@daykeep/state/tasks';
import { useDeleteWithUndo, useUndoableWrite } from '../common/useUndoableWrite';
import { useSeriesScope } from './useSeriesScope';

const DELETED_MESSAGE = 'Task deleted';

/** Returns a function that deletes a task with Undo, and resolves to whether it did. */
export function useDeleteTask(): (task: Task) => Promise<boolean> {
  const today = useToday();
  const records = useRecordRepository();
  const requestScope = useSeriesScope();
  const writeWithUndo = useUndoableWrite();
  const deleteWithUndo = useDeleteWithUndo();
  return async ({ id, repeat, status }) => {
    // Later occurrences do not exist yet, so deleting the open one ends its series.
    const scope = repeat && status !== 'done' ? await requestScope('delete') : 'following';
    if (!scope) return false;
    return scope === 'single'
      ? writeWithUndo(DELETED_MESSAGE, () => skipOccurrence(records, id, today))
      : deleteWithUndo('task', id, DELETED_MESSAGE);
  };
}
