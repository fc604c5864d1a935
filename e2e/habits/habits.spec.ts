import { openFromMore, openTab, startApp, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import { addFirstHabit, saveEditor } from './flows';

test('a tick on Home is counted on More', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await addFirstHabit(device, 'Read');

  await device.page.getByRole('checkbox', { name: 'Read, 0 days' }).click();

  await openTab(device, 'More');
  await expect(device.page.getByRole('button', { name: '1 of 1 ticked today' })).toBeVisible();
});

test('after a night in the background, habits are unticked and streaks intact', async ({
  createDevice,
}) => {
  const device = await startApp(createDevice);
  await addFirstHabit(device, 'Read');
  await device.page.getByRole('checkbox', { name: 'Read, 0 days' }).click();

  await device.moveToBackground();
  await device.setClock('2027-01-13T07:00');
  await device.moveToForeground();
  await unlockApp(device);

  await expect(device.page.getByRole('checkbox', { name: 'Read, 1 day' })).not.toBeChecked();
});

test('a habit on chosen days needs a day, and rests on the others', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await page.getByRole('button', { name: 'Add habit' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Swim');
  await page.getByRole('tab', { name: 'Choose days' }).click();
  await page.getByRole('button', { name: 'Save habit' }).click();
  await expect(page.getByText('Choose at least one day.')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await saveEditor(device);

  await expect(page.getByText('No habits due today')).toBeVisible();
});

test('an archived habit leaves Home and keeps its history', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  const { page } = device;
  await openFromMore(device, 'Goals & Habits');
  await page.getByRole('button', { name: 'Read, 12-day streak' }).click();

  await page.getByRole('button', { name: 'Archive habit' }).click();

  await expect(page.getByRole('group', { name: 'Best streak: 12' })).toBeVisible();
  await openTab(device, 'Home');
  await expect(page.getByRole('heading', { name: 'Habits · 1 of 3' })).toBeVisible();
});

test('a tick that cannot be saved says so and stays unticked', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await addFirstHabit(device, 'Read');
  await device.setWritesFailing(true);
  const checkbox = device.page.getByRole('checkbox', { name: 'Read, 0 days' });

  await checkbox.click();

  await expect(device.page.getByText('Couldn’t save.')).toBeVisible();
  await expect(checkbox).not.toBeChecked();
});

test('a day keeps its touch target where seven do not fit across the screen', async ({
  createDevice,
}) => {
  const viewport = { width: 300, height: 693 };
  const device = await startApp(createDevice, { includeRecords: true, viewport });
  await openFromMore(device, 'Goals & Habits');

  await device.page.getByRole('button', { name: /^Read, 12-day streak/ }).click();

  const box = await device.page.getByRole('checkbox', { name: 'Monday, January 11' }).boundingBox();
  expect(box?.width).toBeGreaterThanOrEqual(44);
});
