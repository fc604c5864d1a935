import { fromEpochDay, toEpochDay } from '../timeZones';
import { Recurrence } from './Recurrence';

export { Recurrence };

// Every date here is a local date. `startDate` is the first occurrence, and an invalid `rule` has
// no other.

const recurrencesByKey = new Map<string, Recurrence>();

function getRecurrence(rule: string, startDate: string): Recurrence {
  const key = startDate + rule;
  const recurrence = recurrencesByKey.get(key) ?? new Recurrence(rule, toEpochDay(startDate));
  recurrencesByKey.set(key, recurrence);
  return recurrence;
}

/** Lists the occurrences from `firstDate` to `lastDate`, both inclusive. */
export function listRepeatDates(
  rule: string,
  startDate: string,
  firstDate: string,
  lastDate: string,
): string[] {
  return getRecurrence(rule, startDate)
    .listDays(toEpochDay(firstDate), toEpochDay(lastDate))
    .map(fromEpochDay);
}

/** Returns the first occurrence later than `afterDate`, or null when the series has ended. */
export function findNextRepeatDate(
  rule: string,
  startDate: string,
  afterDate: string,
): string | null {
  const day = getRecurrence(rule, startDate).findDayAfter(toEpochDay(afterDate));
  return day === null ? null : fromEpochDay(day);
}
