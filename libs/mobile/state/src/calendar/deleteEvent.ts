import type { RecordRepository } from '@daykeep/core/records';
import {
  EXCLUSION_FIELDS,
  getRuleBefore,
  getSeriesDate,
  type EventTarget,
  type SeriesScope,
} from '@daykeep/domain/calendar';
import type { Undo } from '../records';
import type { CalendarState } from './CalendarState';
import { EventJournal } from './EventJournal';
import { selectExceptions } from './seriesIndex';

export function deleteEvent(
  records: RecordRepository,
  state: CalendarState,
  target: EventTarget,
  scope: SeriesScope,
): Undo {
  const {
    series,
    occurrence: { event },
  } = target;
  return EventJournal.run(records, (journal) => {
    const seriesEvent = series && records.get('event', series.event.id);
    if (!series || !seriesEvent) return journal.remove(event);

    if (scope === 'this') {
      journal.createException(EXCLUSION_FIELDS, seriesEvent.id, getSeriesDate(series, target));
      if (event.occurrence) journal.remove(event);
      return;
    }
    if (scope === 'all') journal.remove(seriesEvent);
    else journal.update(seriesEvent, { repeatRule: getRuleBefore(series, target) });
    const firstDate = scope === 'all' ? undefined : getSeriesDate(series, target);
    selectExceptions(state, series, firstDate).forEach((exception) => journal.remove(exception));
  });
}
