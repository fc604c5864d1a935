import type { Project } from '@daykeep/domain/tasks';
import { Card, Inline, ProgressBar, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { formatProgress, useProjectProgress } from './useProjectProgress';

export function ProjectProgressCard({ project }: { project: Project }): ReactNode {
  const progress = useProjectProgress(project.id);
  return (
    <Card aria-label="Progress">
      <Stack>
        <Inline justify="space-between" align="baseline" isWrapping>
          <Text variant="titleLarge" isTabular>{`${progress.percentage}%`}</Text>
          <Text variant="small" color="textMuted">
            {formatProgress(progress)}
          </Text>
        </Inline>
        <ProgressBar
          label="Project progress"
          progress={progress.fraction}
          color={project.color}
          height={8}
        />
      </Stack>
    </Card>
  );
}
