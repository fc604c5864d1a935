import type { Task } from '@daykeep/domain/tasks';
import { formatCount } from '@daykeep/domain/text';
import { useRecordRepository, useToday } from '@daykeep/state/app';
import type { Undo } from '@daykeep/state/records';
import { rescheduleTask } from '@daykeep/state/tasks';
import { useCallback } from 'react';
import { useUndoableBatch } from '../useUndoableBatch';

export function useMoveTasksToToday(): (tasks: readonly Task[]) => void {
  const today = useToday();
  const records = useRecordRepository();
  const runUndoableBatch = useUndoableBatch();
  return useCallback(
    (tasks) => {
      const { store } = records;
      const undoSteps: Undo[] = [];
      void runUndoableBatch(
        `${formatCount(tasks.length, 'task')} moved to today`,
        () =>
          store.forEachInBatches(tasks, ({ id }) =>
            undoSteps.push(rescheduleTask(records, id, today)),
          ),
        () => store.forEachInBatches(undoSteps, (undo) => undo()),
      );
    },
    [records, runUndoableBatch, today],
  );
}
