import { addFirstHabit } from '../habits/flows';
import { openFromMore, openTab, startApp, synchronizeDevices, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import { addTask, pressButton } from '../tasks/taskFlows';
import { captureScreen } from './captureScreen';
import { suspendTimeSlices } from './suspendTimeSlices';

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

test('screens before the records are loaded', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  // A phone without records first yields once Home can be shown.
  await suspendTimeSlices(page, 'html', async () => {
    await device.reload();
    await unlockApp(device);
    await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  });
  await openTab(device, 'Finance');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(device, 'state-loading');

  await openTab(device, 'Home');
  await pressButton(page, 'Search');
  await expect(page.getByRole('heading', { name: 'Search' })).toBeVisible();
  await captureScreen(device, 'state-loading-pushed');
});
