import { usePlatformServices } from '@daykeep/core/platform';
import {
  requiresSeriesScope,
  taskDraftSchema,
  type Task,
  type TaskDraft,
} from '@daykeep/domain/tasks';
import { useRecordRepository } from '@daykeep/state/app';
import { createTask, saveTask } from '@daykeep/state/tasks';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { EditorScreen } from '../../common/EditorScreen';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useWriteAndClose } from '../../common/useWriteAndClose';
import { useDeleteTask } from '../useDeleteTask';
import { useSeriesScope } from '../useSeriesScope';
import { TaskFields } from './TaskFields';

interface TaskFormProps {
  /** Undefined for a new task. */
  loadedTask: Task | undefined;
  initialDraft: TaskDraft;
}

export function TaskForm({ loadedTask, initialDraft }: TaskFormProps): ReactNode {
  const { clock } = usePlatformServices();
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const requestScope = useSeriesScope();
  const deleteTask = useDeleteTask();
  const form = useForm({ resolver: zodResolver(taskDraftSchema), defaultValues: initialDraft });
  const hasTextFromAddBar = !loadedTask && initialDraft.title !== '';
  const writeAndClose = useWriteAndClose(form.formState.isDirty || hasTextFromAddBar);

  async function writeDraft(draft: TaskDraft): Promise<boolean> {
    if (!loadedTask) return attemptWrite(() => createTask(records, draft, clock.now()));
    const scope = requiresSeriesScope(loadedTask, draft) ? await requestScope('save') : 'following';
    if (!scope) return false;
    return attemptWrite(() => saveTask(records, loadedTask, draft, { scope, now: clock.now() }));
  }

  const submitForm = form.handleSubmit((draft) => writeAndClose(() => writeDraft(draft)));
  const deleteAction = loadedTask && {
    label: 'Delete task',
    onPress: () => writeAndClose(() => deleteTask(loadedTask)),
  };
  return (
    <EditorScreen
      title={loadedTask ? 'Edit task' : 'New task'}
      saveAction={{ label: 'Save task', onPress: submitForm }}
      deleteAction={deleteAction}
    >
      <TaskFields form={form} loadedTask={loadedTask} />
    </EditorScreen>
  );
}
