import { expect } from '@playwright/test';
import { addFirstHabit } from '../habits/flows';
import type { Device } from '../support/Device';
import { unlockApp } from '../support/flows';

/** From an empty Home, adds the habit "Stretch" and lets its reminder fire. Returns its id. */
export async function fireHabitReminder(device: Device): Promise<string> {
  await addFirstHabit(device, 'Stretch', '10:30');
  await expect.poll(() => device.getScheduledNotifications()).toHaveLength(48);
  await device.setClock('2027-01-12T10:31');
  const [notification] = await device.getDeliveredNotifications();
  if (!notification) throw new Error('no notification was delivered by 10:31');
  return notification.id;
}

/** Like `fireHabitReminder`, then unlocks the app and opens Notifications. */
export async function openUnreadNotification(device: Device): Promise<void> {
  await fireHabitReminder(device);
  await unlockApp(device);
  await device.page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
}
