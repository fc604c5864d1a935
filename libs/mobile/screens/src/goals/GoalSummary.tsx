import {
  formatGoalPace,
  formatGoalProgress,
  formatGoalRemainder,
  type Goal,
} from '@daykeep/domain/goals';
import { useAppSelector, useFormatter, useToday } from '@daykeep/state/app';
import { selectGoalProgress } from '@daykeep/state/goals';
import { Banner, Card, Inline, ProgressRing, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { getPaceColor } from './getPaceColor';
import { GoalChart } from './GoalChart';

export function GoalSummary({ goal }: { goal: Goal }): ReactNode {
  const today = useToday();
  const formatter = useFormatter();
  const progress = useAppSelector((state) => selectGoalProgress(state, goal));
  const { fraction, percentage, pace, value, target } = progress;
  if (progress.isSourceMissing) {
    return (
      <Banner
        tone="warning"
        title={formatGoalProgress(progress, formatter)}
        message="Edit the goal to choose another, or to log progress yourself."
      />
    );
  }
  return (
    <>
      <Card>
        <Inline gap="lg">
          <ProgressRing
            label="Progress"
            progress={fraction}
            color={goal.color}
            size={88}
            centerLabel={`${percentage}%`}
          />
          <Stack gap="xs" flex={1}>
            <Text variant="title">{formatGoalProgress(progress, formatter)}</Text>
            <Text variant="small" weight="semibold" color={getPaceColor(pace)}>
              {formatGoalPace(progress, today, formatter)}
            </Text>
            {value < target && (
              <Text variant="caption" color="textMuted">
                {formatGoalRemainder(progress, formatter)}
              </Text>
            )}
          </Stack>
        </Inline>
      </Card>
      <Card>
        <GoalChart goal={goal} />
      </Card>
    </>
  );
}
