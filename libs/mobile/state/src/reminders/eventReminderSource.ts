import {
  getFirstOccurrence,
  getOccurrenceStartAt,
  MINUTES_PER_UNIT,
  SERIES_PARTITION,
  type CalendarEvent,
  type EventSeries,
} from '@daykeep/domain/calendar';
import { createEventReminders, getCandidateDates } from '@daykeep/domain/reminders';
import { createSelector } from '@reduxjs/toolkit';
import { getSeriesIndex } from '../calendar';
import { createDateRange, memoizeByRange } from '../calendar/memoizeByRange';
import { selectLocale } from '../environment';
import { memoizeByIdentity, selectPartition, selectTable } from '../records';
import { collectReminders, type ReminderSource, type RemindersState } from './ReminderSource';

const listEventsWithReminders = memoizeByIdentity((events: readonly CalendarEvent[]) =>
  events.filter(({ reminderOffsetsMin }) => reminderOffsetsMin.length > 0),
);

const listSeriesOccurrences = memoizeByRange(
  (series: EventSeries, { firstDate, lastDate, timeZone }) =>
    series.listOccurrences(firstDate, lastDate, timeZone),
);

const selectEventsWithReminders = createSelector(
  [(state: RemindersState) => selectTable(state, 'event')],
  (table) => Object.values(table).flatMap(listEventsWithReminders),
);

function selectSeriesById(state: RemindersState): ReadonlyMap<string, EventSeries> {
  return getSeriesIndex(selectPartition(state, 'event', SERIES_PARTITION)).seriesById;
}

export const eventReminderSource: ReminderSource = {
  type: 'event',
  recordTypes: ['event'],

  listReminders(state, reminderWindow) {
    const { timeZone } = reminderWindow;
    const seriesById = selectSeriesById(state);
    const singleEventDates = getCandidateDates(reminderWindow, MINUTES_PER_UNIT.week);
    const events = Object.entries(selectTable(state, 'event'))
      .filter(
        ([partition]) =>
          partition === SERIES_PARTITION ||
          (partition >= singleEventDates.firstDate.slice(0, 7) &&
            partition <= singleEventDates.lastDate),
      )
      .flatMap(([, partitionEvents]) => listEventsWithReminders(partitionEvents));
    return collectReminders(events, (event) => {
      const series = seriesById.get(event.id);
      if (series) {
        const maxOffsetMin = Math.max(...event.reminderOffsetsMin);
        const { firstDate, lastDate } = getCandidateDates(reminderWindow, maxOffsetMin);
        return listSeriesOccurrences(
          series,
          createDateRange(firstDate, lastDate, timeZone),
        ).flatMap((occurrence) => createEventReminders(occurrence, reminderWindow));
      }
      const startDate = event.startAt.slice(0, 10);
      if (startDate < singleEventDates.firstDate || startDate > singleEventDates.lastDate)
        return [];
      return createEventReminders(getFirstOccurrence(event, timeZone), reminderWindow);
    });
  },

  isPending(state, { sourceId, occurrenceKey }) {
    const { timeZone } = selectLocale(state);
    const event = selectEventsWithReminders(state).find(({ id }) => id === sourceId);
    if (!event) return false;
    const series = selectSeriesById(state).get(sourceId);
    const occurrence = series
      ? series.findOccurrence(occurrenceKey, timeZone)
      : getFirstOccurrence(event, timeZone);
    return occurrence !== null && getOccurrenceStartAt(occurrence) === occurrenceKey;
  },
};
