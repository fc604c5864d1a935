import type { Task, TaskDraft } from '@daykeep/domain/tasks';
import { FormBody, sizes } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../common/FormTextField';
import { ChecklistField } from './ChecklistField';
import { ClassificationFields } from './ClassificationFields';
import { ProjectField } from './ProjectField';
import { ScheduleFields } from './ScheduleFields';

interface TaskFieldsProps {
  form: UseFormReturn<TaskDraft>;
  loadedTask: Task | undefined;
}

export const TaskFields = memo(function TaskFields({
  form,
  loadedTask,
}: TaskFieldsProps): ReactNode {
  return (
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
        <ProjectField />
        <ChecklistField />
        <ScheduleFields loadedTask={loadedTask} />
        <ClassificationFields />
      </FormProvider>
    </FormBody>
  );
});

// One line tall until the text needs more.
const styles = StyleSheet.create({ growingInput: { minHeight: sizes.field } });
