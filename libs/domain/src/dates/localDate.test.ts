import { describeInTimeZones } from '../../../../tests/timeZones';
import {
  addLocalDays,
  addLocalMonths,
  countDaysBetween,
  countDaysInMonth,
  getWeekdayIndex,
  parseLocalDate,
  toLocalDate,
  toLocalTime,
} from '.';

describeInTimeZones('local dates', () => {
  test.each(['00:00', '23:59'])('a date and the time %s survive a round trip', (time) => {
    const instant = parseLocalDate('2027-03-10', time);
    expect([toLocalDate(instant), toLocalTime(instant)]).toEqual(['2027-03-10', time]);
  });

  // The first two are transitions in Los Angeles, the others in Sydney.
  test.each([
    ['2027-03-14', '2027-03-15'],
    ['2027-11-07', '2027-11-08'],
    ['2027-04-04', '2027-04-05'],
    ['2027-10-03', '2027-10-04'],
  ])('the day after the daylight saving change on %s is %s', (date, expectedDate) => {
    expect(addLocalDays(date, 1)).toBe(expectedDate);
  });

  test('days are counted whole across daylight saving changes', () => {
    expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61);
  });

  test('months are added across a year boundary', () => {
    expect(addLocalMonths('2027-01', -2)).toBe('2026-11');
  });

  test('February of a leap year has 29 days', () => {
    expect(countDaysInMonth('2028-02')).toBe(29);
  });

  test('Sunday has weekday index 0', () => {
    expect(getWeekdayIndex('2027-01-10')).toBe(0);
  });
});
