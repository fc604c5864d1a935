import { usePlatformServices } from '@daykeep/core/platform';
import type { Task } from '@daykeep/domain/tasks';
import { Checkbox, Icon, ListRow, useDeferredCheck } from '@daykeep/ui';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { useAppNavigation } from '../navigation/hooks';
import { TaskDetailsLine, type TaskDetailsOptions } from './TaskDetailsLine';
import { PRIORITY_COLORS, PRIORITY_LABELS } from './taskLabels';
import { useSetTaskDone } from './useSetTaskDone';

export interface TaskRowProps extends TaskDetailsOptions {
  task: Task;
}

/** A task in any list. The checkbox completes or reopens it, and the rest opens its editor. */
export const TaskRow = memo(function TaskRow({ task, ...detailsOptions }: TaskRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { haptics } = usePlatformServices();
  const setTaskDone = useSetTaskDone();
  const { isChecked, setChecked, rowStyle } = useDeferredCheck(
    task.id,
    task.status === 'done',
    (isDone) => setTaskDone(task.id, isDone),
  );

  function handleCheck(isDone: boolean): void {
    haptics.trigger(isDone ? 'success' : 'selection');
    setChecked(isDone);
  }

  return (
    <Animated.View style={rowStyle}>
      <ListRow
        title={task.title}
        isCompleted={isChecked}
        subtitle={<TaskDetailsLine task={task} {...detailsOptions} />}
        leadingControl={
          // The key keeps a recycled row from animating to its new task's state.
          <Checkbox key={task.id} label={task.title} isChecked={isChecked} onChange={handleCheck} />
        }
        trailing={task.status !== 'done' && <TaskMarks task={task} />}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
      />
    </Animated.View>
  );
});

function TaskMarks({ task: { repeat, priority } }: { task: Task }): ReactNode {
  return (
    <>
      {repeat && <Icon icon={Repeat} color="textMuted" size={18} label="Repeats" />}
      {priority !== 'low' && (
        <Icon
          icon={Flag}
          color={PRIORITY_COLORS[priority]}
          size={18}
          label={`${PRIORITY_LABELS[priority]} priority`}
        />
      )}
    </>
  );
}
