import { toInstantMs } from '@daykeep/domain/timeZones';
import { selectEventOccurrences, selectMonthOccurrences } from '.';
import { TestCalendar } from '../../../../../dev/testing/TestCalendar';
import { describeInTimeZones } from '../../../../../tests/timeZones';

let calendar: TestCalendar;
afterEach(() => calendar.runtime.stop());

const listDates = (month: string) =>
  [...selectMonthOccurrences(calendar.state, month).keys()].sort();

describeInTimeZones('event occurrences', (timeZone) => {
  const toInstant = (date: string, time: string) =>
    new Date(toInstantMs({ date, time }, timeZone)).toISOString();

  beforeEach(async () => {
    calendar = await TestCalendar.start(timeZone);
  });

  test('an all-day event is on its date only', () => {
    calendar.addEvent({ startAt: '2027-03-10' });
    expect(listDates('2027-03')).toEqual(['2027-03-10']);
  });

  test.each([
    ['2027-02-01', '00:30'],
    ['2027-02-28', '23:30'],
  ])('an event on %s at %s is in its local month', (date, time) => {
    calendar.addEvent({ startAt: toInstant(date, time) });
    expect(['2027-01', '2027-02', '2027-03'].map(listDates)).toEqual([[], [date], []]);
  });

  test('an event that ends at midnight is not on the next day', () => {
    calendar.addEvent({
      startAt: toInstant('2027-01-12', '22:00'),
      endAt: toInstant('2027-01-13', '00:00'),
    });
    expect(listDates('2027-01')).toEqual(['2027-01-12']);
  });

  test('an event that began months earlier is on each remaining day', () => {
    calendar.addEvent({ startAt: '2026-09-01', endAt: '2027-01-02' });
    expect(listDates('2027-01')).toEqual(['2027-01-01', '2027-01-02']);
  });

  test('an overnight occurrence of a series reaches into the next month', () => {
    calendar.addEvent({
      startAt: toInstant('2027-01-24', '23:00'),
      endAt: toInstant('2027-01-25', '01:00'),
      timeZone,
      repeatRule: 'FREQ=WEEKLY;COUNT=2',
    });
    expect(listDates('2027-02')).toEqual(['2027-02-01']);
  });

  test('a repeat keeps its wall-clock time across daylight saving', () => {
    calendar.addEvent({
      startAt: toInstant('2027-02-15', '09:00'),
      timeZone,
      repeatRule: 'FREQ=MONTHLY',
    });
    expect(calendar.describeOccurrences('2027-03-01', '2027-04-30')).toEqual([
      '03-15 09:00 Yoga',
      '04-15 09:00 Yoga',
    ]);
  });

  test('a daily 21:00 event in Berlin is at 19:00Z, then at 20:00Z', () => {
    calendar.addEvent({
      startAt: '2027-10-30T19:00:00Z',
      timeZone: 'Europe/Berlin',
      repeatRule: 'FREQ=DAILY;COUNT=2',
    });
    const occurrences = selectEventOccurrences(calendar.state, '2027-10-01', '2027-11-30');
    expect(occurrences.map(({ startMs }) => new Date(startMs).toISOString())).toEqual([
      '2027-10-30T19:00:00.000Z',
      '2027-10-31T20:00:00.000Z',
    ]);
  });

  test('an endless series from another zone occurs once on each day of the range', () => {
    calendar.addEvent({
      startAt: '2022-01-01T10:30:00Z',
      timeZone: 'Pacific/Kiritimati',
      repeatRule: 'FREQ=DAILY',
    });
    const occurrences = selectEventOccurrences(calendar.state, '2027-01-12', '2027-01-13');
    expect(occurrences.map(({ firstDate }) => firstDate)).toEqual(['2027-01-12', '2027-01-13']);
  });

  test('all-day events come before timed ones', () => {
    calendar.addEvent({ title: 'Call', startAt: toInstant('2027-01-12', '00:00') });
    calendar.addEvent({ title: 'Holiday', startAt: '2027-01-12' });
    expect(calendar.describeOccurrences('2027-01-12', '2027-01-12')).toEqual([
      '01-12 Holiday',
      '01-12 00:00 Call',
    ]);
  });
});

test('an event at 11:45 in Helsinki is at 10:45 in Berlin', async () => {
  calendar = await TestCalendar.start('Europe/Berlin');
  calendar.addEvent({ startAt: '2027-01-15T09:45:00Z', timeZone: 'Europe/Helsinki' });
  expect(calendar.describeOccurrences('2027-01-15', '2027-01-15')).toEqual(['01-15 10:45 Yoga']);
});

test('a replacement stays visible when another device deleted its series', async () => {
  calendar = await TestCalendar.start('UTC');
  const seriesId = calendar.addEvent({ startAt: '2027-01-05', repeatRule: 'FREQ=WEEKLY' });
  calendar.addEvent({ startAt: '2027-01-13', occurrence: { seriesId, startAt: '2027-01-12' } });
  calendar.records.remove('event', seriesId);
  expect(listDates('2027-01')).toEqual(['2027-01-13']);
});
