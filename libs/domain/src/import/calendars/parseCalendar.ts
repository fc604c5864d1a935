import ICAL from 'ical.js';
import { z } from 'zod';
import { collectItems } from '../collectItems';
import { ImportError, type ImportContext, type ParsedItems, type Steps } from '../importTypes';
import { formatEventTime, readEvent, type CalendarEntry, type EventFields } from './readEvent';
import { ZoneResolver } from './ZoneResolver';

export type { EventFields };

export interface ImportedEvent {
  uid: string;
  fields: EventFields;
  /** The occurrences of this series that were moved or edited. */
  replacements: { replacedStartAt: string; fields: EventFields }[];
}

export interface ParsedCalendar extends ParsedItems<ImportedEvent> {
  cancelledUids: string[];
}

const COMPONENT_BOUNDARY = /^(BEGIN|END):(VEVENT|VTIMEZONE|VTODO|VJOURNAL)[ \t]*$/gim;

/** Spaces at the end of a line count only where the line is folded. */
function normalizeLines(text: string): string {
  return text.replace(/\r+\n?/g, '\n').replace(/(\S)[ \t]+(?=\n\S|$)/g, '$1');
}

/** ical.js parses a text in one call, so each component is given to it separately. */
function* splitComponents(text: string): Steps<{ zoneTexts: string[]; entryTexts: string[] }> {
  const zoneTexts: string[] = [];
  const entryTexts: string[] = [];
  let startOffset = 0;
  for (const match of text.matchAll(COMPONENT_BOUNDARY)) {
    const [line, boundary = '', name = ''] = match;
    const texts = name.toUpperCase() === 'VTIMEZONE' ? zoneTexts : entryTexts;
    if (boundary.toUpperCase() === 'BEGIN') startOffset = match.index;
    else texts.push(normalizeLines(text.slice(startOffset, match.index + line.length)));
    yield;
  }
  return { zoneTexts, entryTexts };
}

function parseEntry(text: string, zones: ZoneResolver): CalendarEntry {
  try {
    const component = ICAL.Component.fromString(text);
    if (component.name !== 'vevent') throw new ImportError('It isn’t an event.');
    return readEvent(component, zones);
  } catch (error) {
    // ical.js throws plain errors for malformed values, and only when they are read.
    const isExplained = error instanceof ImportError || error instanceof z.ZodError;
    throw isExplained ? error : new ImportError('Its details are damaged.');
  }
}

function* createZoneResolver(zoneTexts: string[], context: ImportContext): Steps<ZoneResolver> {
  const zones = new ZoneResolver(context);
  for (const text of zoneTexts) {
    try {
      // Outlook's rules start in 1601, and ical.js would expand every year since.
      yield* zones.addDefinition(
        ICAL.Component.fromString(text.replace(/^DTSTART:1601/gm, 'DTSTART:1990')),
      );
    } catch {
      throw new ImportError('A time zone in this calendar is damaged. Export it again.');
    }
  }
  return zones;
}

function createAdditionalEvents({ uid, fields, additionalStarts }: CalendarEntry): ImportedEvent[] {
  const durationMs = Date.parse(fields.endAt) - Date.parse(fields.startAt);
  return additionalStarts
    .filter((startAt) => startAt !== fields.startAt)
    .map((startAt) => ({
      uid: `${uid}/${startAt}`,
      replacements: [],
      fields: {
        ...fields,
        startAt: formatEventTime(Date.parse(startAt), fields.allDay),
        endAt: formatEventTime(Date.parse(startAt) + durationMs, fields.allDay),
        repeatRule: undefined,
        excludedStarts: undefined,
      },
    }));
}

const getEntryKey = ({ uid, replacedStartAt }: CalendarEntry): string =>
  replacedStartAt ? `${uid}/${replacedStartAt}` : uid;

export function* parseCalendar(text: string, context: ImportContext): Steps<ParsedCalendar> {
  if (!/END:VCALENDAR/i.test(text.slice(-1000))) {
    throw new ImportError('This calendar is cut off before its end. Export it again.');
  }
  const { zoneTexts, entryTexts } = yield* splitComponents(text);
  const zones = yield* createZoneResolver(zoneTexts, context);
  const { items: entries, skippedItems } = yield* collectItems(
    entryTexts,
    (entryText) => /^SUMMARY[^:\n]*:(.+)/im.exec(entryText)?.[1] ?? 'Untitled event',
    (entryText) => parseEntry(entryText, zones),
  );

  const entriesByKey = new Map<string, CalendarEntry>();
  for (const entry of entries) {
    const other = entriesByKey.get(getEntryKey(entry));
    const [older, newer] =
      other && other.sequence > entry.sequence ? [entry, other] : [other, entry];
    entriesByKey.set(getEntryKey(entry), newer);
    if (older)
      skippedItems.push({
        title: older.fields.title,
        reason: 'The file has a newer version of it.',
      });
    yield;
  }

  const eventsByUid = new Map<string, ImportedEvent>();
  const cancelledUids: string[] = [];
  const seriesEntries: CalendarEntry[] = [];
  const replacementEntries: CalendarEntry[] = [];
  for (const entry of entriesByKey.values()) {
    (entry.replacedStartAt ? replacementEntries : seriesEntries).push(entry);
    yield;
  }
  // A series is added before the entries that replace its occurrences.
  for (const entry of seriesEntries.concat(replacementEntries)) {
    yield;
    const { fields, replacedStartAt } = entry;
    const uid = getEntryKey(entry);
    const series = eventsByUid.get(entry.uid);
    if (entry.isCancelled || entriesByKey.get(entry.uid)?.isCancelled) {
      skippedItems.push({ title: fields.title, reason: 'It was cancelled.' });
      if (replacedStartAt) series?.fields.excludedStarts?.push(replacedStartAt);
      cancelledUids.push(uid);
    } else if (replacedStartAt && series?.fields.repeatRule) {
      series.replacements.push({
        replacedStartAt,
        fields: { ...fields, repeatRule: undefined, excludedStarts: undefined },
      });
    } else {
      eventsByUid.set(uid, { uid, fields, replacements: [] });
      for (const event of createAdditionalEvents(entry)) eventsByUid.set(event.uid, event);
    }
  }
  return { items: [...eventsByUid.values()], skippedItems, cancelledUids };
}
