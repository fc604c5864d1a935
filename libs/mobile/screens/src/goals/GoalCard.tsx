import { formatGoalPace, formatGoalProgress, type Goal } from '@daykeep/domain/goals';
import { useAppSelector, useFormatter, useToday } from '@daykeep/state/app';
import { selectGoalProgress } from '@daykeep/state/goals';
import { Card, ProgressRing, spacing, Text } from '@daykeep/ui';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/hooks';
import { getPaceColor } from './getPaceColor';

export const GoalCard = memo(function GoalCard({ goal }: { goal: Goal }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const formatter = useFormatter();
  const progress = useAppSelector((state) => selectGoalProgress(state, goal));
  const progressText = formatGoalProgress(progress, formatter);
  const paceText = formatGoalPace(progress, today, formatter);
  return (
    <Card
      aria-label={`${progress.percentage}%, ${goal.title}, ${progressText}, ${paceText}`}
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
      style={styles.card}
    >
      <View aria-hidden style={styles.ring}>
        <ProgressRing
          label={goal.title}
          progress={progress.fraction}
          color={goal.color}
          centerLabel={`${progress.percentage}%`}
        />
      </View>
      <Text variant="small" weight="semibold" numberOfLines={2}>
        {goal.title}
      </Text>
      <Text variant="caption" color="textMuted">
        {progressText}
      </Text>
      <Text variant="caption" color={getPaceColor(progress.pace)}>
        {paceText}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  // A basis above a third of the row leaves room for two cards.
  card: { flexBasis: '40%', flexGrow: 1, padding: spacing.md },
  ring: { marginBottom: spacing.sm },
});
