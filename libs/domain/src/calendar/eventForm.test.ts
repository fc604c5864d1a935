import { describeInTimeZones } from '../../../../tests/timeZones';
import {
  createEventFormSchema,
  createNewEventValues,
  listMonthWeeks,
  moveEventStart,
  reminderOffsetSchema,
  toEventTimeFields,
  type EventFormValues,
} from '.';

const NOW = { date: '2027-01-12', time: '09:41' };
const VALUES = { ...createNewEventValues('2027-01-12', NOW), title: 'Dentist' };

function getErrorMessage(changes: Partial<EventFormValues>): string | undefined {
  return createEventFormSchema(false).safeParse({ ...VALUES, ...changes }).error?.issues[0]
    ?.message;
}

describeInTimeZones('event times', () => {
  test('a new event on the current day starts at the next full hour', () => {
    expect(VALUES.times.start).toEqual({ date: '2027-01-12', time: '10:00' });
  });

  test('a new event late in the evening stays on its day', () => {
    const { times } = createNewEventValues('2027-01-12', { ...NOW, time: '23:30' });
    expect(times.end).toEqual({ date: '2027-01-12', time: '23:59' });
  });

  test('moving the start keeps the length', () => {
    expect(moveEventStart(VALUES.times, { date: '2027-03-14', time: '23:30' }).end).toEqual({
      date: '2027-03-15',
      time: '00:30',
    });
  });

  test('a start that daylight saving skips does not pass the end', () => {
    const times = {
      allDay: false,
      start: { date: '2027-03-14', time: '02:30' },
      end: { date: '2027-03-14', time: '03:00' },
    };
    expect(toEventTimeFields(times, 'America/New_York')).toMatchObject({
      startAt: '2027-03-14T07:30:00.000Z',
      endAt: '2027-03-14T07:30:00.000Z',
    });
  });

  test.each([
    [0, '2026-12-27', '2027-02-06'],
    [1, '2026-12-28', '2027-01-31'],
    [6, '2026-12-26', '2027-02-05'],
  ])(
    'with first weekday %d the grid of January runs from %s to %s',
    (weekday, firstDate, lastDate) => {
      const dates = listMonthWeeks('2027-01', weekday).flat();
      expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
    },
  );
});

test('an end before the start is refused', () => {
  const times = { ...VALUES.times, end: { date: '2027-01-12', time: '09:59' } };
  expect(getErrorMessage({ times })).toBe('The end can’t be before the start.');
});

test('an end equal to the start is accepted', () => {
  expect(getErrorMessage({ times: { ...VALUES.times, end: VALUES.times.start } })).toBeUndefined();
});

test('an all-day event ignores its hidden times', () => {
  const times = { ...VALUES.times, allDay: true, end: { date: '2027-01-12', time: '01:00' } };
  expect(getErrorMessage({ times })).toBeUndefined();
});

test('a repeat that ends before the event is refused', () => {
  expect(getErrorMessage({ repeatRule: 'FREQ=DAILY;UNTIL=20270111' })).toBe(
    'The repeat can’t end before it starts.',
  );
});

test.each([
  [-1, false],
  [0, true],
  [10_080, true],
  [10_081, false],
  [1.5, false],
])('the validity of a reminder offset of %d is %s', (offsetMin, isValid) => {
  expect(reminderOffsetSchema.safeParse(offsetMin).success).toBe(isValid);
});
