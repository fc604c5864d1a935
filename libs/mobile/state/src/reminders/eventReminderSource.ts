import {
  getOccurrenceStartAt,
  MINUTES_PER_UNIT,
  type CalendarEvent,
  type EventSeries,
} from '@daykeep/domain/calendar';
import { getLocalMonth } from '@daykeep/domain/dates';
import { createEventReminders, getCandidateDates } from '@daykeep/domain/reminders';
import { createSelector } from '@reduxjs/toolkit';
import { getSingleOccurrence } from '../calendar/getSingleOccurrence';
import { createDateRange, memoizeByRange } from '../calendar/memoizeByRange';
import { selectSeriesIndex, type SeriesIndex } from '../calendar/seriesIndex';
import { selectLocale } from '../environment';
import { memoizeByIdentity, selectTable } from '../records';
import {
  collectReminders,
  memoizeByWindow,
  type ReminderSource,
  type RemindersState,
} from './ReminderSource';

type Events = readonly CalendarEvent[];

const listEventsWithReminders = memoizeByIdentity((events: Events) =>
  events.filter(({ reminderOffsetsMin }) => reminderOffsetsMin.length > 0),
);

const selectEventsWithReminders = createSelector(
  [(state: RemindersState) => selectTable(state, 'event')],
  (table) => Object.values(table).flatMap(listEventsWithReminders),
);

const listSingleEventReminders = memoizeByWindow((events: Events, reminderWindow) => {
  const { firstDate, lastDate } = getCandidateDates(reminderWindow, MINUTES_PER_UNIT.week);
  return collectReminders(listEventsWithReminders(events), (event) => {
    const startDate = event.startAt.slice(0, 10);
    if (startDate < firstDate || startDate > lastDate) return [];
    return createEventReminders(
      getSingleOccurrence(event, reminderWindow.timeZone),
      reminderWindow,
    );
  });
});

const listSeriesOccurrences = memoizeByRange(
  (series: EventSeries, { firstDate, lastDate, timeZone }) =>
    series.listOccurrences(firstDate, lastDate, timeZone),
);

const listSeriesReminders = memoizeByWindow(({ seriesById }: SeriesIndex, reminderWindow) =>
  collectReminders([...seriesById.values()], (series) => {
    const { reminderOffsetsMin } = series.event;
    if (reminderOffsetsMin.length === 0) return [];
    const { firstDate, lastDate } = getCandidateDates(
      reminderWindow,
      Math.max(...reminderOffsetsMin),
    );
    const range = createDateRange(firstDate, lastDate, reminderWindow.timeZone);
    return listSeriesOccurrences(series, range).flatMap((occurrence) =>
      createEventReminders(occurrence, reminderWindow),
    );
  }),
);

export const eventReminderSource: ReminderSource = {
  type: 'event',
  recordTypes: ['event'],

  async listReminders(state, reminderWindow) {
    const seriesIndex = selectSeriesIndex(state);
    const { firstDate, lastDate } = getCandidateDates(reminderWindow, MINUTES_PER_UNIT.week);
    const firstMonth = getLocalMonth(firstDate);
    const table = selectTable(state, 'event');
    const monthPartitions = Object.keys(table)
      .filter((month) => month >= firstMonth && month <= lastDate)
      .map((month) => table[month] ?? []);
    let reminders = await listSeriesReminders(seriesIndex, reminderWindow);
    for (const events of [seriesIndex.replacements, ...monthPartitions]) {
      reminders = reminders.concat(await listSingleEventReminders(events, reminderWindow));
    }
    return reminders;
  },

  isPending(state, { sourceId, occurrenceKey }) {
    const { timeZone } = selectLocale(state);
    const event = selectEventsWithReminders(state).find(({ id }) => id === sourceId);
    if (!event) return false;
    const series = selectSeriesIndex(state).seriesById.get(sourceId);
    const occurrence = series
      ? series.findOccurrence(occurrenceKey, timeZone)
      : getSingleOccurrence(event, timeZone);
    return occurrence !== null && getOccurrenceStartAt(occurrence) === occurrenceKey;
  },
};
