import type { RecordRepository } from '@daykeep/core/records';
import { groupBy } from '@daykeep/domain/collections';
import { EventSeries, type CalendarEvent } from '@daykeep/domain/calendar';
import { toLocalDate } from '@daykeep/domain/dates';
import type { EventFields, ImportedEvent, ParsedCalendar, Steps } from '@daykeep/domain/import';
import areDeeplyEqual from 'fast-deep-equal';
import type { AppState } from '../app';
import { selectRecords } from '../records';
import type { ImportJournal } from './ImportJournal';
import {
  DUPLICATE_REASON,
  type ImportPlan,
  type ItemSummary,
  type PlannedWrite,
} from './ImportPlan';

type Write = (journal: ImportJournal) => void;

function summarizeEvent({ title, startAt, allDay, repeatRule }: EventFields): ItemSummary {
  return { title, date: allDay ? startAt : toLocalDate(startAt), detail: repeatRule && 'Repeats' };
}

/** The colour stays as the user set it, and so do the reminders unless the file has alarms. */
function listChanges(event: CalendarEvent, fields: EventFields): [string, unknown][] {
  const { color, reminderOffsetsMin } =
    fields.reminderOffsetsMin.length > 0 ? { ...fields, color: event.color } : event;
  return Object.entries({ ...fields, color, reminderOffsetsMin }).filter(
    ([name, value]) => !areDeeplyEqual(value, event[name]),
  );
}

function listEventWrites(existing: CalendarEvent | undefined, fields: EventFields): Write[] {
  if (!existing) return [(journal) => journal.create('event', fields)];
  const changes = listChanges(existing, fields);
  return changes.length > 0
    ? [(journal) => journal.update('event', existing.id, Object.fromEntries(changes))]
    : [];
}

/** Returns a test of whether the user deleted the occurrence of `event` at a start. */
function createExclusionTest(
  event: CalendarEvent | undefined,
  exclusions: CalendarEvent[],
): (startAt: string) => boolean {
  if (!event || exclusions.length === 0) return () => false;
  const series = new EventSeries(event);
  const excludedDays = new Set(
    exclusions.map(({ occurrence }) => occurrence && series.getSeriesDay(occurrence.startAt)),
  );
  return (startAt) => excludedDays.has(series.getSeriesDay(startAt));
}

/**
 * An occurrence that an earlier import replaced, and this file does not, returns to its series.
 * One that the user deleted stays deleted for as long as its series exists.
 */
function listSeriesWrites(
  { uid, fields, replacements }: ImportedEvent,
  seriesId: string,
  existing: CalendarEvent | undefined,
  exceptions: CalendarEvent[],
): Write[] {
  const exclusions = exceptions.filter(({ isExclusion }) => isExclusion);
  const existingReplacements = exceptions.filter(({ isExclusion }) => !isExclusion);
  const isExcluded = createExclusionTest(existing, exclusions);
  const staleEvents = new Set([
    ...existingReplacements.filter(({ importUid }) => importUid?.startsWith(`${uid}/`)),
    ...(existing ? [] : exclusions),
  ]);
  const writes = listEventWrites(existing, { ...fields, importUid: uid });
  for (const { replacedStartAt: startAt, fields: replacementFields } of replacements) {
    const match = existingReplacements.find(({ occurrence }) => occurrence?.startAt === startAt);
    if (match) staleEvents.delete(match);
    else if (isExcluded(startAt)) continue;
    const identity = { importUid: `${uid}/${startAt}`, occurrence: { seriesId, startAt } };
    writes.push(...listEventWrites(match, { ...replacementFields, ...identity }));
  }
  for (const { id } of staleEvents) writes.push((journal) => journal.remove('event', id));
  return writes;
}

/** Events are matched by UID: a changed one is updated, and a cancelled one is removed. */
export function* planEvents(
  records: RecordRepository,
  state: AppState,
  calendar: ParsedCalendar,
): Steps<ImportPlan> {
  const exceptionsBySeriesId = groupBy(
    selectRecords(state, 'event'),
    ({ occurrence }) => occurrence?.seriesId,
  );

  const plan: ImportPlan = { writes: [], skippedItems: [...calendar.skippedItems] };
  const addWrites = (
    fields: EventFields,
    action: PlannedWrite['action'],
    writes: Write[],
  ): void => {
    plan.writes.push({
      ...summarizeEvent(fields),
      action,
      write: (journal) => writes.forEach((write) => write(journal)),
    });
  };
  for (const item of calendar.items) {
    const id = records.deriveId('event', [item.uid]);
    const existing = records.get('event', id);
    const writes = listSeriesWrites(item, id, existing, exceptionsBySeriesId.get(id) ?? []);
    if (writes.length > 0) addWrites(item.fields, existing ? 'update' : 'add', writes);
    else plan.skippedItems.push({ title: item.fields.title, reason: DUPLICATE_REASON });
    yield;
  }
  for (const uid of calendar.cancelledUids) {
    const event = records.get('event', records.deriveId('event', [uid]));
    yield;
    if (!event) continue;
    const events = [event, ...(exceptionsBySeriesId.get(event.id) ?? [])];
    addWrites(
      event,
      'remove',
      events.map(
        ({ id }) =>
          (journal) =>
            journal.remove('event', id),
      ),
    );
  }
  return plan;
}
