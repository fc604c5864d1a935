import { usePlatformServices } from '@daykeep/core/platform';
import { useRecordRepository } from '@daykeep/state/app';
import { SwipeRow, type SwipeAction } from '@daykeep/ui';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import { TaskRow, type TaskRowProps } from '../TaskRow';
import { useDeleteTask } from '../useDeleteTask';
import { useSetTaskDone } from '../useSetTaskDone';

export const SwipeableTaskRow = memo(function SwipeableTaskRow(props: TaskRowProps): ReactNode {
  const { task } = props;
  const { haptics } = usePlatformServices();
  const records = useRecordRepository();
  const writeWithUndo = useUndoableWrite();
  const setTaskDone = useSetTaskDone();
  const deleteTask = useDeleteTask();
  const isDone = task.status === 'done';
  const isDoing = task.status === 'doing';

  function toggleDone(): void {
    haptics.trigger(isDone ? 'selection' : 'success');
    setTaskDone(task.id, !isDone);
  }

  function toggleDoing(): void {
    writeWithUndo(isDoing ? 'Moved to To do' : 'Moved to Doing', () => {
      records.update('task', task.id, { status: isDoing ? 'todo' : 'doing' });
      return () => records.update('task', task.id, { status: task.status });
    });
  }

  const doneAction: SwipeAction = isDone
    ? { label: 'Reopen', icon: Undo2, color: 'accent', onPress: toggleDone }
    : { label: 'Done', icon: Check, color: 'success', onPress: toggleDone };
  const doingAction: SwipeAction = isDoing
    ? { label: 'Pause', icon: Pause, color: 'accent', onPress: toggleDoing }
    : { label: 'Start', icon: Play, color: 'accent', onPress: toggleDoing };
  const deleteAction: SwipeAction = {
    label: 'Delete',
    icon: Trash2,
    color: 'danger',
    onPress: () => deleteTask(task),
  };
  return (
    <SwipeRow
      itemKey={task.id}
      leadingAction={doneAction}
      trailingActions={isDone ? [deleteAction] : [doingAction, deleteAction]}
    >
      <TaskRow {...props} />
    </SwipeRow>
  );
});
