import fc from 'fast-check';
import { RRule } from 'rrule';
import { describeInTimeZones } from '../../../../tests/timeZones';
import { addLocalDays } from '../dates';
import {
  buildRepeatRule,
  createRepeatChoice,
  findNextRepeatDate,
  listRepeatDates,
  type RepeatFrequency,
} from '.';

function buildRule(frequency: RepeatFrequency, startDate: string): string {
  return buildRepeatRule(createRepeatChoice(frequency, startDate), startDate);
}

describeInTimeZones('listRepeatDates', () => {
  test('a monthly repeat from 31 January lands on the last day of each month', () => {
    const rule = buildRule('monthly', '2027-01-31');
    expect(listRepeatDates(rule, '2027-01-31', '2027-02-01', '2027-04-30')).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  test('a monthly repeat from the 30th returns to the 30th after February', () => {
    const rule = buildRule('monthly', '2027-01-30');
    expect(listRepeatDates(rule, '2027-01-30', '2027-02-01', '2027-03-31')).toEqual([
      '2027-02-28',
      '2027-03-30',
    ]);
  });

  test('a yearly repeat from 29 February uses the 28th in common years', () => {
    const rule = buildRule('yearly', '2028-02-29');
    expect(listRepeatDates(rule, '2028-02-29', '2031-01-01', '2032-12-31')).toEqual([
      '2031-02-28',
      '2032-02-29',
    ]);
  });

  test('the start counts as the first occurrence when the rule does not select it', () => {
    expect(
      listRepeatDates('FREQ=WEEKLY;BYDAY=MO;COUNT=2', '2027-01-12', '2027-01-01', '2027-12-31'),
    ).toEqual(['2027-01-12', '2027-01-18']);
  });

  test('UNTIL is inclusive', () => {
    expect(
      listRepeatDates('FREQ=DAILY;UNTIL=20270113', '2027-01-12', '2027-01-01', '2027-12-31'),
    ).toEqual(['2027-01-12', '2027-01-13']);
  });

  test('an hourly rule occurs once a day over its span', () => {
    expect(
      listRepeatDates('FREQ=HOURLY;COUNT=48', '2027-01-12', '2027-01-01', '2027-12-31'),
    ).toEqual(['2027-01-12', '2027-01-13']);
  });
});

describe('findNextRepeatDate', () => {
  test('returns the start for an earlier date', () => {
    expect(findNextRepeatDate('FREQ=DAILY', '2027-01-12', '2020-01-01')).toBe('2027-01-12');
  });

  test('spans the longest interval of the editor', () => {
    expect(findNextRepeatDate('FREQ=YEARLY;INTERVAL=99', '2027-01-12', '2027-01-12')).toBe(
      '2126-01-12',
    );
  });

  test('returns null after the last counted occurrence', () => {
    expect(findNextRepeatDate('FREQ=DAILY;COUNT=3', '2027-01-12', '2027-01-14')).toBeNull();
  });

  test.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=YEARLY;BYYEARDAY=1;BYMONTH=6',
    'FREQ=SECONDLY;BYMONTH=4;BYMONTHDAY=31;COUNT=1000000',
    'FREQ=MONTHLY;BYDAY=20MO',
  ])('returns null for %s, which never matches', (rule) => {
    expect(findNextRepeatDate(rule, '2027-01-12', '2027-01-12')).toBeNull();
  });

  test.each([
    '',
    'nonsense',
    'FREQ=OFTEN',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=DAILY;COUNT=-1',
    'FREQ=WEEKLY;BYDAY=XX',
    'FREQ=DAILY;UNTIL=soon',
  ])('returns null for the invalid rule "%s"', (rule) => {
    expect(findNextRepeatDate(rule, '2027-01-12', '2027-01-12')).toBeNull();
  });
});

test('month-by-month expansion equals iterating the rule from its start', () => {
  const patterns = fc.constantFrom(
    'FREQ=DAILY',
    'FREQ=DAILY;BYMONTH=1,7',
    'FREQ=DAILY;BYDAY=MO,SA',
    'FREQ=WEEKLY',
    'FREQ=WEEKLY;BYDAY=SU,TU,FR',
    'FREQ=WEEKLY;BYDAY=SU,TU;WKST=SU',
    'FREQ=WEEKLY;BYDAY=MO,TU,FR;BYSETPOS=-1',
    'FREQ=MONTHLY',
    'FREQ=MONTHLY;BYDAY=2TU,-1FR',
    'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
    'FREQ=MONTHLY;BYMONTHDAY=1,15,-2',
    'FREQ=YEARLY',
    'FREQ=YEARLY;BYMONTH=3,11',
    'FREQ=YEARLY;BYMONTH=11;BYDAY=4TH',
    'FREQ=YEARLY;BYDAY=20MO',
    'FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO',
    'FREQ=YEARLY;BYYEARDAY=100,-1',
  );
  const property = fc.property(
    patterns,
    fc.integer({ min: 1, max: 5 }),
    fc.nat(1500),
    fc.nat(1500),
    (pattern, interval, startOffset, rangeOffset) => {
      const rule = `${pattern};INTERVAL=${interval}`;
      const startDate = addLocalDays('2022-01-01', startOffset);
      const firstDate = addLocalDays(startDate, rangeOffset + 1);
      const lastDate = addLocalDays(firstDate, 400);
      const expectedDates = new RRule({ ...RRule.parseString(rule), dtstart: new Date(startDate) })
        .between(new Date(firstDate), new Date(lastDate), true)
        .map((date) => date.toISOString().slice(0, 10));
      expect(listRepeatDates(rule, startDate, firstDate, lastDate)).toEqual(expectedDates);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
