import type { Task } from '@daykeep/domain/tasks';
import { useToday } from '@daykeep/state/app';
import { SectionListBody } from '@daykeep/ui';
import { useCallback, type ReactNode } from 'react';
import { usePullToRefresh } from '../../common/usePullToRefresh';
import { SwipeableTaskRow } from './SwipeableTaskRow';
import { useTaskSections } from './useTaskSections';

const NO_TASKS: readonly Task[] = [];
const getTaskKey = (task: Task): string => task.id;

interface TaskListProps {
  /** In due order. */
  openTasks?: readonly Task[];
  /** Most recently completed first. */
  doneTasks?: readonly Task[];
  isProjectHidden?: boolean;
  header: ReactNode;
  empty: ReactNode;
}

/** A screen's body: open tasks grouped by due date, then done tasks by day of completion. */
export function TaskList({
  openTasks = NO_TASKS,
  doneTasks = NO_TASKS,
  isProjectHidden,
  ...slots
}: TaskListProps): ReactNode {
  const today = useToday();
  const refreshProps = usePullToRefresh();
  const { sections, loadNextPage } = useTaskSections(openTasks, doneTasks);
  const renderTask = useCallback(
    (task: Task) => (
      <SwipeableTaskRow
        task={task}
        listDate={task.status === 'done' ? undefined : today}
        isProjectHidden={isProjectHidden}
      />
    ),
    [today, isProjectHidden],
  );

  return (
    <SectionListBody
      {...slots}
      {...refreshProps}
      sections={sections}
      getKey={getTaskKey}
      renderItem={renderTask}
      onEndReached={loadNextPage}
    />
  );
}
