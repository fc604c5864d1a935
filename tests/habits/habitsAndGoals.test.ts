import {
  formatGoalProgress,
  formatGoalRemainder,
  type Goal,
  type GoalDraft,
} from '@daykeep/domain/goals';
import { selectFormatter } from '@daykeep/state/environment';
import { saveGoal, selectGoalHistory, selectGoalProgress } from '@daykeep/state/goals';
import {
  selectHabitCompletion,
  selectHabitsCheckedOn,
  selectHabitsDueOn,
  setHabitChecked,
} from '@daykeep/state/habits';
import { selectRecordCount } from '@daykeep/state/records';
import { completeTask } from '@daykeep/state/tasks';
import { createInMemorySyncServer } from '../../apps/server/dev/inMemorySyncServer';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { RunningPhone } from '../reminders/RunningPhone';
import { describeInTimeZones } from '../timeZones';

// The clock starts on Tuesday 2027-01-12 at 09:41 local time.

const GOAL = { title: 'Goal', dueDate: null, color: 'blue' } as const;
const BOOKS_DRAFT: GoalDraft = {
  ...GOAL,
  trackingType: 'entries',
  target: 24,
  current: 2,
  unit: 'books',
};

function describeProgress({ state }: RunningPhone, goal: Goal): string {
  return formatGoalProgress(selectGoalProgress(state, goal), selectFormatter(state));
}

function listHistoryValues({ state }: RunningPhone, goal: Goal): number[] {
  return selectGoalHistory(state, goal).map(({ value }) => value);
}

describe('habits', () => {
  test('archived habits and rest days are not due', async () => {
    const phone = await RunningPhone.start();

    phone.createHabit({ title: 'Read' });
    phone.createHabit({ title: 'Commute', frequency: 'weekdays' });
    phone.createHabit({ title: 'Swim', archived: true });

    expect(selectHabitsDueOn(phone.state, '2027-01-10')).toMatchObject([{ title: 'Read' }]);
  });

  test('a day can be checked again after its check was removed', async () => {
    const phone = await RunningPhone.start();
    const habit = phone.createHabit();

    for (const isChecked of [true, false, true])
      setHabitChecked(phone.records, habit.id, '2027-01-12', isChecked);

    expect(selectHabitsCheckedOn(phone.state, '2027-01-12')).toEqual([habit]);
  });

  test('completion sums every habit across months', async () => {
    const phone = await RunningPhone.start();
    setHabitChecked(phone.records, phone.createHabit().id, '2026-12-31', true);
    setHabitChecked(phone.records, phone.createHabit().id, '2027-01-12', true);

    const completion = selectHabitCompletion(phone.state, '2026-12-01', '2027-01-12');

    expect(completion).toEqual({ dueCount: 14, checkedCount: 2 });
  });
});

test('of two offline phones, both goal entries count and the same check counts once', async () => {
  const server = createInMemorySyncServer({ clock: new FakeClock() });
  const firstPhone = await RunningPhone.start();
  const secondPhone = await RunningPhone.start();
  const habit = firstPhone.createHabit();
  const goal = saveGoal(firstPhone.records, firstPhone.state, BOOKS_DRAFT);
  for (const { records } of [firstPhone, secondPhone]) {
    setHabitChecked(records, habit.id, '2027-01-12', true);
    records.create('goalEntry', { goalId: goal.id, date: '2027-01-12', amount: 1 });
  }

  for (const phone of [firstPhone, secondPhone, firstPhone]) await phone.synchronize(server);

  expect(describeProgress(firstPhone, goal)).toBe('4 of 24 books');
  expect(selectRecordCount(firstPhone.state, 'habitCheck')).toBe(1);
});

test('a goal names the rate that reaches its target on time', async () => {
  const { records, state } = await RunningPhone.start();

  const goal = saveGoal(records, state, { ...BOOKS_DRAFT, dueDate: '2027-12-07' });

  expect(formatGoalRemainder(selectGoalProgress(state, goal), selectFormatter(state))).toBe(
    '22 books to go, about 2 books a month',
  );
});

describeInTimeZones('a goal', () => {
  test('charts its entries by date', async () => {
    const phone = await RunningPhone.start();
    const goal = saveGoal(phone.records, phone.state, BOOKS_DRAFT);

    phone.records.create('goalEntry', { goalId: goal.id, date: '2027-01-11', amount: -1 });
    phone.records.create('goalEntry', { goalId: goal.id, date: '2027-01-09', amount: 3 });

    expect(listHistoryValues(phone, goal)).toEqual([2, 2, 2, 5, 5, 4, 4]);
  });

  test('follows an account’s balance, transfers included', async () => {
    const phone = await RunningPhone.start();
    const { records } = phone;
    const savingsId = records.create('account', {
      name: 'Savings',
      openingBalanceCents: 10_000,
    }).id;
    const cashId = records.create('account', { name: 'Cash', openingBalanceCents: 0 }).id;
    const goal = saveGoal(records, phone.state, {
      ...GOAL,
      trackingType: 'account',
      sourceId: savingsId,
      target: 500,
    });

    records.create('transaction', {
      type: 'transfer',
      accountId: cashId,
      destinationAccountId: savingsId,
      amountCents: 5050,
      date: '2027-01-10',
    });

    expect(describeProgress(phone, goal)).toBe('$150.50 of $500');
    expect(listHistoryValues(phone, goal)).toEqual([100, 100, 100, 100, 150.5, 150.5, 150.5]);
  });

  test('follows a project’s tasks', async () => {
    const phone = await RunningPhone.start();
    const { records } = phone;
    const projectId = records.create('project', { name: 'Move', color: 'blue' }).id;
    const goal = saveGoal(records, phone.state, {
      ...GOAL,
      trackingType: 'project',
      sourceId: projectId,
    });

    records.create('task', { title: 'Pack', projectId });
    const task = records.create('task', { title: 'Book a van', projectId });
    completeTask(records, task.id, new Date('2027-01-11T23:30').getTime());

    expect(describeProgress(phone, goal)).toBe('1 of 2 tasks');
    expect(listHistoryValues(phone, goal)).toEqual([0, 0, 0, 0, 0, 1, 1]);
  });
});

test('a goal reports that its account was deleted', async () => {
  const phone = await RunningPhone.start();
  const sourceId = phone.records.create('account', { name: 'Savings', openingBalanceCents: 1 }).id;
  const goal = saveGoal(phone.records, phone.state, {
    ...GOAL,
    trackingType: 'account',
    sourceId,
    target: 5,
  });

  phone.records.remove('account', sourceId);

  expect(describeProgress(phone, goal)).toBe('Its account was deleted');
});
