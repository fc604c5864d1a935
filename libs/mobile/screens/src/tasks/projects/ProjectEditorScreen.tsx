import { projectSchema, suggestProjectColor, type Project } from '@daykeep/domain/tasks';
import { useRecordRepository, useRecords } from '@daykeep/state/app';
import { ColorPicker, FormBody } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { EditorScreen } from '../../common/EditorScreen';
import { FormTextField } from '../../common/FormTextField';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useWriteAndClose } from '../../common/useWriteAndClose';
import type { ScreenProps } from '../../navigation/RouteTable';
import { ProjectPreview } from './ProjectPreview';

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
  const records = useRecordRepository();
  const projects = useRecords('project');
  const attemptWrite = useAttemptWrite();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: {
      name: loadedProject?.name ?? '',
      color: loadedProject?.color ?? suggestProjectColor(projects),
    },
  });
  const writeAndClose = useWriteAndClose(formState.isDirty);

  const saveProject = handleSubmit((fields) => {
    const write = (): unknown =>
      loadedProject
        ? records.saveEdits('project', loadedProject, fields)
        : records.create('project', fields);
    return writeAndClose(() => attemptWrite(write));
  });

  return (
    <EditorScreen
      title={loadedProject ? 'Edit project' : 'New project'}
      saveAction={{ label: 'Save project', onPress: saveProject }}
    >
      <FormBody>
        <ProjectPreview control={control} />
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
    </EditorScreen>
  );
}
