import type { ScheduledNotification } from '@daykeep/core/platform';
import { FakeClock } from './FakeClock';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';

function buildNotification(id: string, fireAt = 2000): ScheduledNotification {
  return { id, fireAt, title: 'Pay rent', body: '', data: {}, actions: ['done', 'snooze'] };
}

function createScheduler() {
  return new FakeNotificationScheduler(new FakeClock(1000));
}

test('a fire time that is not in the future is rejected', async () => {
  await expect(createScheduler().schedule(buildNotification('a', 1000))).rejects.toThrow('future');
});

test('the 51st notification is rejected', async () => {
  const scheduler = createScheduler();
  for (let index = 0; index < 50; index += 1)
    await scheduler.schedule(buildNotification(`${index}`));

  await expect(scheduler.schedule(buildNotification('50'))).rejects.toThrow('more than 50');
});

test('snoozing schedules the notification again 10 minutes later', async () => {
  const scheduler = createScheduler();
  await scheduler.schedule(buildNotification('a'));

  scheduler.respond('a', 'snooze');

  expect(scheduler.getScheduled()).toMatchObject([{ id: 'snooze:a', fireAt: 601_000 }]);
});

test('a response from before the subscription is delivered once', async () => {
  const scheduler = createScheduler();
  await scheduler.schedule(buildNotification('a'));
  scheduler.respond('a', 'done');
  const listener = jest.fn();

  scheduler.subscribe(listener)();
  scheduler.subscribe(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
