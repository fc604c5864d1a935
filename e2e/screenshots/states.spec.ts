import { addFirstHabit } from '../habits/flows';
import { openFromMore, openTab, startApp, synchronizeDevices } from '../support/flows';
import { expect, test } from '../support/test';
import { addTask, pressButton } from '../tasks/taskFlows';
import { captureScreen } from './captureScreen';

test('offline with a change waiting, and a failed save', async ({ createDevice, mailbox }) => {
  const device = await startApp(createDevice, { mailbox });
  const { page } = device;
  await device.setOffline(true);
  await openTab(device, 'Tasks');
  await addTask(page, 'Post the parcel');
  await openFromMore(device, 'Settings');
  await captureScreen(device, 'state-offline');

  await openTab(device, 'Tasks');
  await pressButton(page, 'New project');
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden');
  await device.setWritesFailing(true);
  await pressButton(page, 'Save project');
  await captureScreen(device, 'state-save-failed');
});

test('a record that another phone has deleted', async ({ createDevice, mailbox }) => {
  const firstDevice = await startApp(createDevice, { mailbox });
  await addFirstHabit(firstDevice, 'Stretch');
  await synchronizeDevices(firstDevice);
  const secondDevice = await startApp(createDevice, { mailbox });
  for (const device of [firstDevice, secondDevice]) {
    await openFromMore(device, 'Goals & Habits');
    await device.page.getByRole('button', { name: /^Stretch/ }).click();
  }
  await pressButton(secondDevice.page, 'Delete habit');
  await synchronizeDevices(secondDevice, firstDevice);
  await expect(firstDevice.page.getByText('This item no longer exists')).toBeVisible();
  await captureScreen(firstDevice, 'state-missing-record');
});
