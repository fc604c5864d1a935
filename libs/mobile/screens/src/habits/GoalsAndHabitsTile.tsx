import { formatCount } from '@daykeep/domain/text';
import { useAppSelector } from '@daykeep/state/app';
import { selectRecordCount } from '@daykeep/state/records';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { FeatureTile } from '../common/FeatureTile';
import { useAppNavigation } from '../navigation/hooks';
import { useHabitsToday } from './useHabitsToday';

export function GoalsAndHabitsTile(): ReactNode {
  const navigation = useAppNavigation();
  const { activeCount, dueHabits, checkedCount } = useHabitsToday();
  const goalCount = useAppSelector((state) => selectRecordCount(state, 'goal'));

  function getSubtitle(): string {
    if (dueHabits.length > 0) return `${checkedCount} of ${dueHabits.length} ticked today`;
    if (activeCount > 0) return 'Nothing due today';
    return goalCount > 0 ? formatCount(goalCount, 'goal') : 'Start a streak';
  }

  return (
    <FeatureTile
      icon={Target}
      color="green"
      title="Goals & Habits"
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('GoalsAndHabits')}
    />
  );
}
