import { openFromMore, startApp } from '../support/flows';
import { expect, test } from '../support/test';

async function openReport(device, name) {
  await openFromMore(device, 'Reports');
  await device.page.getByRole('tab', { name, exact: true }).click();
}

test('a task completed on Home is listed in the report of today', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  const checkbox = device.page.getByRole('checkbox', { name: 'Pay water bill' });
  await checkbox.click();
  await expect(checkbox).toBeHidden();

  await openReport(device, 'Today');

  await expect(checkbox).toBeChecked();
});

test('the chart of done tasks has a summary for screen readers', async ({ createDevice }) => {
  const device = await startApp(createDevice);

  await openReport(device, 'Today');

  await expect(device.page.getByRole('img', { name: /^Tasks done/ })).toHaveAccessibleName(
    'Tasks done. Wednesday: 0, Thursday: 0, Friday: 0, Saturday: 0, Sunday: 0, Monday: 0, Tuesday: 0',
  );
});

test('the goals report charts habit completion', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });

  await openReport(device, 'Goals');

  await expect(device.page.getByRole('img', { name: /^Habit completion.*%$/ })).toBeAttached();
});

test('tasks are shared as JSON', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  const { page } = device;
  await openReport(device, 'Exports');
  await page.getByRole('radio', { name: 'Tasks' }).click();
  await page.getByRole('tab', { name: 'JSON' }).click();

  await page.getByRole('button', { name: 'Share file' }).click();

  const { rows } = JSON.parse((await device.readSharedFile()).content.toString());
  expect(rows.map((row) => row.Title)).toContain('Pay water bill');
});

test('a last day before the first day gets an inline message', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await openReport(device, 'Exports');
  await page.getByRole('radio', { name: 'Custom' }).click();

  await page.getByRole('button', { name: /^Last day/ }).click();
  await page.getByLabel('Date picker').fill('2026-12-01');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('The last day can’t be before the first.')).toBeVisible();
});

test('an export on a full disk says that it failed', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openReport(device, 'Exports');
  await device.setDiskFull(true);

  await device.page.getByRole('button', { name: 'Share file' }).click();

  await expect(device.page.getByText('Couldn’t make the file')).toBeVisible();
});
