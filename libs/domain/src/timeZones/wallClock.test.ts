import fc from 'fast-check';
import { describeInTimeZones } from '../../../../tests/timeZones';
import { isValidTimeZone, toInstantMs, toWallClock } from '.';
import { toLocalDate, toLocalTime } from '../dates';

describeInTimeZones('wall clock conversion', (timeZone) => {
  test.each([
    ['winter time', 'Europe/Helsinki', '2027-01-15', '11:45', '2027-01-15T09:45Z'],
    ['summer time', 'Europe/Berlin', '2027-10-30', '21:00', '2027-10-30T19:00Z'],
    ['the evening of a transition', 'Europe/Berlin', '2027-10-31', '21:00', '2027-10-31T20:00Z'],
    ['a skipped time', 'America/Los_Angeles', '2027-03-14', '02:30', '2027-03-14T10:30Z'],
    ['a time just after a gap', 'Australia/Sydney', '2027-10-03', '03:00', '2027-10-02T16:00Z'],
    ['a repeated time', 'America/Los_Angeles', '2027-11-07', '01:30', '2027-11-07T08:30Z'],
    ['a half-hour offset', 'Asia/Kolkata', '2027-01-01', '00:00', '2026-12-31T18:30Z'],
  ])('resolves %s in %s', (_name, zone, date, time, expectedInstant) => {
    expect(toInstantMs({ date, time }, zone)).toBe(Date.parse(expectedInstant));
  });

  test('agrees with Date in the zone of the process', () => {
    const instants = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2040, 0) });
    const property = fc.property(instants, (instantMs) => {
      expect(toWallClock(instantMs, timeZone)).toEqual({
        date: toLocalDate(instantMs),
        time: toLocalTime(instantMs),
      });
    });
    fc.assert(property, { seed: 1 });
  });
});

test('an unknown zone is read as UTC', () => {
  expect(toWallClock(Date.parse('2027-01-15T09:45Z'), 'Mars/Olympus').time).toBe('09:45');
});

test('an unknown zone is not valid', () => {
  expect(isValidTimeZone('Mars/Olympus')).toBe(false);
});
