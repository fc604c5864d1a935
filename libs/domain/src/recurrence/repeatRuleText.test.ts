import fc from 'fast-check';
import { describeInTimeZones } from '../../../../tests/timeZones';
import {
  buildRepeatRule,
  createRepeatChoice,
  describeRepeatRule,
  listWeekOrdinals,
  localizeRepeatEnd,
  moveRepeatRule,
  parseRepeatRule,
  rebaseRepeatStart,
  splitRepeatRule,
  validateRepeatEnd,
  type RepeatFrequency,
} from '.';
import { addLocalDays } from '../dates';

describeInTimeZones('describeRepeatRule', () => {
  test.each([
    ['FREQ=DAILY', '2027-01-12', 'Every day'],
    ['FREQ=DAILY;INTERVAL=3', '2027-01-12', 'Every 3 days'],
    ['FREQ=WEEKLY', '2027-01-12', 'Every Tuesday'],
    ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', '2027-01-12', 'Every weekday'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU,TH', '2027-01-12', 'Every 2 weeks on Tue, Thu and Sun'],
    ['FREQ=MONTHLY', '2027-01-22', 'Every month on the 22nd'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', '2027-02-28', 'Every month on the last day'],
    ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', '2027-02-28', 'Every month on the 30th'],
    ['FREQ=MONTHLY;BYDAY=2TU', '2027-01-12', 'Every month on the second Tuesday'],
    ['FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=12', '2027-01-12', 'Every year'],
    ['FREQ=MONTHLY;BYMONTHDAY=1,15', '2027-01-01', 'Custom repeat'],
    ['FREQ=MONTHLY', '2027-01-31', 'Custom repeat'],
    ['FREQ=HOURLY', '2027-01-12', 'Custom repeat'],
  ])('%s from %s is "%s"', (rule, startDate, expectedText) => {
    expect(describeRepeatRule(rule, startDate)).toBe(expectedText);
  });
});

test('every choice of the editor is parsed back from its rule', () => {
  const frequencies = fc.constantFrom<RepeatFrequency>('daily', 'weekly', 'monthly', 'yearly');
  const property = fc.property(
    frequencies,
    fc.nat(800),
    fc.integer({ min: 1, max: 99 }),
    fc.boolean(),
    (frequency, dayOffset, interval, isByWeekday) => {
      const startDate = addLocalDays('2027-01-01', dayOffset);
      const weekOrdinal =
        frequency === 'monthly' && isByWeekday
          ? (listWeekOrdinals(startDate).at(-1) ?? null)
          : null;
      const choice = { ...createRepeatChoice(frequency, startDate), interval, weekOrdinal };
      expect(parseRepeatRule(buildRepeatRule(choice, startDate), startDate)).toEqual(choice);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['FREQ=WEEKLY;BYDAY=TU', '2027-01-15', 'FREQ=WEEKLY;BYDAY=FR'],
  ['FREQ=WEEKLY;BYDAY=TU,TH', '2027-01-15', 'FREQ=WEEKLY;BYDAY=TU,TH'],
  ['FREQ=MONTHLY;COUNT=4', '2027-01-31', 'FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=4'],
  ['FREQ=MONTHLY;BYDAY=2TU', '2027-01-29', 'FREQ=MONTHLY;BYDAY=-1FR'],
  ['FREQ=YEARLY;BYWEEKNO=2', '2027-01-15', 'FREQ=YEARLY;BYWEEKNO=2'],
])('%s moved from Tuesday 12 January to %s is %s', (rule, startDate, expectedRule) => {
  expect(moveRepeatRule(rule, '2027-01-12', startDate)).toBe(expectedRule);
});

test('splitting a counted rule divides its count', () => {
  expect(splitRepeatRule('FREQ=DAILY;COUNT=5', '2027-01-12', '2027-01-14')).toEqual({
    ruleBefore: 'FREQ=DAILY;UNTIL=20270113',
    ruleAfter: 'FREQ=DAILY;COUNT=3',
  });
});

test('an UNTIL instant before the time of day ends the series on the previous date', () => {
  const startMs = Date.parse('2027-01-12T17:00Z');
  expect(
    localizeRepeatEnd('FREQ=DAILY;UNTIL=20270120T165959Z', startMs, 'America/Los_Angeles'),
  ).toBe('FREQ=DAILY;UNTIL=20270119');
});

test.each([
  ['FREQ=WEEKLY;INTERVAL=2', '2027-03-30', '2027-01-05'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', '2027-04-30', '2027-01-31'],
  ['FREQ=MONTHLY;BYDAY=2TU;COUNT=2', '2027-06-08', '2027-01-12'],
])('%s from %s extends back to %s', (rule, startDate, expectedDate) => {
  expect(rebaseRepeatStart(rule, startDate, '2027-01-01')).toBe(expectedDate);
});

test('a last date before the start is refused', () => {
  expect(validateRepeatEnd({ kind: 'until', date: '2027-01-11' }, '2027-01-12')).toBe(
    'The repeat can’t end before it starts.',
  );
});

test.each([0, 1000, NaN])('a count of %d is refused', (count) => {
  expect(validateRepeatEnd({ kind: 'count', count }, '2027-01-12')).toBe(
    'Enter a number from 1 to 999.',
  );
});
