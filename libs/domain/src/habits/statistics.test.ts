import { describeInTimeZones } from '../../../../tests/timeZones';
import { listCalendarDays } from './calendarDays';
import type { CheckHistory } from './checkHistory';
import { habitSchema } from './records';
import type { HabitSchedule } from './schedule';
import { getBestStreak, getCurrentStreak, getHabitCompletion } from './statistics';

const DAILY: HabitSchedule = { frequency: 'daily', chosenDays: [] };
const WEEKDAYS: HabitSchedule = { frequency: 'weekdays', chosenDays: [] };
const MONDAY_AND_THURSDAY: HabitSchedule = { frequency: 'chosenDays', chosenDays: [1, 4] };

/** Each range is a date, or two dates joined by `..`. */
function createHistory(...ranges: string[]): CheckHistory {
  const history: Record<string, number> = {};
  for (const range of ranges) {
    const [startDate = '', endDate = startDate] = range.split('..');
    for (const { month, dayBit } of listCalendarDays(startDate, endDate)) {
      history[month] = (history[month] ?? 0) | dayBit;
    }
  }
  return history;
}

describeInTimeZones('the current streak', () => {
  test('includes a checked today', () => {
    expect(getCurrentStreak(DAILY, createHistory('2027-01-09..2027-01-12'), '2027-01-12')).toBe(4);
  });

  test('survives an unchecked today', () => {
    expect(getCurrentStreak(DAILY, createHistory('2027-01-09..2027-01-11'), '2027-01-12')).toBe(3);
  });

  test('ends after a missed day', () => {
    expect(getCurrentStreak(DAILY, createHistory('2027-01-09..2027-01-11'), '2027-01-13')).toBe(0);
  });

  test.each(['2027-01-10', '2027-01-11'])('of Thursday and Friday is 2 on %s', (today) => {
    expect(getCurrentStreak(WEEKDAYS, createHistory('2027-01-07..2027-01-08'), today)).toBe(2);
  });

  test('ignores a check on a day that is not due', () => {
    const history = createHistory('2027-01-04', '2027-01-07', '2027-01-09', '2027-01-11');

    expect(getCurrentStreak(MONDAY_AND_THURSDAY, history, '2027-01-12')).toBe(3);
  });

  test('ignores a check dated after today', () => {
    expect(getCurrentStreak(DAILY, createHistory('2027-01-12..2027-01-13'), '2027-01-12')).toBe(1);
  });

  test('spans a leap year and its daylight saving changes', () => {
    const history = createHistory('2027-12-31..2029-01-01');

    expect(getCurrentStreak(DAILY, history, '2029-01-01')).toBe(368);
  });
});

describeInTimeZones('the best streak', () => {
  test('is the longest run', () => {
    const history = createHistory('2026-10-28..2026-11-03', '2027-01-11..2027-01-12');

    expect(getBestStreak(DAILY, history, '2027-01-12')).toBe(7);
  });

  test('is 0 without checks', () => {
    expect(getBestStreak(DAILY, {}, '2027-01-12')).toBe(0);
  });
});

describeInTimeZones('completion', () => {
  test('omits the days before the habit was created', () => {
    const habit = { ...WEEKDAYS, createdAt: new Date('2027-01-07T23:30').toISOString() };

    const completion = getHabitCompletion(
      habit,
      createHistory('2027-01-08'),
      '2027-01-01',
      '2027-01-12',
    );

    expect(completion).toEqual({ dueCount: 4, checkedCount: 1 });
  });

  test('starts at a check that precedes the creation', () => {
    const habit = { ...DAILY, createdAt: new Date('2027-01-12T00:30').toISOString() };

    const completion = getHabitCompletion(
      habit,
      createHistory('2027-01-10'),
      '2027-01-01',
      '2027-01-12',
    );

    expect(completion).toEqual({ dueCount: 3, checkedCount: 1 });
  });
});

test('a habit on chosen days needs at least one day', () => {
  const result = habitSchema.safeParse({
    title: 'Swim',
    frequency: 'chosenDays',
    icon: 'repeat',
    color: 'blue',
  });

  expect(result.error?.issues[0]?.message).toBe('Choose at least one day.');
});
