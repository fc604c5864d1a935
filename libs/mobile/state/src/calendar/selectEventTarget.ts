import {
  getFirstOccurrence,
  type CalendarEvent,
  type EventOccurrence,
  type EventTarget,
} from '@daykeep/domain/calendar';
import type { CalendarState } from './CalendarState';
import { selectExceptions, selectSeriesIndex } from './seriesIndex';

export function selectOccurrenceTarget(
  state: CalendarState,
  occurrence: EventOccurrence,
): EventTarget {
  const { event } = occurrence;
  const series =
    selectSeriesIndex(state).seriesById.get(event.occurrence?.seriesId ?? event.id) ?? null;
  const hasOwnZone = series !== null && !event.occurrence && !event.allDay;
  return {
    occurrence,
    series,
    timeZone: hasOwnZone ? series.timeZone : state.environment.locale.timeZone,
  };
}

/** For a series without an occurrence at `startAt`, targets the next one, or the first if it ended. */
export function selectEventTarget(
  state: CalendarState,
  event: CalendarEvent,
  startAt?: string,
): EventTarget {
  const {
    now,
    locale: { timeZone },
  } = state.environment;
  const series = selectSeriesIndex(state).seriesById.get(event.id);
  if (!series) return selectOccurrenceTarget(state, getFirstOccurrence(event, timeZone));

  const day = startAt && series.getSeriesDay(startAt);
  const replacement = selectExceptions(state, series).find(
    ({ occurrence, isExclusion }) =>
      !isExclusion && series.getSeriesDay(occurrence.startAt) === day,
  );
  if (replacement) return selectEventTarget(state, replacement);

  const firstOccurrence = getFirstOccurrence(event, timeZone);
  const occurrence =
    (startAt ? series.findOccurrence(startAt, timeZone) : null) ??
    series.findNextOccurrence(now, timeZone) ??
    series.findNextOccurrence(firstOccurrence.startMs, timeZone) ??
    firstOccurrence;
  return selectOccurrenceTarget(state, occurrence);
}
