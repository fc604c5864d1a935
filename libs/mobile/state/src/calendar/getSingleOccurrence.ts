import {
  getFirstOccurrence,
  type CalendarEvent,
  type EventOccurrence,
} from '@daykeep/domain/calendar';

const cachesByEvent = new WeakMap<
  CalendarEvent,
  { timeZone: string; occurrence: EventOccurrence }
>();

/** `getFirstOccurrence`, cached so that a save converts no other event of its month again. */
export function getSingleOccurrence(event: CalendarEvent, timeZone: string): EventOccurrence {
  const cached = cachesByEvent.get(event);
  if (cached?.timeZone === timeZone) return cached.occurrence;
  const occurrence = getFirstOccurrence(event, timeZone);
  cachesByEvent.set(event, { timeZone, occurrence });
  return occurrence;
}
