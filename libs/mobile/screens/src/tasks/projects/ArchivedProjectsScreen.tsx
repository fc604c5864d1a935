import type { Project } from '@daykeep/domain/tasks';
import { useAppSelector } from '@daykeep/state/app';
import { selectArchivedProjects } from '@daykeep/state/tasks';
import { EmptyState, IconTile, ListRow, Screen, SectionListBody } from '@daykeep/ui';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useAppNavigation, useBackAction } from '../../navigation/hooks';
import { formatProgress, useProjectProgress } from './useProjectProgress';

export function ArchivedProjectsScreen(): ReactNode {
  const back = useBackAction();
  const projects = useAppSelector(selectArchivedProjects);
  return (
    <Screen header={{ title: 'Archived', back }}>
      <SectionListBody
        sections={[{ key: 'archived', items: projects }]}
        getKey={(project) => project.id}
        renderItem={(project) => <ArchivedProjectRow project={project} />}
        empty={
          <EmptyState
            icon={Archive}
            color="slate"
            title="No archived projects"
            message="Archive a project to put it away without deleting it."
          />
        }
      />
    </Screen>
  );
}

function ArchivedProjectRow({ project }: { project: Project }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={project.name}
      subtitle={formatProgress(useProjectProgress(project.id))}
      leading={<IconTile icon={Archive} color={project.color} />}
      hasChevron
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    />
  );
}
