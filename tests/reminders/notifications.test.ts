import { selectIsHabitChecked } from '@daykeep/state/habits';
import { setNotificationRead } from '@daykeep/state/notifications';
import {
  createInMemorySyncServer,
  type InMemorySyncServer,
} from '../../apps/server/dev/inMemorySyncServer';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { RunningPhone } from './RunningPhone';

// The clock starts on Tuesday 2027-01-12 at 09:41 local time.

const TASK = { title: 'Call the bank', dueAt: '2027-01-12T17:00', reminderOffsetsMin: [0] };

async function startTwoPhones(): Promise<[RunningPhone, RunningPhone, InMemorySyncServer]> {
  const clock = new FakeClock();
  const server = createInMemorySyncServer({ clock });
  return [await RunningPhone.start({ clock }), await RunningPhone.start({ clock }), server];
}

async function synchronizeAll(
  server: InMemorySyncServer,
  ...phones: RunningPhone[]
): Promise<void> {
  for (const phone of [...phones, ...phones]) await phone.synchronize(server);
}

describe('an elapsed reminder', () => {
  test('becomes an unread notification', async () => {
    const phone = await RunningPhone.start();
    phone.records.create('task', TASK);

    await phone.setTime('2027-01-12T17:00');

    expect(await phone.listNotifications()).toMatchObject([
      {
        title: 'Call the bank',
        body: expect.stringMatching(/^Due Tue, Jan 12 at 5:00\sPM$/),
        read: false,
      },
    ]);
  });

  test('is not recorded for a time before it was set', async () => {
    const phone = await RunningPhone.start();
    await phone.setTime('2027-01-12T18:00');

    phone.records.create('task', TASK);

    expect(await phone.listNotifications()).toEqual([]);
  });

  test('of a daily habit replaces the previous day’s notification', async () => {
    const phone = await RunningPhone.start();
    phone.createHabit({ reminderTime: '21:00' });
    await phone.setTime('2027-01-12T21:00');
    await phone.respond('open');

    await phone.setTime('2027-01-13T21:00');

    expect(await phone.listNotifications()).toMatchObject([
      { occurrenceKey: '2027-01-13', read: false },
    ]);
  });

  test('is one of at most 20 after weeks away', async () => {
    const phone = await RunningPhone.start();
    for (let index = 0; index < 30; index++) phone.createHabit({ reminderTime: '21:00' });

    await phone.setTime('2027-03-01T12:00');

    expect(await phone.listNotifications()).toHaveLength(20);
  });

  test('is not recorded by a phone that was set up afterwards', async () => {
    const server = createInMemorySyncServer({ clock: new FakeClock() });
    const firstPhone = await RunningPhone.start();
    firstPhone.records.create('task', TASK);
    await firstPhone.synchronize(server);
    const newPhone = await RunningPhone.start({ clock: new FakeClock('2027-01-13T08:00') });

    await newPhone.synchronize(server);

    expect(await newPhone.listNotifications()).toEqual([]);
  });

  test.each(['task', 'habit'])(
    'of a %s stays read when a second phone records it too',
    async (type) => {
      const [firstPhone, secondPhone, server] = await startTwoPhones();
      if (type === 'task') firstPhone.records.create('task', TASK);
      else firstPhone.createHabit({ reminderTime: '17:00' });
      await synchronizeAll(server, firstPhone, secondPhone);
      await firstPhone.setTime('2027-01-12T17:05');
      const [notification] = await firstPhone.listNotifications();
      setNotificationRead(firstPhone.records, notification?.id ?? '', true);

      await synchronizeAll(server, firstPhone, secondPhone);

      expect(await secondPhone.listNotifications()).toMatchObject([{ read: true }]);
    },
  );
});

describe('Done', () => {
  test('completes the task and marks its notification as read', async () => {
    const phone = await RunningPhone.start();
    const task = phone.records.create('task', TASK);
    await phone.setTime('2027-01-12T17:00');

    await phone.respond('done');

    expect(phone.records.get('task', task.id)?.status).toBe('done');
    expect(await phone.listNotifications()).toMatchObject([{ read: true }]);
  });

  test('after midnight checks the habit for the reminded day', async () => {
    const phone = await RunningPhone.start();
    const habit = phone.createHabit({ reminderTime: '21:00' });
    await phone.setTime('2027-01-13T00:30');

    await phone.respond('done');

    expect(selectIsHabitChecked(phone.state, habit.id, '2027-01-12')).toBe(true);
    expect(selectIsHabitChecked(phone.state, habit.id, '2027-01-13')).toBe(false);
  });

  test('leaves a repeating task that has moved to its next occurrence', async () => {
    const phone = await RunningPhone.start();
    const repeat = { rule: 'FREQ=DAILY', startAt: TASK.dueAt };
    const task = phone.records.create('task', { ...TASK, repeat });
    await phone.setTime('2027-01-12T17:00');
    phone.records.update('task', task.id, { dueAt: '2027-01-13T17:00' });

    await phone.respond('done');

    expect(phone.records.get('task', task.id)?.status).toBe('todo');
  });
});

describe('a budget of 200', () => {
  function createBudget({
    records,
  }: RunningPhone): (phone: RunningPhone, amountCents: number, date?: string) => void {
    const accountId = records.create('account', { name: 'Cash', openingBalanceCents: 0 }).id;
    const categoryId = records.create('category', { name: 'Food', icon: 'tag', color: 'blue' }).id;
    records.create('budget', { categoryId, month: '2027-01', limitCents: 20_000 });
    return (phone, amountCents, date = '2027-01-12') =>
      phone.records.create('transaction', {
        accountId,
        categoryId,
        type: 'expense',
        amountCents,
        date,
      });
  }

  test('does not notify when exactly spent', async () => {
    const phone = await RunningPhone.start();

    createBudget(phone)(phone, 20_000);

    expect(await phone.listNotifications()).toEqual([]);
  });

  test('notifies once in each month in which it is exceeded', async () => {
    const phone = await RunningPhone.start();
    const addExpense = createBudget(phone);

    addExpense(phone, 21_500);
    await phone.setTime('2027-01-20T12:00');
    addExpense(phone, 500);
    await phone.setTime('2027-02-02T12:00');
    addExpense(phone, 30_000, '2027-02-02');

    expect((await phone.listNotifications()).map(({ body }) => body)).toEqual([
      '$300.00 of $200.00 spent in February',
      '$215.00 of $200.00 spent in January',
    ]);
  });

  test('notifies once when two offline phones both exceed it', async () => {
    const [firstPhone, secondPhone, server] = await startTwoPhones();
    const addExpense = createBudget(firstPhone);
    await synchronizeAll(server, firstPhone, secondPhone);
    addExpense(firstPhone, 21_000);
    await firstPhone.setTime('2027-01-12T12:00');
    addExpense(secondPhone, 22_000);

    await synchronizeAll(server, firstPhone, secondPhone);

    expect(await firstPhone.listNotifications()).toMatchObject([{ title: 'Food is over budget' }]);
    expect(await secondPhone.listNotifications()).toHaveLength(1);
  });
});
