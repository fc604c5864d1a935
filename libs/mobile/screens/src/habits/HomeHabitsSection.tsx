import { Card, EmptyRow, Section } from '@daykeep/ui';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../navigation/hooks';
import { HabitsEmptyRow } from './HabitsEmptyRow';
import { HomeHabitButton } from './HomeHabitButton';
import { useHabitsToday } from './useHabitsToday';

export function HomeHabitsSection(): ReactNode {
  const navigation = useAppNavigation();
  const { activeCount, dueHabits, checkedCount } = useHabitsToday();
  const action = { label: 'All habits', onPress: () => navigation.navigate('GoalsAndHabits') };

  if (activeCount === 0) {
    return (
      <Section title="Habits">
        <HabitsEmptyRow />
      </Section>
    );
  }
  if (dueHabits.length === 0) {
    return (
      <Section title="Habits" action={action}>
        <EmptyRow
          icon={Coffee}
          color="orange"
          title="No habits due today"
          message="Your streaks are safe."
        />
      </Section>
    );
  }
  return (
    <Section title={`Habits · ${checkedCount} of ${dueHabits.length}`} action={action}>
      <Card style={styles.card}>
        {dueHabits.map((habit) => (
          <HomeHabitButton key={habit.id} habit={habit} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', flexWrap: 'wrap', padding: 6 } });
