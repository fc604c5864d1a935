import { addLocalDays, countDaysBetween } from '../dates';
import { getRepeatEnd, rebaseRepeatStart, setRepeatEnd, splitRepeatRule } from '../recurrence';
import { fromEpochDay, toEpochDay } from '../timeZones';
import { areValuesEqual, getOriginalStartAt, type EventEdit, type EventTarget } from './eventEdit';
import { moveEventStart, toEventTimeFields, type EventTimeFields } from './eventForm';
import type { EventSeries } from './EventSeries';

type Schedule = EventTimeFields & { repeatRule: string | undefined };

export function getSeriesDate(series: EventSeries, target: EventTarget): string {
  return fromEpochDay(series.getSeriesDay(getOriginalStartAt(target)));
}

/** Returns the rule of `series` cut off before `target`. */
export function getRuleBefore(series: EventSeries, target: EventTarget): string {
  return splitRepeatRule(series.rule, series.startDate, getSeriesDate(series, target)).ruleBefore;
}

/** Returns the times and the rule of a series that begins with the edited occurrence. */
export function getFollowingSchedule(
  series: EventSeries,
  target: EventTarget,
  { values }: EventEdit,
): Schedule {
  let repeatRule = values.repeatRule ?? undefined;
  if (repeatRule && areValuesEqual(getRepeatEnd(repeatRule), getRepeatEnd(series.rule))) {
    const { ruleAfter } = splitRepeatRule(
      series.rule,
      series.startDate,
      getSeriesDate(series, target),
    );
    repeatRule = setRepeatEnd(repeatRule, getRepeatEnd(ruleAfter));
  }
  return { ...toEventTimeFields(values.times, target.timeZone), repeatRule };
}

/** Returns the times and the rule of the whole series after an edit of one of its occurrences. */
export function getWholeSchedule(
  series: EventSeries,
  target: EventTarget,
  { values }: EventEdit,
): Schedule {
  const { times, repeatRule } = values;
  const occurrenceDate = getSeriesDate(series, target);
  if (!repeatRule || occurrenceDate === series.startDate) {
    return { ...toEventTimeFields(times, target.timeZone), repeatRule: repeatRule ?? undefined };
  }
  const shiftedDate = addLocalDays(
    series.startDate,
    countDaysBetween(occurrenceDate, times.start.date),
  );
  const earliestDate = shiftedDate < series.startDate ? shiftedDate : series.startDate;
  const date = rebaseRepeatStart(repeatRule, times.start.date, earliestDate) ?? shiftedDate;
  const firstTimes = moveEventStart(times, { ...times.start, date });
  return { ...toEventTimeFields(firstTimes, target.timeZone), repeatRule };
}

/**
 * Carries the start of a removed or replaced occurrence of `series` over to `nextSeries`, whose
 * start corresponds to `anchorDate`. It stays on its day while the new rule selects that day.
 */
export function moveExceptionStart(
  startAt: string,
  series: EventSeries,
  nextSeries: EventSeries,
  anchorDate: string,
): string {
  const day = series.getSeriesDay(startAt);
  const shiftDayCount = nextSeries.matchesDay(day)
    ? 0
    : toEpochDay(nextSeries.startDate) - toEpochDay(anchorDate);
  return nextSeries.getStartAt(day + shiftDayCount);
}
