import { useAppSelector, useToday } from '@daykeep/state/app';
import { selectTasksDueByToday } from '@daykeep/state/tasks';
import { EmptyRow, RowGroup, Section } from '@daykeep/ui';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { MoreItemsRow } from '../common/MoreItemsRow';
import { openTab, useAppNavigation } from '../navigation/hooks';
import { TaskRow } from './TaskRow';

const MAX_ROW_COUNT = 6;

export function HomeTasksSection(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const tasks = useAppSelector(selectTasksDueByToday);
  const hiddenCount = tasks.length - MAX_ROW_COUNT;
  const openTasks = (): void => openTab(navigation, 'TasksTab');

  if (tasks.length === 0) {
    return (
      <Section title="Tasks due">
        <EmptyRow
          icon={SquareCheckBig}
          color="teal"
          title="No tasks due"
          message="Tasks due today show here."
          action={{
            label: 'Add task',
            onPress: () => navigation.navigate('TaskEditor', { dueAt: today }),
          }}
        />
      </Section>
    );
  }
  return (
    <Section
      title={`Tasks due · ${tasks.length}`}
      action={{ label: 'All tasks', onPress: openTasks }}
    >
      <RowGroup>
        {tasks.slice(0, MAX_ROW_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} listDate={today} />
        ))}
        {hiddenCount > 0 && <MoreItemsRow count={hiddenCount} noun="task" onPress={openTasks} />}
      </RowGroup>
    </Section>
  );
}
