import { EventSeries, SERIES_PARTITION, type CalendarEvent } from '@daykeep/domain/calendar';
import { memoizeByIdentity, selectPartition } from '../records';
import type { CalendarState } from './CalendarState';

/** An event that stands in for one occurrence of a series. */
export type Replacement = CalendarEvent & Required<Pick<CalendarEvent, 'occurrence'>>;

export interface SeriesIndex {
  seriesById: Map<string, EventSeries>;
  replacementsBySeriesId: Map<string, Replacement[]>;
  replacements: Replacement[];
}

// An unchanged series keeps its object, and so its cached occurrences, when another is edited.
const seriesByEvent = new WeakMap<CalendarEvent, { key: string; series: EventSeries }>();

function isReplacement(event: CalendarEvent): event is Replacement {
  return event.occurrence !== undefined;
}

function getSeries(event: CalendarEvent, replacements: Replacement[]): EventSeries {
  const replacedStarts = replacements.map(({ occurrence }) => occurrence.startAt);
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
    replacementsBySeriesId: new Map(),
    replacements: [],
  };
  for (const event of events) {
    if (!isReplacement(event)) continue;
    const siblings = index.replacementsBySeriesId.get(event.occurrence.seriesId) ?? [];
    siblings.push(event);
    index.replacementsBySeriesId.set(event.occurrence.seriesId, siblings);
    index.replacements.push(event);
  }
  for (const event of events) {
    if (isReplacement(event)) continue;
    index.seriesById.set(
      event.id,
      getSeries(event, index.replacementsBySeriesId.get(event.id) ?? []),
    );
  }
  return index;
});

export function selectSeriesIndex(state: CalendarState): SeriesIndex {
  return getSeriesIndex(selectPartition(state, 'event', SERIES_PARTITION));
}

/** The replacements of the occurrences of `series` from the series date `firstDate` on. */
export function selectReplacements(
  state: CalendarState,
  series: EventSeries,
  firstDate?: string,
): Replacement[] {
  const firstDay = firstDate ? series.getSeriesDay(firstDate) : -Infinity;
  const replacements = selectSeriesIndex(state).replacementsBySeriesId.get(series.event.id) ?? [];
  return replacements.filter(
    ({ occurrence }) => series.getSeriesDay(occurrence.startAt) >= firstDay,
  );
}
