import { formatGoalPace, formatGoalProgress, type Goal } from '@daykeep/domain/goals';
import { useAppSelector, useFormatter, useToday } from '@daykeep/state/app';
import { selectGoalProgress, selectGoals } from '@daykeep/state/goals';
import { selectActiveHabits } from '@daykeep/state/habits';
import { selectWeeklyHabitPercentages, selectWeekStartDates } from '@daykeep/state/reports';
import { Card, EmptyRow, Inline, ListBody, Stack, Text } from '@daykeep/ui';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { BarChartCard } from '../common/BarChartCard';
import { getPaceColor } from '../goals/getPaceColor';
import { GoalChart } from '../goals/GoalChart';
import { HabitsEmptyRow } from '../habits/HabitsEmptyRow';
import { useAppNavigation } from '../navigation/hooks';

export function GoalsReport({ tabs }: { tabs: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const goals = useAppSelector(selectGoals);
  const hasHabits = useAppSelector((state) => selectActiveHabits(state).length > 0);
  return (
    <ListBody
      items={goals}
      getKey={({ id }) => id}
      renderItem={(goal) => <GoalReportCard goal={goal} />}
      header={tabs}
      empty={
        <EmptyRow
          icon={Target}
          color="green"
          title="No goals yet"
          message="Set one to chart your progress."
          action={{ label: 'Add goal', onPress: () => navigation.navigate('GoalEditor') }}
        />
      }
      footer={hasHabits ? <HabitCompletionChart /> : <HabitsEmptyRow />}
    />
  );
}

function GoalReportCard({ goal }: { goal: Goal }): ReactNode {
  const today = useToday();
  const formatter = useFormatter();
  const progress = useAppSelector((state) => selectGoalProgress(state, goal));
  return (
    <Card>
      <Stack>
        <Inline align="flex-start">
          <Stack gap="none" flex={1}>
            <Text role="heading" weight="semibold">
              {goal.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatGoalProgress(progress, formatter)} ·{' '}
              <Text variant="caption" weight="semibold" color={getPaceColor(progress.pace)}>
                {formatGoalPace(progress, today, formatter)}
              </Text>
            </Text>
          </Stack>
          <Text variant="title" isTabular>
            {progress.percentage}%
          </Text>
        </Inline>
        <GoalChart goal={goal} />
      </Stack>
    </Card>
  );
}

function HabitCompletionChart(): ReactNode {
  const { formatDate } = useFormatter();
  const percentages = useAppSelector(selectWeeklyHabitPercentages, shallowEqual);
  const bars = useAppSelector(selectWeekStartDates).map((date, index) => ({
    value: percentages[index] ?? 0,
    valueText: `${percentages[index]}%`,
    axisLabel: formatDate(date, 'dayMonth'),
    spokenLabel: `Week from ${formatDate(date, 'dayMonth')}`,
  }));
  return <BarChartCard title="Habit completion" detail="Last 6 weeks" color="orange" bars={bars} />;
}
