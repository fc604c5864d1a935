import { usePlatformServices } from '@daykeep/core/platform';
import { getCurrentStreak, type CheckHistory, type Habit } from '@daykeep/domain/habits';
import { useAppSelector, useRecordRepository, useToday } from '@daykeep/state/app';
import { selectCheckHistory, setHabitChecked } from '@daykeep/state/habits';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAttemptWrite } from '../common/useAttemptWrite';

/** Keeps its identity until a check of this habit changes. */
export function useCheckHistory(habitId: string): CheckHistory {
  return useAppSelector((state) => selectCheckHistory(state, habitId), shallowEqual);
}

export function useCurrentStreak(habit: Habit, history: CheckHistory): number {
  const today = useToday();
  return useMemo(() => getCurrentStreak(habit, history, today), [habit, history, today]);
}

export function useSetHabitChecked(habitId: string): (date: string, isChecked: boolean) => void {
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const { haptics } = usePlatformServices();
  return useCallback(
    (date, isChecked) => {
      const isSaved = attemptWrite(() => setHabitChecked(records, habitId, date, isChecked));
      if (isSaved) haptics.trigger(isChecked ? 'success' : 'selection');
    },
    [attemptWrite, habitId, haptics, records],
  );
}
