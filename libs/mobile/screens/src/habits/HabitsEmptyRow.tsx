import { EmptyRow } from '@daykeep/ui';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';

export function HabitsEmptyRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyRow
      icon={Repeat}
      color="orange"
      title="No habits yet"
      message="Start with one small thing."
      action={{ label: 'Add habit', onPress: () => navigation.navigate('HabitEditor') }}
    />
  );
}
