import { getDueWeekdayIndexes, type HabitSchedule } from '@daykeep/domain/habits';
import { useAppSelector } from '@daykeep/state/app';
import { selectWeekdays } from '@daykeep/state/habits';

/** Returns "Daily", "Weekdays" or a list such as "Mon, Thu". */
export function useScheduleLabel(schedule: HabitSchedule): string {
  const weekdays = useAppSelector(selectWeekdays);
  const dueWeekdayIndexes = getDueWeekdayIndexes(schedule);
  if (dueWeekdayIndexes.length === 7) return 'Daily';
  if (schedule.frequency === 'weekdays') return 'Weekdays';
  return weekdays
    .filter(({ index }) => dueWeekdayIndexes.includes(index))
    .map(({ shortName }) => shortName)
    .join(', ');
}
