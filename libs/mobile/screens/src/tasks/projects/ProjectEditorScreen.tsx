import { projectSchema, suggestProjectColor, type Project } from '@daykeep/domain/tasks';
import { useRecordRepository, useRecords } from '@daykeep/state/app';
import { Button, ColorPicker, FormBody, Screen } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { FormTextField } from '../../common/FormTextField';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/RouteTable';

const projectFormSchema = projectSchema.pick({ name: true, color: true });

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>): ReactNode {
  const records = useRecordRepository();
  const projectId = route.params?.projectId;
  const [loadedProject] = useState(() =>
    projectId ? records.get('project', projectId) : undefined,
  );
  if (projectId && !loadedProject) return <MissingRecordScreen />;
  return <ProjectForm loadedProject={loadedProject} />;
}

function ProjectForm({ loadedProject }: { loadedProject: Project | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const records = useRecordRepository();
  const projects = useRecords('project');
  const attemptWrite = useAttemptWrite();
  const isSaved = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: {
      name: loadedProject?.name ?? '',
      color: loadedProject?.color ?? suggestProjectColor(projects),
    },
  });
  const closeEditor = useDiscardGuard(formState.isDirty);

  const saveProject = handleSubmit((fields) => {
    isSaved.current ||= attemptWrite(() =>
      loadedProject
        ? records.saveEdits('project', loadedProject, fields)
        : records.create('project', fields),
    );
    if (isSaved.current) closeEditor();
  });

  return (
    <Screen
      header={{
        title: loadedProject ? 'Edit project' : 'New project',
        onCancel: () => navigation.goBack(),
      }}
      footer={<Button label="Save project" onPress={saveProject} />}
    >
      <FormBody>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Work, Home, Summer trip"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => saveProject()}
        />
        <Controller
          control={control}
          name="color"
          render={({ field }) => (
            <ColorPicker label="Colour" value={field.value} onChange={field.onChange} />
          )}
        />
      </FormBody>
    </Screen>
  );
}
