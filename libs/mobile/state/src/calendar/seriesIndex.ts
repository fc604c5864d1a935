import { EventSeries, type CalendarEvent } from '@daykeep/domain/calendar';
import { memoizeByIdentity } from '../records';

export interface SeriesIndex {
  seriesById: Map<string, EventSeries>;
  replacementsBySeriesId: Map<string, CalendarEvent[]>;
  replacements: CalendarEvent[];
}

// An unchanged series keeps its object, and so its cached occurrences, when another is edited.
const seriesByEvent = new WeakMap<CalendarEvent, { key: string; series: EventSeries }>();

function getSeries(event: CalendarEvent, replacements: CalendarEvent[]): EventSeries {
  const replacedStarts = replacements.flatMap(({ occurrence }) => occurrence?.startAt ?? []);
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
    if (!event.occurrence) continue;
    const siblings = index.replacementsBySeriesId.get(event.occurrence.seriesId) ?? [];
    siblings.push(event);
    index.replacementsBySeriesId.set(event.occurrence.seriesId, siblings);
    index.replacements.push(event);
  }
  for (const event of events) {
    if (event.occurrence) continue;
    index.seriesById.set(
      event.id,
      getSeries(event, index.replacementsBySeriesId.get(event.id) ?? []),
    );
  }
  return index;
});
