import { forEachInSlices } from '@daykeep/core/scheduling';
import {
  compareOccurrences,
  overlapsDates,
  SERIES_PARTITION,
  type CalendarEvent,
  type EventOccurrence,
  type EventSeries,
} from '@daykeep/domain/calendar';
import { countDaysInMonth } from '@daykeep/domain/dates';
import { fromEpochDay, toEpochDay } from '@daykeep/domain/timeZones';
import { memoizeByIdentity, selectTable, type RecordTable } from '../records';
import type { CalendarState } from './CalendarState';
import { getSingleOccurrence } from './getSingleOccurrence';
import { createDateRange, memoizeByRange, type DateRange } from './memoizeByRange';
import { getSeriesIndex, selectSeriesIndex } from './seriesIndex';

type Events = readonly CalendarEvent[];

const NO_OCCURRENCES: readonly EventOccurrence[] = [];

const getLatestEndAt = memoizeByIdentity((events: Events) =>
  events.reduce((latest, { endAt }) => (endAt > latest ? endAt : latest), ''),
);

const listSeriesOccurrences = memoizeByRange((series: EventSeries, range) =>
  series.listOccurrences(range.firstDate, range.lastDate, range.timeZone),
);

/** Bounds on the UTC text of `startAt` and `endAt`, which is up to a day off the local date. */
function getTextBounds({ firstDate, lastDate }: DateRange): { lower: string; upper: string } {
  return {
    lower: fromEpochDay(toEpochDay(firstDate) - 1),
    upper: fromEpochDay(toEpochDay(lastDate) + 2),
  };
}

const listSingleOccurrences = memoizeByRange((events: Events, range) => {
  const { lower, upper } = getTextBounds(range);
  return events
    .filter(({ startAt, endAt }) => endAt >= lower && startAt < upper)
    .map((event) => getSingleOccurrence(event, range.timeZone))
    .filter((occurrence) => overlapsDates(occurrence, range.firstDate, range.lastDate));
});

const listRepeatingOccurrences = memoizeByRange((events: Events, range) => {
  const { seriesById, replacements } = getSeriesIndex(events);
  const lists = [...seriesById.values()].map((series) => listSeriesOccurrences(series, range));
  return NO_OCCURRENCES.concat(...lists, listSingleOccurrences(replacements, range));
});

function listTableOccurrences(table: RecordTable<'event'>, range: DateRange): EventOccurrence[] {
  const { lower, upper } = getTextBounds(range);
  const lists: EventOccurrence[][] = [];
  for (const [partition, events] of Object.entries(table)) {
    if (partition === SERIES_PARTITION) {
      lists.push(listRepeatingOccurrences(events, range));
    } else if (partition < upper && getLatestEndAt(events) >= lower) {
      lists.push(listSingleOccurrences(events, range));
    }
  }
  return NO_OCCURRENCES.concat(...lists);
}

const listSortedOccurrences = memoizeByRange((table: RecordTable<'event'>, range) =>
  listTableOccurrences(table, range).sort(compareOccurrences),
);

/**
 * The occurrences that overlap an inclusive range of local dates, ordered by start. The result
 * keeps its identity until an event or the time zone changes.
 */
export function selectEventOccurrences(
  state: CalendarState,
  firstDate: string,
  lastDate: string,
): readonly EventOccurrence[] {
  const range = createDateRange(firstDate, lastDate, state.environment.locale.timeZone);
  return listSortedOccurrences(selectTable(state, 'event'), range);
}

function createMonthRange(state: CalendarState, month: string): DateRange {
  const lastDate = `${month}-${countDaysInMonth(month)}`;
  return createDateRange(`${month}-01`, lastDate, state.environment.locale.timeZone);
}

const groupOccurrencesByDate = memoizeByRange((table: RecordTable<'event'>, range) => {
  const occurrencesByDate = new Map<string, EventOccurrence[]>();
  function addOccurrence(date: string, occurrence: EventOccurrence): void {
    const occurrences = occurrencesByDate.get(date);
    if (occurrences) occurrences.push(occurrence);
    else occurrencesByDate.set(date, [occurrence]);
  }
  for (const occurrence of listTableOccurrences(table, range)) {
    const { firstDate, lastDate } = occurrence;
    if (firstDate === lastDate) {
      addOccurrence(firstDate, occurrence);
      continue;
    }
    const lastDay = Math.min(toEpochDay(lastDate), toEpochDay(range.lastDate));
    let day = Math.max(toEpochDay(firstDate), toEpochDay(range.firstDate));
    for (; day <= lastDay; day++) addOccurrence(fromEpochDay(day), occurrence);
  }
  return occurrencesByDate;
});

/** The unordered occurrences on each date of a local month that has any. */
export function selectMonthOccurrences(
  state: CalendarState,
  month: string,
): ReadonlyMap<string, readonly EventOccurrence[]> {
  return groupOccurrencesByDate(selectTable(state, 'event'), createMonthRange(state, month));
}

function expandSeriesInSlices(state: CalendarState, range: DateRange): Promise<void> {
  const { seriesById } = selectSeriesIndex(state);
  return forEachInSlices([...seriesById.values()], (series) =>
    listSeriesOccurrences(series, range),
  );
}

/** Fills the caches of `selectMonthOccurrences` in time slices. */
export async function prepareMonthOccurrences(state: CalendarState, month: string): Promise<void> {
  await expandSeriesInSlices(state, createMonthRange(state, month));
  selectMonthOccurrences(state, month);
}

/** Does the slow part of `selectEventOccurrences` for today in time slices. */
export function prepareTodayOccurrences(state: CalendarState): Promise<void> {
  const { today, locale } = state.environment;
  return expandSeriesInSlices(state, createDateRange(today, today, locale.timeZone));
}
