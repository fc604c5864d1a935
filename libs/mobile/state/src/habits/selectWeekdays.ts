import { createSelector } from '@reduxjs/toolkit';
import { selectFormatter, selectLocale } from '../environment';

export interface Weekday {
  /** 0 is Sunday. */
  index: number;
  shortName: string;
  initial: string;
}

/** In the order of the locale's week. */
export const selectWeekdays = createSelector(
  [selectLocale, selectFormatter],
  (locale, { formatDate }) =>
    Array.from({ length: 7 }, (_, offset): Weekday => {
      const index = (locale.firstDayOfWeek + offset) % 7;
      // 1 January 2023 was a Sunday.
      const date = `2023-01-0${index + 1}`;
      return {
        index,
        shortName: formatDate(date, 'weekdayShort'),
        initial: formatDate(date, 'weekdayInitial'),
      };
    }),
);
