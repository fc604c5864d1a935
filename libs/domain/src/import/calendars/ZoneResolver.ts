import ICAL from 'ical.js';
import { DAY_MS, fromWallClockMs, isValidTimeZone } from '../../timeZones';
import { ImportError, type ImportContext, type Steps } from '../importTypes';

/** One zone for each set of daylight saving rules, and for each offset that is not whole hours. */
const REPRESENTATIVE_ZONES = `America/New_York America/Chicago America/Denver America/Los_Angeles
  Europe/London Europe/Berlin Europe/Helsinki Australia/Sydney Australia/Adelaide Pacific/Auckland
  America/Anchorage America/Adak America/Halifax America/St_Johns America/Havana America/Santiago
  America/Nuuk America/Miquelon Atlantic/Azores Africa/Cairo Africa/Casablanca Asia/Jerusalem
  Asia/Beirut Asia/Tehran Asia/Kabul Asia/Kolkata Asia/Kathmandu Asia/Yangon Australia/Darwin
  Australia/Lord_Howe Pacific/Chatham Pacific/Norfolk`.split(/\s+/);
const WEEKS_PER_YEAR = 52;

export interface ResolvedZone {
  /** The IANA zone in which the event repeats. */
  name: string;
  toInstantMs(wallClockMs: number): number;
}

function createIanaZone(name: string): ResolvedZone {
  return { name, toInstantMs: (wallClockMs) => fromWallClockMs(wallClockMs, name) };
}

/** Maps a calendar's TZID values to IANA zones, which is all that an event can store. */
export class ZoneResolver {
  private readonly zonesById = new Map<string, ResolvedZone>();

  constructor(private readonly context: ImportContext) {}

  /** Outlook's names, such as "W. Europe Standard Time", are matched by this year's offsets. */
  *addDefinition(component: InstanceType<typeof ICAL.Component>): Steps<void> {
    const zoneId = String(component.getFirstPropertyValue('tzid'));
    if (zoneId.includes('/') && isValidTimeZone(zoneId)) return;
    const definition = new ICAL.Timezone(component);
    const toInstantMs = (wallClockMs: number): number => {
      const time = ICAL.Time.fromDateTimeString(new Date(wallClockMs).toISOString().slice(0, 19));
      return wallClockMs - definition.utcOffset(time) * 1000;
    };
    const firstNoonMs = Date.parse(`${this.context.today.slice(0, 4)}-01-01T12:00:00Z`);
    const samples = Array.from({ length: WEEKS_PER_YEAR }, (_, weekIndex) => {
      const wallClockMs = firstNoonMs + weekIndex * 7 * DAY_MS;
      return { wallClockMs, instantMs: toInstantMs(wallClockMs) };
    });
    // The sign of an `Etc/GMT` name is the reverse of its offset's.
    const reversedHours = (toInstantMs(firstNoonMs) - firstNoonMs) / 3_600_000;
    const fixedZone = `Etc/GMT${reversedHours < 0 ? '' : '+'}${reversedHours}`;
    for (const name of [this.context.timeZone, ...REPRESENTATIVE_ZONES, fixedZone]) {
      let isMatch = isValidTimeZone(name);
      for (const { wallClockMs, instantMs } of samples) {
        if (!isMatch) break;
        isMatch = fromWallClockMs(wallClockMs, name) === instantMs;
        yield;
      }
      if (isMatch) return void this.zonesById.set(zoneId, createIanaZone(name));
    }
    this.zonesById.set(zoneId, {
      name: isValidTimeZone(fixedZone) ? fixedZone : 'UTC',
      toInstantMs,
    });
  }

  /** A time without a TZID is on the phone's clock. Throws an `ImportError` for an unknown one. */
  getZone(zoneId = this.context.timeZone): ResolvedZone {
    const zone = this.zonesById.get(zoneId) ?? (isValidTimeZone(zoneId) && createIanaZone(zoneId));
    if (!zone) throw new ImportError(`The file doesn’t define its time zone, “${zoneId}”.`);
    this.zonesById.set(zoneId, zone);
    return zone;
  }
}
