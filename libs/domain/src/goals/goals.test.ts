import { describeInTimeZones } from '../../../../tests/timeZones';
import { createGoalEntryFormSchema, createGoalFormSchema, type GoalFormValues } from './goalForm';
import { getExpectedValue, getGoalPace } from './pace';
import { getGoalFraction, getGoalPercentage, listHistoryDates, sumGoalEntries } from './progress';

const FORM_VALUES: GoalFormValues = {
  title: 'Run',
  trackingType: 'entries',
  target: '100',
  current: '',
  unit: ' km ',
  sourceId: null,
  dueDate: null,
  color: 'blue',
};

describe('progress', () => {
  test.each([
    [50, 200, 0.25],
    [300, 200, 1],
    [-5, 200, 0],
    [0, 0, 0],
  ])('%d of %d is the fraction %d', (value, target, expectedFraction) => {
    expect(getGoalFraction(value, target)).toBe(expectedFraction);
  });

  test('shows 99% until the target is reached', () => {
    expect(getGoalPercentage(0.999)).toBe(99);
  });

  test('adds decimal entries exactly', () => {
    expect(sumGoalEntries(0.1, [{ amount: 0.2 }])).toBe(0.3);
  });
});

describeInTimeZones('pace', () => {
  const input = { startValue: 100, target: 200, startDate: '2027-03-01', dueDate: '2027-04-09' };

  test.each([
    [100, '2027-03-01', 'notStarted'],
    [145, '2027-03-21', 'onPace'],
    [144, '2027-03-21', 'behind'],
    [199, '2027-04-09', 'onPace'],
    [199, '2027-04-10', 'overdue'],
    [200, '2027-04-10', 'reached'],
  ])('a value of %d on %s is %s', (value, today, expectedStatus) => {
    expect(getGoalPace({ ...input, value }, today).status).toBe(expectedStatus);
  });

  test.each([
    ['2027-02-20', 100],
    ['2027-03-21', 150],
    ['2027-05-01', 200],
  ])('the expected value on %s is %d', (date, expectedValue) => {
    expect(getExpectedValue(input, date)).toBe(expectedValue);
  });

  test('the history starts before the first day and ends today', () => {
    const dates = listHistoryDates('2027-03-01', '2027-04-09');

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([11, '2027-02-28', '2027-04-09']);
  });
});

describe('the goal form', () => {
  test('reads a decimal comma and an empty starting value', () => {
    const draft = createGoalFormSchema(',').parse({ ...FORM_VALUES, target: '42,2' });

    expect(draft).toMatchObject({ target: 42.2, current: 0, unit: 'km' });
  });

  test.each([
    [{ target: '0' }, 'The target must be more than 0.'],
    [{ target: '' }, 'The target must be more than 0.'],
    [{ target: 'lots' }, 'Enter a number such as 12 or 2.5.'],
    [{ trackingType: 'account' }, 'Choose an account.'],
  ])('rejects %j', (changes, expectedMessage) => {
    const result = createGoalFormSchema('.').safeParse({ ...FORM_VALUES, ...changes });

    expect(result.error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
  });
});

describe('the entry form', () => {
  const schema = createGoalEntryFormSchema('.', '2027-01-12');

  test('negates a subtraction', () => {
    expect(schema.parse({ sign: -1, amount: '2.5', date: '2027-01-12' }).amount).toBe(-2.5);
  });

  test('rejects a date after today', () => {
    const result = schema.safeParse({ sign: 1, amount: '1', date: '2027-01-13' });

    expect(result.error?.issues[0]?.message).toBe('Choose today or an earlier day.');
  });
});
