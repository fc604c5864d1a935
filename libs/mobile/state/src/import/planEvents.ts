import type { RecordRepository } from '@daykeep/core/records';
import { groupBy } from '@daykeep/domain/collections';
import type { CalendarEvent } from '@daykeep/domain/calendar';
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

/** An occurrence that an earlier import replaced, and this file does not, returns to its series. */
function listSeriesWrites(
  { uid, fields, replacements }: ImportedEvent,
  seriesId: string,
  existing: CalendarEvent | undefined,
  existingReplacements: CalendarEvent[],
): Write[] {
  const staleEvents = new Set(
    existingReplacements.filter(({ importUid }) => importUid?.startsWith(`${uid}/`)),
  );
  const writes = listEventWrites(existing, { ...fields, importUid: uid });
  for (const { replacedStartAt: startAt, fields: replacementFields } of replacements) {
    const match = existingReplacements.find(({ occurrence }) => occurrence?.startAt === startAt);
    if (match) staleEvents.delete(match);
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
  const replacementsBySeriesId = groupBy(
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
    const writes = listSeriesWrites(item, id, existing, replacementsBySeriesId.get(id) ?? []);
    if (writes.length > 0) addWrites(item.fields, existing ? 'update' : 'add', writes);
    else plan.skippedItems.push({ title: item.fields.title, reason: DUPLICATE_REASON });
    yield;
  }
  for (const uid of calendar.cancelledUids) {
    const event = records.get('event', records.deriveId('event', [uid]));
    yield;
    if (!event) continue;
    const events = [event, ...(replacementsBySeriesId.get(event.id) ?? [])];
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
