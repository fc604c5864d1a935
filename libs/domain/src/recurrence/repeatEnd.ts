import { addLocalDays } from '../dates';
import { fromEpochDay, toWallClock } from '../timeZones';
import { parseRule } from './parseRule';
import { listRepeatDates } from './repeatDates';

export type RepeatEnd =
  { kind: 'never' } | { kind: 'until'; date: string } | { kind: 'count'; count: number };

const UNTIL_INSTANT = /UNTIL=(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z/i;

export function getRepeatEnd(rule: string): RepeatEnd {
  const { count = null, untilDay = null } = parseRule(rule) ?? {};
  if (count !== null) return { kind: 'count', count };
  return untilDay === null ? { kind: 'never' } : { kind: 'until', date: fromEpochDay(untilDay) };
}

/** Replaces COUNT and UNTIL, and keeps every other part of `rule`. */
export function setRepeatEnd(rule: string, end: RepeatEnd): string {
  const parts = rule.split(';').filter((part) => part && !/^(COUNT|UNTIL)=/i.test(part));
  if (end.kind === 'count') parts.push(`COUNT=${end.count}`);
  if (end.kind === 'until') parts.push(`UNTIL=${end.date.replaceAll('-', '')}`);
  return parts.join(';');
}

/** Turns an UNTIL in UTC into the last date on which a series that began at `startMs` can occur. */
export function localizeRepeatEnd(rule: string, startMs: number, timeZone: string): string {
  const instantText = UNTIL_INSTANT.exec(rule)?.[0].replace(UNTIL_INSTANT, '$1-$2-$3T$4:$5:$6Z');
  const untilMs = Date.parse(instantText ?? '');
  if (Number.isNaN(untilMs)) return rule;
  const { date, time } = toWallClock(untilMs, timeZone);
  const isBeforeStartTime = time < toWallClock(startMs, timeZone).time;
  return setRepeatEnd(rule, {
    kind: 'until',
    date: isBeforeStartTime ? addLocalDays(date, -1) : date,
  });
}

/** Splits a series at the occurrence on `splitDate`, which becomes the start of `ruleAfter`. */
export function splitRepeatRule(
  rule: string,
  startDate: string,
  splitDate: string,
): { ruleBefore: string; ruleAfter: string } {
  const lastDate = addLocalDays(splitDate, -1);
  const ruleBefore = setRepeatEnd(rule, { kind: 'until', date: lastDate });
  const end = getRepeatEnd(rule);
  if (end.kind !== 'count') return { ruleBefore, ruleAfter: rule };
  const count = Math.max(
    1,
    end.count - listRepeatDates(rule, startDate, startDate, lastDate).length,
  );
  return { ruleBefore, ruleAfter: setRepeatEnd(rule, { kind: 'count', count }) };
}
