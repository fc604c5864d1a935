import type { RecordRepository } from '@daykeep/core/records';
import {
  getExceptionIdentity,
  type CalendarEvent,
  type EventInput,
} from '@daykeep/domain/calendar';
import type { Undo } from '../records';

/** Writes events and remembers how to reverse each write. */
export class EventJournal {
  private readonly records: RecordRepository;
  private readonly undoSteps: Undo[] = [];

  private constructor(records: RecordRepository) {
    this.records = records;
  }

  /** Runs `write` as one store update, and returns the function that reverses it. */
  static run(records: RecordRepository, write: (journal: EventJournal) => void): Undo {
    const journal = new EventJournal(records);
    records.store.runBatch(() => write(journal));
    return () =>
      records.store.runBatch(() => [...journal.undoSteps].reverse().forEach((undo) => undo()));
  }

  /** Returns the newest version of `event`, which another device may have edited or deleted. */
  getCurrent(event: CalendarEvent): CalendarEvent {
    return this.records.get('event', event.id) ?? event;
  }

  create(input: EventInput): CalendarEvent {
    const event = this.records.create('event', input);
    // A withdrawal loses to another device's deletion of the same occurrence.
    const undoMethod = event.isExclusion ? 'withdraw' : 'remove';
    this.undoSteps.push(() => this.records[undoMethod]('event', event.id));
    return event;
  }

  /** An exception that moved with its series keeps its id, which `create` would overwrite. */
  createException(input: EventInput, seriesId: string, startAt: string): void {
    const occurrence = { seriesId, startAt };
    const id = this.records.deriveId('event', getExceptionIdentity(occurrence, input.isExclusion));
    const holder = this.records.get('event', id);
    const isIdTaken =
      holder && (holder.occurrence?.seriesId !== seriesId || holder.occurrence.startAt !== startAt);
    if (isIdTaken) this.update(this.create(input), { occurrence });
    else this.create({ ...input, occurrence });
  }

  update(event: CalendarEvent, changes: Partial<EventInput>): CalendarEvent {
    const previous = this.getCurrent(event);
    const updated = this.records.saveEdits('event', previous, changes);
    const previousFields = Object.fromEntries(
      Object.keys(changes).map((name) => [name, previous[name]]),
    );
    this.undoSteps.push(() => this.records.saveEdits('event', updated, previousFields));
    return updated;
  }

  remove({ id }: CalendarEvent): void {
    this.records.remove('event', id);
    this.undoSteps.push(() => this.records.restore('event', id));
  }
}
