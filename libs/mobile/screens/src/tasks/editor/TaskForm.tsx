import { usePlatformServices } from '@daykeep/core/platform';
import {
  requiresSeriesScope,
  taskDraftSchema,
  type Task,
  type TaskDraft,
} from '@daykeep/domain/tasks';
import { useRecordRepository } from '@daykeep/state/app';
import { createTask, saveTask } from '@daykeep/state/tasks';
import { Button, FormBody, IconButton, Screen, sizes } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../common/FormTextField';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { useAppNavigation } from '../../navigation/hooks';
import { useDeleteTask } from '../useDeleteTask';
import { useSeriesScope } from '../useSeriesScope';
import { ChecklistField } from './ChecklistField';
import { ClassificationFields } from './ClassificationFields';
import { ScheduleFields } from './ScheduleFields';

interface TaskFormProps {
  /** Undefined for a new task. */
  loadedTask: Task | undefined;
  initialDraft: TaskDraft;
}

export function TaskForm({ loadedTask, initialDraft }: TaskFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = usePlatformServices();
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const requestScope = useSeriesScope();
  const deleteTask = useDeleteTask();
  const isSubmitted = useRef(false);
  const form = useForm({ resolver: zodResolver(taskDraftSchema), defaultValues: initialDraft });
  const hasTextFromAddBar = !loadedTask && initialDraft.title !== '';
  const closeEditor = useDiscardGuard(form.formState.isDirty || hasTextFromAddBar);

  async function writeDraft(draft: TaskDraft): Promise<boolean> {
    if (!loadedTask) return attemptWrite(() => createTask(records, draft, clock.now()));
    const scope = requiresSeriesScope(loadedTask, draft) ? await requestScope('save') : 'following';
    if (!scope) return false;
    return attemptWrite(() => saveTask(records, loadedTask, draft, { scope, now: clock.now() }));
  }

  /** Ignores a second tap while `write` runs or after it has succeeded. */
  async function writeAndClose(write: () => Promise<boolean>): Promise<void> {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    if (await write()) closeEditor();
    else isSubmitted.current = false;
  }

  const submitForm = form.handleSubmit((draft) => writeAndClose(() => writeDraft(draft)));
  const deleteButton = loadedTask && (
    <IconButton
      icon={Trash2}
      color="danger"
      label="Delete task"
      onPress={() => writeAndClose(() => deleteTask(loadedTask))}
    />
  );
  return (
    <Screen
      header={{
        title: loadedTask ? 'Edit task' : 'New task',
        onCancel: () => navigation.goBack(),
        actions: deleteButton,
      }}
      footer={<Button label="Save task" onPress={submitForm} />}
    >
      <FormBody>
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="What needs doing?"
          autoFocus={!loadedTask}
          returnKeyType="done"
          multiline
          submitBehavior="blurAndSubmit"
          style={styles.growingInput}
        />
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="Details, links, anything else"
          multiline
          style={styles.growingInput}
        />
        <FormProvider {...form}>
          <ChecklistField />
          <ScheduleFields loadedTask={loadedTask} />
          <ClassificationFields />
        </FormProvider>
      </FormBody>
    </Screen>
  );
}

// One line tall until the text needs more.
const styles = StyleSheet.create({ growingInput: { minHeight: sizes.field } });
