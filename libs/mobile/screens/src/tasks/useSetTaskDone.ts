import { usePlatformServices } from '@daykeep/core/platform';
import { useRecordRepository } from '@daykeep/state/app';
import { completeTask, reopenTask } from '@daykeep/state/tasks';
import { useAttemptWrite } from '../common/useAttemptWrite';
import { useUndoableWrite } from '../common/useUndoableWrite';

/** Returns a function that completes a task, offering Undo, or reopens it. */
export function useSetTaskDone(): (taskId: string, isDone: boolean) => void {
  const { clock } = usePlatformServices();
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const writeWithUndo = useUndoableWrite();
  return (taskId, isDone) => {
    if (isDone) writeWithUndo('Task completed', () => completeTask(records, taskId, clock.now()));
    else attemptWrite(() => reopenTask(records, taskId));
  };
}
