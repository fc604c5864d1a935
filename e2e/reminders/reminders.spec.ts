import {
  closeSheet,
  getButton,
  getRow,
  openNewEvent,
  pickValue,
  saveEvent,
} from '../calendar/calendarFlows';
import { addFirstHabit } from '../habits/flows';
import { getLockHeading, openFromMore, openTab, startApp, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import { fireHabitReminder, openUnreadNotification } from './flows';

test('with the permission denied, reminders are listed under a link to settings', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice, { settings: { notificationPermission: 'denied' } });
  const { page } = device;
  await addFirstHabit(device, 'Stretch', '18:00');
  await openFromMore(device, 'Notifications');
  await page.getByRole('button', { name: 'Upcoming reminders' }).click();

  await page.getByRole('button', { name: 'Open settings' }).click();

  await expect(page.getByRole('button', { name: /^Stretch/ })).toHaveCount(7);
  expect(
    await page.evaluate(() => window.daykeep.services.notificationScheduler.settingsOpenCount),
  ).toBe(1);
});

test('a tapped notification opens its record after a cold start and the PIN', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice);
  const notificationId = await fireHabitReminder(device);
  await device.reload();
  const habitHeading = device.page.getByRole('heading', { name: 'Stretch' });

  await device.respondToNotification(notificationId, 'open');
  await expect(getLockHeading(device)).toBeVisible();
  await expect(habitHeading).toBeHidden();
  await unlockApp(device);

  await expect(habitHeading).toBeVisible();
});

test('Done ticks the habit', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const notificationId = await fireHabitReminder(device);

  await device.respondToNotification(notificationId, 'done');
  await unlockApp(device);

  await expect(device.page.getByRole('checkbox', { name: 'Stretch, 1 day' })).toBeChecked();
});

test('a notification says when its record no longer exists', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await openUnreadNotification(device);
  await page.getByRole('button', { name: /^Unread, Stretch/ }).click();

  await page.getByRole('button', { name: 'Delete habit' }).click();

  await expect(
    page.getByRole('button', { name: /^Stretch, This item no longer exists/ }),
  ).toBeVisible();
  await expect.poll(() => device.getScheduledNotifications()).toEqual([]);
});

test('Mark all read can be undone', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await openUnreadNotification(device);
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByTestId('unread-dot')).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('unread-dot')).toBeVisible();
});

test('a tapped event notification opens above another event’s editor', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  const { page } = device;
  await expect.poll(() => device.getScheduledNotifications()).toHaveLength(48);
  const notifications = await device.getScheduledNotifications();
  const findId = (title: string): string =>
    notifications.find((notification) => notification.title === title)?.id ?? '';
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await device.respondToNotification(findId('Budget meeting'), 'open');
  await expect(titleField).toHaveValue('Budget meeting');

  await device.respondToNotification(findId('Dentist'), 'open');

  await expect(titleField.last()).toHaveValue('Dentist');
});

test('a budget notification opens Finance', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  await openFromMore(device, 'Notifications');

  await device.page.getByRole('button', { name: /^Unread, Food is over budget/ }).click();

  await expect(device.page.getByRole('tab', { name: 'Finance', selected: true })).toBeVisible();
});

test('a reminder that follows months of daily ones is listed', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await addFirstHabit(device, 'Stretch', '18:00');
  await openTab(device, 'Calendar');
  await openNewEvent(page, 'Passport');
  await pickValue(page, 'Start date', '2027-09-01');
  await page.getByRole('button', { name: 'Reminders None' }).click();
  await page.getByRole('checkbox', { name: '10 minutes before' }).click();
  await closeSheet(page);
  await saveEvent(page);

  await getButton(page, 'Reminders').click();

  await expect(getRow(page, 'Passport')).toBeVisible();
});
