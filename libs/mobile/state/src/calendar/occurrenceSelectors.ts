import {
  compareOccurrences,
  getFirstOccurrence,
  overlapsDates,
  SERIES_PARTITION,
  type CalendarEvent,
  type EventOccurrence,
  type EventSeries,
} from '@daykeep/domain/calendar';
import { fromEpochDay, toEpochDay } from '@daykeep/domain/timeZones';
import type { EnvironmentState } from '../environment';
import { memoizeByIdentity, selectTable, type RecordsState, type RecordTable } from '../records';
import { createDateRange, memoizeByRange, type DateRange } from './memoizeByRange';
import { getSeriesIndex } from './seriesIndex';

type State = { records: RecordsState; environment: EnvironmentState };
type Events = readonly CalendarEvent[];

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
    .map((event) => getFirstOccurrence(event, range.timeZone))
    .filter((occurrence) => overlapsDates(occurrence, range.firstDate, range.lastDate));
});

function listTableOccurrences(table: RecordTable<'event'>, range: DateRange): EventOccurrence[] {
  const { lower, upper } = getTextBounds(range);
  const lists: EventOccurrence[][] = [];
  for (const [partition, events] of Object.entries(table)) {
    if (partition === SERIES_PARTITION) {
      const { seriesById, replacements } = getSeriesIndex(events);
      seriesById.forEach((series) => lists.push(listSeriesOccurrences(series, range)));
      lists.push(listSingleOccurrences(replacements, range));
    } else if (partition < upper && getLatestEndAt(events) >= lower) {
      lists.push(listSingleOccurrences(events, range));
    }
  }
  return lists.flat();
}

const listSortedOccurrences = memoizeByRange((table: RecordTable<'event'>, range) =>
  listTableOccurrences(table, range).sort(compareOccurrences),
);

/**
 * The occurrences that overlap an inclusive range of local dates, ordered by start. The result
 * keeps its identity until an event or the time zone changes.
 */
export function selectEventOccurrences(
  state: State,
  firstDate: string,
  lastDate: string,
): readonly EventOccurrence[] {
  const range = createDateRange(firstDate, lastDate, state.environment.locale.timeZone);
  return listSortedOccurrences(selectTable(state, 'event'), range);
}
