import { buildRepeatRule, moveRepeatRule, parseRepeatRule } from '../recurrence';
import {
  getOccurrenceTimes,
  toEventDetails,
  type EventDetails,
  type EventFormValues,
} from './eventForm';
import type { EventSeries } from './EventSeries';
import { getOccurrenceStartAt, type EventOccurrence } from './occurrences';

export type SeriesScope = 'this' | 'following' | 'all';

/** What the editor or a delete acts on. */
export interface EventTarget {
  occurrence: EventOccurrence;
  /** The series that the occurrence belongs to, or that it replaces an occurrence of. */
  series: EventSeries | null;
  /** The zone of the editor's times: a timed series' own, otherwise the phone's. */
  timeZone: string;
}

/** The difference between the editor's values and its target. */
export interface EventEdit {
  values: EventFormValues;
  changedDetails: Partial<EventDetails>;
  areTimesChanged: boolean;
  /** False for a rule that only followed the start to another day. */
  isRuleChanged: boolean;
}

/** Returns the series that `target` is a regular, unreplaced occurrence of. */
export function getEditedSeries({ occurrence, series }: EventTarget): EventSeries | null {
  return occurrence.event.occurrence ? null : series;
}

/** Returns the start that `target` has by its series' rule. */
export function getOriginalStartAt({ occurrence }: EventTarget): string {
  return occurrence.event.occurrence?.startAt ?? getOccurrenceStartAt(occurrence);
}

export function toEventFormValues(target: EventTarget): EventFormValues {
  const { title, reminderOffsetsMin, color, location, notes } = target.occurrence.event;
  return {
    title,
    times: getOccurrenceTimes(target.occurrence, target.timeZone),
    repeatRule: getEditedSeries(target)?.rule ?? null,
    reminderOffsetsMin,
    color,
    location: location ?? '',
    notes: notes ?? '',
  };
}

export function areValuesEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

function normalizeRule(rule: string | null, startDate: string): string | null {
  const choice = rule && parseRepeatRule(rule, startDate);
  return choice ? buildRepeatRule(choice, startDate) : rule;
}

export function createEventEdit(target: EventTarget, values: EventFormValues): EventEdit {
  const initialValues = toEventFormValues(target);
  const initialDetails: Record<string, unknown> = toEventDetails(initialValues);
  const changedEntries = Object.entries(toEventDetails(values)).filter(
    ([name, value]) => !areValuesEqual(value, initialDetails[name]),
  );
  const startDate = values.times.start.date;
  const movedRule =
    initialValues.repeatRule &&
    moveRepeatRule(initialValues.repeatRule, initialValues.times.start.date, startDate);
  return {
    values,
    changedDetails: Object.fromEntries(changedEntries),
    areTimesChanged: !areValuesEqual(values.times, initialValues.times),
    isRuleChanged:
      normalizeRule(values.repeatRule, startDate) !== normalizeRule(movedRule, startDate),
  };
}

export function isEditEmpty({
  changedDetails,
  areTimesChanged,
  isRuleChanged,
}: EventEdit): boolean {
  return !areTimesChanged && !isRuleChanged && Object.keys(changedDetails).length === 0;
}

/** Lists the scopes that a delete can have. From the first occurrence, "following" is "all". */
export function listDeleteScopes(target: EventTarget): SeriesScope[] {
  const { series } = target;
  if (!series) return ['this'];
  const isFirst =
    series.getSeriesDay(getOriginalStartAt(target)) <= series.getSeriesDay(series.startDate);
  return isFirst ? ['this', 'all'] : ['this', 'following', 'all'];
}

/** Lists the scopes that an edit can have. A new rule cannot apply to a single occurrence. */
export function listEditScopes(target: EventTarget, edit: EventEdit): SeriesScope[] {
  if (!getEditedSeries(target)) return ['this'];
  return listDeleteScopes(target).filter((scope) => scope !== 'this' || !edit.isRuleChanged);
}
