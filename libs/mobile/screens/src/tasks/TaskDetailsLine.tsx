import type { DateFormatter } from '@daykeep/domain/formatting';
import {
  formatDueAt,
  formatOverdueDuration,
  getDueDate,
  getDueTime,
  isOverdue,
  type Task,
} from '@daykeep/domain/tasks';
import { useFormatter, useRecord, useToday } from '@daykeep/state/app';
import { ColorDot, Icon, Inline, spacing, Text } from '@daykeep/ui';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface TaskDetailsOptions {
  /** The day that the surrounding list already names. A task due on it shows only its time. */
  listDate?: string;
  isProjectHidden?: boolean;
}

/** The line under a task's title: due date, project, checklist progress and a mark for notes. */
export function TaskDetailsLine({
  task,
  listDate,
  isProjectHidden,
}: TaskDetailsOptions & { task: Task }): ReactNode {
  const today = useToday();
  const formatter = useFormatter();
  const project = useRecord('project', isProjectHidden ? null : task.projectId);
  const { dueAt, checklist = [], notes } = task;
  const overdueText =
    dueAt && task.status !== 'done' && isOverdue(dueAt, today)
      ? formatOverdueDuration(dueAt, today)
      : null;
  const dueText = overdueText ?? (dueAt && formatDueText(dueAt, listDate, today, formatter));
  const isDoing = task.status === 'doing';
  const doneStepCount = checklist.filter(({ isDone }) => isDone).length;

  if (!isDoing && !dueText && !project && checklist.length === 0 && !notes) return null;
  return (
    <Inline isWrapping style={styles.line}>
      {isDoing && (
        <Text variant="caption" color="accent" weight="semibold">
          Doing
        </Text>
      )}
      {isDoing && dueText ? <Separator /> : null}
      {dueText ? (
        <Text
          variant="caption"
          color={overdueText ? 'warning' : 'textMuted'}
          weight={overdueText ? 'semibold' : undefined}
        >
          {dueText}
        </Text>
      ) : null}
      {project && (
        <Inline gap="xs" style={styles.shrinkable}>
          <ColorDot color={project.color} />
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.shrinkable}>
            {project.name}
          </Text>
        </Inline>
      )}
      {checklist.length > 0 && (
        <Inline gap="xs">
          <Icon icon={ListChecks} color="textMuted" size={14} label="Steps done" />
          <Text variant="caption" color="textMuted" isTabular>
            {`${doneStepCount}/${checklist.length}`}
          </Text>
        </Inline>
      )}
      {notes ? <Icon icon={TextAlignStart} color="textMuted" size={14} label="Has notes" /> : null}
    </Inline>
  );
}

function Separator(): ReactNode {
  return (
    <Text aria-hidden variant="caption" color="textMuted" style={styles.separator}>
      ·
    </Text>
  );
}

function formatDueText(
  dueAt: string,
  listDate: string | undefined,
  today: string,
  formatter: DateFormatter,
): string | null {
  if (getDueDate(dueAt) !== listDate) return formatDueAt(dueAt, today, formatter);
  const time = getDueTime(dueAt);
  return time && formatter.formatTime(time);
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  separator: { marginHorizontal: -spacing.xs },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
});
