import type { Project } from '@daykeep/domain/tasks';
import { useAppSelector, useRecord, useRecordRepository } from '@daykeep/state/app';
import { selectProjectDoneTasks, selectProjectOpenTasks } from '@daykeep/state/tasks';
import { ActionSheet, Banner, EmptyState, IconButton, Screen } from '@daykeep/ui';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import { useAppNavigation, useBackAction } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/RouteTable';
import { TaskList } from '../list/TaskList';
import { QuickAddBar } from '../quickAdd/QuickAddBar';
import { ProjectProgressCard } from './ProjectProgressCard';
import { useDeleteProject } from './useDeleteProject';

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>): ReactNode {
  const navigation = useAppNavigation();
  const deleteProject = useDeleteProject();
  // Keeps the content on screen while it slides away after a delete.
  const [deletedProject, setDeletedProject] = useState<Project>();
  const project = useRecord('project', route.params.projectId) ?? deletedProject;

  async function deleteAndClose(): Promise<void> {
    setDeletedProject(project);
    if (project && (await deleteProject(project))) navigation.goBack();
    else setDeletedProject(undefined);
  }

  if (!project) return <MissingRecordScreen />;
  return <ProjectDetail project={project} onDelete={deleteAndClose} />;
}

function ProjectDetail(props: { project: Project; onDelete: () => void }): ReactNode {
  const { project, onDelete } = props;
  const { id: projectId, name, archived } = project;
  const navigation = useAppNavigation();
  const back = useBackAction();
  const records = useRecordRepository();
  const writeWithUndo = useUndoableWrite();
  const openTasks = useAppSelector((state) => selectProjectOpenTasks(state, projectId));
  const doneTasks = useAppSelector((state) => selectProjectDoneTasks(state, projectId));
  const [isMenuVisible, setMenuVisible] = useState(false);

  function toggleArchived(): void {
    writeWithUndo(archived ? 'Project unarchived' : 'Project archived', () => {
      records.update('project', projectId, { archived: !archived });
      return () => records.update('project', projectId, { archived });
    });
  }

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label="Edit project"
        onPress={() => navigation.navigate('ProjectEditor', { projectId })}
      />
      <IconButton icon={Ellipsis} label="Project options" onPress={() => setMenuVisible(true)} />
    </>
  );
  return (
    <Screen
      header={{ title: name, back, actions }}
      footer={!archived && <QuickAddBar defaults={{ projectId }} />}
    >
      <TaskList
        openTasks={openTasks}
        doneTasks={doneTasks}
        isProjectHidden
        header={
          <>
            {archived && (
              <Banner
                tone="info"
                title="This project is archived"
                message="Its open tasks are hidden from Tasks, Today and Calendar."
                action={{ label: 'Unarchive', onPress: toggleArchived }}
              />
            )}
            <ProjectProgressCard project={project} />
          </>
        }
        empty={
          <EmptyState
            icon={ListChecks}
            color={project.color}
            title="No tasks in this project"
            message={archived ? 'Unarchive it to add tasks.' : 'Add the first one below.'}
          />
        }
      />
      <ActionSheet
        title="Project options"
        isVisible={isMenuVisible}
        onClose={() => setMenuVisible(false)}
        actions={[
          archived
            ? { label: 'Unarchive project', icon: ArchiveRestore, onPress: toggleArchived }
            : { label: 'Archive project', icon: Archive, onPress: toggleArchived },
          { label: 'Delete project', icon: Trash, isDestructive: true, onPress: onDelete },
        ]}
      />
    </Screen>
  );
}
