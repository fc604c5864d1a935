import { DAY_MS, MINUTE_MS } from './epochDays';

/** Short enough that a zone changes its offset at most once within it. */
const SPAN_MS = 16 * DAY_MS;

interface OffsetSpan {
  offsetBeforeMs: number;
  transitionMs: number;
  offsetAfterMs: number;
}

interface Zone {
  format: Intl.DateTimeFormat;
  spans: Map<number, OffsetSpan>;
}

const zonesByName = new Map<string, Zone>();

/** Returns null when `Intl` does not know `timeZone`. */
function createFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  } catch {
    return null;
  }
}

export function isValidTimeZone(timeZone: string): boolean {
  return createFormat(timeZone) !== null;
}

/** A synced record can name a zone that this phone's `Intl` lacks. It is read as UTC. */
function getZone(timeZone: string): Zone {
  let zone = zonesByName.get(timeZone);
  if (!zone) {
    const format = createFormat(timeZone);
    zone = format ? { format, spans: new Map() } : getZone('UTC');
    zonesByName.set(timeZone, zone);
  }
  return zone;
}

// Reads the digits of `format`, which needs neither `formatToParts` nor `longOffset` from Hermes.
function measureOffsetMs(format: Intl.DateTimeFormat, instantMs: number): number {
  const text = format.format(instantMs);
  const digitGroups = text.match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = digitGroups.map(Number);
  // On iOS the user's 12-hour setting can override `hourCycle`.
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute) - instantMs;
}

function measureSpan(format: Intl.DateTimeFormat, spanIndex: number): OffsetSpan {
  let lowerMs = spanIndex * SPAN_MS;
  let upperMs = lowerMs + SPAN_MS;
  const offsetBeforeMs = measureOffsetMs(format, lowerMs);
  const offsetAfterMs = measureOffsetMs(format, upperMs);
  while (offsetBeforeMs !== offsetAfterMs && upperMs - lowerMs > MINUTE_MS) {
    const middleMs = lowerMs + Math.floor((upperMs - lowerMs) / MINUTE_MS / 2) * MINUTE_MS;
    if (measureOffsetMs(format, middleMs) === offsetBeforeMs) lowerMs = middleMs;
    else upperMs = middleMs;
  }
  return { offsetBeforeMs, transitionMs: upperMs, offsetAfterMs };
}

/** Returns how far the clocks of `timeZone` are ahead of UTC at `instantMs`. */
export function getZoneOffsetMs(instantMs: number, timeZone: string): number {
  const { format, spans } = getZone(timeZone);
  const spanIndex = Math.floor(instantMs / SPAN_MS);
  let span = spans.get(spanIndex);
  if (!span) {
    span = measureSpan(format, spanIndex);
    spans.set(spanIndex, span);
  }
  return instantMs < span.transitionMs ? span.offsetBeforeMs : span.offsetAfterMs;
}
