import { getDueWeekdayIndexes, type HabitSchedule } from '@daykeep/domain/habits';
import { useAppSelector } from '@daykeep/state/app';
import { selectFormatter, selectLocale } from '@daykeep/state/environment';
import { createSelector } from '@reduxjs/toolkit';

interface Weekday {
  /** 0 is Sunday. */
  index: number;
  name: string;
  shortName: string;
  initial: string;
}

const selectWeekdays = createSelector([selectLocale, selectFormatter], (locale, { formatDate }) =>
  Array.from({ length: 7 }, (_, offset): Weekday => {
    const index = (locale.firstDayOfWeek + offset) % 7;
    // 1 January 2023 was a Sunday.
    const date = `2023-01-0${index + 1}`;
    return {
      index,
      name: formatDate(date, 'weekday'),
      shortName: formatDate(date, 'weekdayShort'),
      initial: formatDate(date, 'weekdayInitial'),
    };
  }),
);

/** In the order of the locale's week. */
export function useWeekdays(): readonly Weekday[] {
  return useAppSelector(selectWeekdays);
}

/** Returns "Daily", "Weekdays" or a list such as "Mon, Thu". */
export function useScheduleLabel(schedule: HabitSchedule): string {
  const weekdays = useWeekdays();
  const dueWeekdayIndexes = getDueWeekdayIndexes(schedule);
  if (dueWeekdayIndexes.length === 7) return 'Daily';
  if (schedule.frequency === 'weekdays') return 'Weekdays';
  return weekdays
    .filter(({ index }) => dueWeekdayIndexes.includes(index))
    .map(({ shortName }) => shortName)
    .join(', ');
}
