import type { Habit } from '@daykeep/domain/habits';
import { useAppSelector, useToday } from '@daykeep/state/app';
import {
  selectActiveHabits,
  selectHabitsCheckedOn,
  selectHabitsDueOn,
} from '@daykeep/state/habits';

interface HabitsToday {
  activeCount: number;
  dueHabits: readonly Habit[];
  checkedCount: number;
}

export function useHabitsToday(): HabitsToday {
  const today = useToday();
  return {
    activeCount: useAppSelector(selectActiveHabits).length,
    dueHabits: useAppSelector((state) => selectHabitsDueOn(state, today)),
    checkedCount: useAppSelector((state) => selectHabitsCheckedOn(state, today).length),
  };
}
