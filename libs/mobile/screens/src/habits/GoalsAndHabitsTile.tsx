import { formatCount } from '@daykeep/domain/text';
import { useAppSelector } from '@daykeep/state/app';
import { selectRecordCount } from '@daykeep/state/records';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { FeatureTile } from '../common/FeatureTile';
import { useAppNavigation } from '../navigation/hooks';

export function GoalsAndHabitsTile(): ReactNode {
  const navigation = useAppNavigation();
  const habitCount = useAppSelector((state) => selectRecordCount(state, 'habit'));
  return (
    <FeatureTile
      icon={Target}
      color="green"
      title="Goals & Habits"
      subtitle={formatCount(habitCount, 'habit')}
      onPress={() => navigation.navigate('GoalsAndHabits')}
    />
  );
}
