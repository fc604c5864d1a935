import { useAppSelector } from '@daykeep/state/app';
import { selectGoals } from '@daykeep/state/goals';
import { EmptyRow, Inline, Section } from '@daykeep/ui';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { GoalCard } from './GoalCard';

/** More goals than this would push every habit off the first screen. */
const COLLAPSED_GOAL_COUNT = 4;

export function GoalsSection(): ReactNode {
  const navigation = useAppNavigation();
  const goals = useAppSelector(selectGoals);
  const [isExpanded, setExpanded] = useState(false);
  const visibleGoals = isExpanded ? goals : goals.slice(0, COLLAPSED_GOAL_COUNT);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${goals.length}`,
    onPress: () => setExpanded(!isExpanded),
  };
  return (
    <Section title="Goals" action={goals.length > COLLAPSED_GOAL_COUNT ? toggleAction : undefined}>
      {goals.length === 0 ? (
        <EmptyRow
          icon={Target}
          color="pink"
          title="No goals yet"
          message="Set a target and watch it fill."
          action={{ label: 'Add goal', onPress: () => navigation.navigate('GoalEditor') }}
        />
      ) : (
        <Inline align="stretch" isWrapping>
          {visibleGoals.map((goal) => (
            <GoalCard key={goal.id} goal={goal} />
          ))}
        </Inline>
      )}
    </Section>
  );
}
