import type { RecordRepository } from '@daykeep/core/records';
import {
  areValuesEqual,
  EventSeries,
  getEditedSeries,
  getFollowingSchedule,
  getOriginalStartAt,
  getRuleBefore,
  getSeriesDate,
  getWholeSchedule,
  moveExceptionStart,
  toEventDetails,
  toEventTimeFields,
  type CalendarEvent,
  type EventEdit,
  type EventFormValues,
  type EventTarget,
  type SeriesScope,
} from '@daykeep/domain/calendar';
import type { Undo } from '../records';
import type { CalendarState } from './CalendarState';
import { EventJournal } from './EventJournal';
import { selectExceptions } from './seriesIndex';

interface SeriesEditContext {
  journal: EventJournal;
  state: CalendarState;
  series: EventSeries;
  target: EventTarget;
  edit: EventEdit;
}

export function createEvent(
  records: RecordRepository,
  values: EventFormValues,
  timeZone: string,
): Undo {
  return EventJournal.run(records, (journal) =>
    journal.create({
      ...toEventDetails(values),
      ...toEventTimeFields(values.times, timeZone),
      repeatRule: values.repeatRule ?? undefined,
    }),
  );
}

/** `scope` is one of `listEditScopes(target, edit)`. */
export function saveEventEdit(
  records: RecordRepository,
  state: CalendarState,
  { target, edit, scope }: { target: EventTarget; edit: EventEdit; scope: SeriesScope },
): Undo {
  const series = getEditedSeries(target);
  const saveByScope = { this: replaceOccurrence, following: splitSeries, all: updateSeries };
  return EventJournal.run(records, (journal) => {
    if (series) saveByScope[scope]({ journal, state, series, target, edit });
    else updateSingleEvent(journal, target, edit);
  });
}

function updateSingleEvent(journal: EventJournal, target: EventTarget, edit: EventEdit): void {
  const { values, changedDetails, areTimesChanged, isRuleChanged } = edit;
  journal.update(target.occurrence.event, {
    ...changedDetails,
    // A new rule was chosen for the editor's zone, so it needs the times in that zone too.
    ...((areTimesChanged || isRuleChanged) && toEventTimeFields(values.times, target.timeZone)),
    ...(isRuleChanged && { repeatRule: values.repeatRule ?? undefined }),
  });
}

function replaceOccurrence({ journal, series, target, edit: { values } }: SeriesEditContext): void {
  const input = { ...toEventDetails(values), ...toEventTimeFields(values.times, target.timeZone) };
  journal.createException(input, series.event.id, getOriginalStartAt(target));
}

function splitSeries(context: SeriesEditContext): void {
  const { journal, series, target, edit } = context;
  // The new series is written first, so an interruption duplicates occurrences and loses none.
  const nextEvent = journal.create({
    ...toEventDetails(edit.values),
    ...getFollowingSchedule(series, target, edit),
  });
  const excludedStarts = journal.getCurrent(series.event).excludedStarts ?? [];
  moveExceptions(context, nextEvent, excludedStarts, getSeriesDate(series, target));
  journal.update(series.event, { repeatRule: getRuleBefore(series, target) });
}

function updateSeries(context: SeriesEditContext): void {
  const { journal, series, target, edit } = context;
  const isScheduleChanged = edit.areTimesChanged || edit.isRuleChanged;
  const nextEvent = journal.update(series.event, {
    ...edit.changedDetails,
    ...(isScheduleChanged && getWholeSchedule(series, target, edit)),
  });
  moveExceptions(context, nextEvent, nextEvent.excludedStarts ?? [], series.startDate);
}

/** Hands the removed and replaced occurrences from `firstDate` on to `nextEvent`. */
function moveExceptions(
  { journal, state, series, edit }: SeriesEditContext,
  nextEvent: CalendarEvent,
  excludedStarts: string[],
  firstDate: string,
): void {
  const exceptions = selectExceptions(state, series, firstDate);
  if (!nextEvent.repeatRule) {
    if (nextEvent.excludedStarts) journal.update(nextEvent, { excludedStarts: undefined });
    return exceptions.forEach((exception) => journal.remove(exception));
  }

  const nextSeries = new EventSeries(nextEvent);
  const moveStart = (startAt: string): string =>
    moveExceptionStart(startAt, series, nextSeries, firstDate);
  const firstDay = series.getSeriesDay(firstDate);
  if (excludedStarts.length > 0) {
    const laterStarts = excludedStarts.filter(
      (startAt) => series.getSeriesDay(startAt) >= firstDay,
    );
    journal.update(nextEvent, { excludedStarts: laterStarts.map(moveStart) });
  }
  for (const exception of exceptions) {
    // An exception follows the series in the details that it has not overridden.
    const inheritedDetails = Object.entries(edit.changedDetails).filter(([name]) =>
      areValuesEqual(exception[name], series.event[name]),
    );
    const occurrence = {
      seriesId: nextEvent.id,
      startAt: moveStart(exception.occurrence.startAt),
    };
    journal.update(exception, { ...Object.fromEntries(inheritedDetails), occurrence });
  }
}
