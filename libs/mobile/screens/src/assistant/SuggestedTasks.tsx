import type { TaskSuggestion } from '@daykeep/domain/assistant';
import { formatDueAt } from '@daykeep/domain/tasks';
import { useFormatter, useRecord, useRecordRepository, useToday } from '@daykeep/state/app';
import { addSuggestedTask } from '@daykeep/state/assistant';
import { Button, Card, Divider, Icon, Inline, spacing, Stack, Text } from '@daykeep/ui';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAttemptWrite } from '../common/useAttemptWrite';

function SuggestionRow({ suggestion }: { suggestion: TaskSuggestion }): ReactNode {
  const { taskId, title, dueAt } = suggestion;
  const today = useToday();
  const formatter = useFormatter();
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const isAdded = useRecord('task', taskId) !== undefined;
  return (
    <Inline style={styles.row}>
      <Stack gap="none" flex={1}>
        <Text variant="small">{title}</Text>
        {dueAt && (
          <Text variant="caption" color="textMuted">
            {formatDueAt(dueAt, today, formatter)}
          </Text>
        )}
      </Stack>
      {isAdded ? (
        <Inline gap="xs">
          <Icon icon={Check} size={16} color="success" />
          <Text variant="caption" weight="semibold" color="success">
            Added
          </Text>
        </Inline>
      ) : (
        <Button
          label="Add"
          aria-label={`Add ${title}`}
          icon={Plus}
          variant="secondary"
          size="small"
          onPress={() => attemptWrite(() => addSuggestedTask(records, suggestion))}
        />
      )}
    </Inline>
  );
}

export function SuggestedTasks({ suggestions }: { suggestions: TaskSuggestion[] }): ReactNode {
  return (
    <Card style={styles.card}>
      <Text variant="label" color="textMuted" style={styles.heading}>
        Suggested tasks
      </Text>
      {suggestions.map((suggestion, index) => (
        <Fragment key={suggestion.taskId}>
          {index > 0 && <Divider />}
          <SuggestionRow suggestion={suggestion} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  row: { minHeight: 58, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
