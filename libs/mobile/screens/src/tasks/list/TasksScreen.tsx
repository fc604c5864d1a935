import type { Task } from '@daykeep/domain/tasks';
import { useAppSelector } from '@daykeep/state/app';
import { selectDoneTasks, selectOpenTasksWithStatus } from '@daykeep/state/tasks';
import { IconButton, Screen, SegmentedControl } from '@daykeep/ui';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { ProjectCards } from '../projects/ProjectCards';
import { QuickAddBar } from '../quickAdd/QuickAddBar';
import { STATUS_OPTIONS } from '../taskLabels';
import { TaskList } from './TaskList';
import { TasksEmptyState } from './TasksEmptyState';

export function TasksScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<Task['status']>('todo');
  const tasks = useAppSelector((state) =>
    status === 'done' ? selectDoneTasks(state) : selectOpenTasksWithStatus(state, status),
  );

  const actions = (
    <>
      <IconButton
        icon={Search}
        label="Search tasks"
        onPress={() => navigation.navigate('TaskSearch')}
      />
      <IconButton
        icon={FolderPlus}
        label="New project"
        onPress={() => navigation.navigate('ProjectEditor')}
      />
    </>
  );
  const newTaskStatus = status === 'doing' ? 'doing' : 'todo';
  return (
    <Screen
      header={{ title: 'Tasks', actions }}
      footer={
        <QuickAddBar
          defaults={{ status: newTaskStatus }}
          onAdded={() => setStatus(newTaskStatus)}
        />
      }
    >
      <TaskList
        {...(status === 'done' ? { doneTasks: tasks } : { openTasks: tasks })}
        header={
          <>
            <ProjectCards />
            <SegmentedControl
              label="Status"
              options={STATUS_OPTIONS}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        empty={<TasksEmptyState status={status} />}
      />
    </Screen>
  );
}
