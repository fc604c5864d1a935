import { openUnreadNotification } from '../reminders/flows';
import { openTab, startApp } from '../support/flows';
import { expect, test } from '../support/test';

test('marking a read notification as unread brings back the dot and the badge', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await openUnreadNotification(device);
  await page.getByRole('button', { name: 'Mark as read' }).click();
  await expect(page.getByTestId('unread-dot')).toBeHidden();

  await page.getByRole('button', { name: 'Mark as unread' }).click();

  await expect(page.getByTestId('unread-dot')).toBeVisible();
  await page.getByRole('button', { name: /^Back/ }).click();
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toHaveText('1');
  await openTab(device, 'More');
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toHaveText(
    'Notifications1',
  );
});
