import type { Project } from '@daykeep/domain/tasks';
import { formatCount } from '@daykeep/domain/text';
import { useAppSelector } from '@daykeep/state/app';
import { selectActiveProjects, selectArchivedProjects } from '@daykeep/state/tasks';
import { Card, IconTile, Inline, ProgressRing, spacing, Stack, Text } from '@daykeep/ui';
import Archive from 'lucide-react-native/icons/archive';
import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useAppNavigation } from '../../navigation/hooks';
import { formatProgress, useProjectProgress } from './useProjectProgress';

const GRAPHIC_SIZE = 32;
/** The cards that fit across a phone. The others mount after the first paint. */
const VISIBLE_CARD_COUNT = 3;

/** The horizontal list of projects at the top of Tasks. */
export const ProjectCards = memo(function ProjectCards(): ReactNode {
  const navigation = useAppNavigation();
  const projects = useAppSelector(selectActiveProjects);
  const archivedCount = useAppSelector(selectArchivedProjects).length;
  if (projects.length === 0 && archivedCount === 0) return null;
  const archivedCard =
    archivedCount > 0 ? (
      <SummaryCard
        title="Archived"
        subtitle={formatCount(archivedCount, 'project')}
        onPress={() => navigation.navigate('ArchivedProjects')}
      >
        <IconTile icon={Archive} color="slate" size={GRAPHIC_SIZE} shape="circle" />
      </SummaryCard>
    ) : null;
  return (
    <FlatList
      horizontal
      data={projects}
      renderItem={renderProject}
      initialNumToRender={VISIBLE_CARD_COUNT}
      ListFooterComponent={archivedCard}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    />
  );
});

function renderProject({ item }: ListRenderItemInfo<Project>): ReactElement {
  return <ProjectCard project={item} />;
}

const ProjectCard = memo(function ProjectCard({ project }: { project: Project }): ReactNode {
  const navigation = useAppNavigation();
  const progress = useProjectProgress(project.id);
  return (
    <SummaryCard
      title={project.name}
      subtitle={formatProgress(progress)}
      value={`${progress.percentage}%`}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    >
      <ProgressRing
        label={`${project.name} progress`}
        progress={progress.fraction}
        color={project.color}
        size={GRAPHIC_SIZE}
      />
    </SummaryCard>
  );
});

interface SummaryCardProps {
  title: string;
  subtitle: string;
  value?: string;
  onPress: () => void;
  /** The graphic above the title. */
  children: ReactNode;
}

function SummaryCard({ title, subtitle, value, onPress, children }: SummaryCardProps): ReactNode {
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <Stack gap="none">
        <Text variant="small" weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      </Stack>
      <Inline justify="space-between">
        {children}
        <Text variant="caption" weight="semibold" color="textMuted" isTabular>
          {value}
        </Text>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The cards scroll through the screen's gutter to its edge.
  scroll: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  // Reversed, so that screen readers reach the title before the graphic.
  card: {
    flexDirection: 'column-reverse',
    minWidth: 132,
    maxWidth: 220,
    gap: 6,
    padding: spacing.md,
  },
});
