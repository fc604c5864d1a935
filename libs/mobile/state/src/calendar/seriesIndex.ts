import { EventSeries, SERIES_PARTITION, type CalendarEvent } from '@daykeep/domain/calendar';
import { appendToGroup } from '@daykeep/domain/collections';
import { memoizeByIdentity, selectPartition } from '../records';
import type { CalendarState } from './CalendarState';

/** An event that replaces or deletes one occurrence of a series. */
export type SeriesException = CalendarEvent & Required<Pick<CalendarEvent, 'occurrence'>>;

export interface SeriesIndex {
  seriesById: Map<string, EventSeries>;
  exceptionsBySeriesId: Map<string, SeriesException[]>;
  /** The exceptions that are shown: all but the exclusions. */
  replacements: SeriesException[];
}

// An unchanged series keeps its object, and so its cached occurrences, when another is edited.
const seriesByEvent = new WeakMap<CalendarEvent, { key: string; series: EventSeries }>();

function isException(event: CalendarEvent): event is SeriesException {
  return event.occurrence !== undefined;
}

function getSeries(event: CalendarEvent, exceptions: SeriesException[]): EventSeries {
  const replacedStarts = exceptions.map(({ occurrence }) => occurrence.startAt);
  const key = replacedStarts.join();
  const cached = seriesByEvent.get(event);
  if (cached?.key === key) return cached.series;
  const series = new EventSeries(event, replacedStarts);
  seriesByEvent.set(event, { key, series });
  return series;
}

/** Takes the series partition. */
export const getSeriesIndex = memoizeByIdentity((events: readonly CalendarEvent[]): SeriesIndex => {
  const index: SeriesIndex = {
    seriesById: new Map(),
    exceptionsBySeriesId: new Map(),
    replacements: [],
  };
  for (const event of events) {
    if (!isException(event)) continue;
    appendToGroup(index.exceptionsBySeriesId, event.occurrence.seriesId, event);
    if (!event.isExclusion) index.replacements.push(event);
  }
  for (const event of events) {
    if (isException(event)) continue;
    index.seriesById.set(
      event.id,
      getSeries(event, index.exceptionsBySeriesId.get(event.id) ?? []),
    );
  }
  return index;
});

export function selectSeriesIndex(state: CalendarState): SeriesIndex {
  return getSeriesIndex(selectPartition(state, 'event', SERIES_PARTITION));
}

/** The exceptions to the occurrences of `series` from the series date `firstDate` on. */
export function selectExceptions(
  state: CalendarState,
  series: EventSeries,
  firstDate?: string,
): SeriesException[] {
  const firstDay = firstDate ? series.getSeriesDay(firstDate) : -Infinity;
  const exceptions = selectSeriesIndex(state).exceptionsBySeriesId.get(series.event.id) ?? [];
  return exceptions.filter(({ occurrence }) => series.getSeriesDay(occurrence.startAt) >= firstDay);
}
