import { addLocalDays } from '@daykeep/domain/dates';
import type { RecordInput } from '@daykeep/domain/records';
import { setHabitChecked } from '@daykeep/state/habits';
import { completeTask } from '@daykeep/state/tasks';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { describeInTimeZones, setTimeZone } from '../timeZones';
import { runBackgroundWork, RunningPhone } from './RunningPhone';

// The clock starts on Tuesday 2027-01-12 at 09:41 local time.

const TASK = { title: 'Call the bank', dueAt: '2027-01-12T17:00', reminderOffsetsMin: [0] };

function createEventFields(localStart: string, timeZone: string): RecordInput<'event'> {
  const startAt = new Date(localStart).toISOString();
  return { title: 'Dentist', startAt, endAt: startAt, allDay: false, timeZone };
}

afterEach(() => setTimeZone());

describeInTimeZones('fire times', (timeZone) => {
  test('an event has one for each offset that is still ahead', async () => {
    const phone = await RunningPhone.start();

    phone.records.create('event', {
      ...createEventFields('2027-01-13T10:00', timeZone),
      reminderOffsetsMin: [0, 1440, 10_080],
    });

    expect(await phone.listFireTimes()).toEqual(['2027-01-12 10:00', '2027-01-13 10:00']);
  });

  test('a repeating event skips its removed occurrence', async () => {
    const phone = await RunningPhone.start();

    phone.records.create('event', {
      ...createEventFields('2027-01-20T10:00', timeZone),
      repeatRule: 'FREQ=WEEKLY;COUNT=3',
      excludedStarts: [new Date('2027-01-27T10:00').toISOString()],
      reminderOffsetsMin: [10_080],
    });

    expect(await phone.listFireTimes()).toEqual(['2027-01-13 10:00', '2027-01-27 10:00']);
  });

  test('an all-day event and a task without a time count back from 09:00', async () => {
    const phone = await RunningPhone.start();

    phone.records.create('event', {
      title: 'Trip',
      startAt: '2027-03-10',
      endAt: '2027-03-12',
      allDay: true,
      reminderOffsetsMin: [0],
    });
    phone.records.create('task', { ...TASK, dueAt: '2027-02-03', reminderOffsetsMin: [1440] });

    expect(await phone.listFireTimes()).toEqual(['2027-02-02 09:00', '2027-03-10 09:00']);
  });

  test('a habit has one on each due day without a check', async () => {
    const phone = await RunningPhone.start();
    const habit = phone.createHabit({
      frequency: 'chosenDays',
      chosenDays: [2, 5],
      reminderTime: '23:45',
    });

    setHabitChecked(phone.records, habit.id, '2027-01-12', true);

    expect((await phone.listFireTimes()).slice(0, 2)).toEqual([
      '2027-01-15 23:45',
      '2027-01-19 23:45',
    ]);
  });
});

test('a daily reminder keeps its wall-clock time when daylight saving ends', async () => {
  setTimeZone('Europe/Berlin');
  const phone = await RunningPhone.start({ clock: new FakeClock('2027-10-30T08:00') });

  phone.createHabit({ reminderTime: '21:00' });

  const scheduled = (await phone.listScheduled()).slice(0, 2);
  expect(scheduled.map(({ fireAt }) => new Date(fireAt).toISOString())).toEqual([
    '2027-10-30T19:00:00.000Z',
    '2027-10-31T20:00:00.000Z',
  ]);
});

test('a task reminder follows a change of time zone', async () => {
  setTimeZone('UTC');
  const phone = await RunningPhone.start();
  phone.records.create('task', TASK);
  await runBackgroundWork();

  const { locale } = phone.services;
  locale.settings = { ...locale.settings, timeZone: 'Asia/Kolkata' };

  expect(await phone.listFireTimes()).toEqual(['2027-01-12 11:30']);
});

test('of 600 reminders rescheduled five times, the soonest 48 are scheduled and later ones follow', async () => {
  const phone = await RunningPhone.start();
  const tasks = Array.from({ length: 600 }, (_, index) =>
    phone.records.create('task', { ...TASK, dueAt: addLocalDays('2027-01-13', index) }),
  );
  for (const offsetMin of [1, 2, 3, 4, 5]) {
    await runBackgroundWork();
    tasks.forEach(({ id }) =>
      phone.records.update('task', id, { reminderOffsetsMin: [offsetMin] }),
    );
  }

  await phone.setTime('2027-01-14T12:00');

  const fireTimes = await phone.listFireTimes();
  expect([new Set(fireTimes).size, fireTimes[0], fireTimes.at(-1)]).toEqual([
    48,
    '2027-01-15 08:55',
    '2027-03-03 08:55',
  ]);
});

test('an edit schedules only the reminder that it changed', async () => {
  const phone = await RunningPhone.start();
  phone.createHabit({ reminderTime: '21:00' });
  const task = phone.records.create('task', TASK);
  await runBackgroundWork();
  const schedule = jest.spyOn(phone.services.notificationScheduler, 'schedule');

  phone.records.update('task', task.id, { title: 'Call the landlord' });
  await runBackgroundWork();

  expect(schedule.mock.calls.map(([{ title }]) => title)).toEqual(['Call the landlord']);
});

test.each<[string, (phone: RunningPhone, taskId: string) => unknown]>([
  ['deleting', ({ records }, taskId) => records.remove('task', taskId)],
  ['completing', ({ records }, taskId) => completeTask(records, taskId, 0)],
])('%s a task cancels its reminder', async (_title, changeTask) => {
  const phone = await RunningPhone.start();
  const task = phone.records.create('task', TASK);
  await runBackgroundWork();

  changeTask(phone, task.id);

  expect(await phone.listFireTimes()).toEqual([]);
});

test('an archived habit has no reminders', async () => {
  const phone = await RunningPhone.start();

  phone.createHabit({ reminderTime: '21:00', archived: true });

  expect(await phone.listFireTimes()).toEqual([]);
});

test('the permission is not requested while there are no reminders', async () => {
  const phone = await RunningPhone.start();

  expect(phone.services.notificationScheduler.permission).toBe('undetermined');
});

test('reminders are scheduled on return from granting the permission in settings', async () => {
  const phone = await RunningPhone.start();
  const { notificationScheduler, appLifecycle } = phone.services;
  notificationScheduler.permission = 'denied';
  phone.records.create('task', TASK);
  appLifecycle.setStatus('background');
  const fireTimesWhileDenied = await phone.listFireTimes();

  notificationScheduler.permission = 'granted';
  appLifecycle.setStatus('active');

  expect([fireTimesWhileDenied, await phone.listFireTimes()]).toEqual([[], ['2027-01-12 17:00']]);
});

test('reminders return when the clock is set back', async () => {
  const phone = await RunningPhone.start();
  phone.records.create('task', { ...TASK, dueAt: '2027-01-12T08:00' });

  await phone.setTime('2027-01-12T07:00');

  expect(await phone.listFireTimes()).toEqual(['2027-01-12 08:00']);
});

describe('a snoozed reminder', () => {
  async function snoozeTask(): Promise<{ phone: RunningPhone; taskId: string }> {
    const phone = await RunningPhone.start();
    const taskId = phone.records.create('task', TASK).id;
    await phone.setTime('2027-01-12T17:00');
    await phone.respond('snooze');
    return { phone, taskId };
  }

  test('survives other edits and counts toward the limit', async () => {
    const { phone } = await snoozeTask();

    phone.createHabit({ reminderTime: '21:00' });

    const fireTimes = await phone.listFireTimes();
    expect([fireTimes[0], fireTimes.length]).toEqual(['2027-01-12 17:10', 48]);
  });

  test('is cancelled when its task is done', async () => {
    const { phone, taskId } = await snoozeTask();

    completeTask(phone.records, taskId, 0);

    expect(await phone.listFireTimes()).toEqual([]);
  });
});

test('a launch sets the alarms again, which a force stop may have dropped', async () => {
  const phone = await RunningPhone.start();
  phone.records.create('task', TASK);
  await runBackgroundWork();
  const schedule = jest.spyOn(phone.services.notificationScheduler, 'schedule');

  await phone.restart();

  expect(schedule.mock.calls.map(([{ title }]) => title)).toEqual(['Call the bank']);
});
