import { convertTaskToDraft, createTaskDraft } from '@daykeep/domain/tasks';
import { useRecordRepository } from '@daykeep/state/app';
import { useMemo, type ReactNode } from 'react';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import type { ScreenProps } from '../../navigation/RouteTable';
import { TaskForm } from './TaskForm';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactNode {
  const { taskId, projectId, dueAt, draft } = route.params ?? {};
  const records = useRecordRepository();
  const loadedTask = useMemo(
    () => (taskId ? records.get('task', taskId) : undefined),
    [records, taskId],
  );
  if (taskId && !loadedTask) return <MissingRecordScreen />;
  return (
    <TaskForm
      // A notification can point an open editor at another task.
      key={taskId}
      loadedTask={loadedTask}
      initialDraft={
        loadedTask
          ? convertTaskToDraft(loadedTask)
          : (draft ?? createTaskDraft({ projectId, dueAt }))
      }
    />
  );
}
