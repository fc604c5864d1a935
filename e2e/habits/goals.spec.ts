import type { Device } from '../support/Device';
import { openFromMore, startApp } from '../support/flows';
import { expect, test } from '../support/test';
import { pickValue, saveEditor } from './flows';

async function openGoalEditor(device: Device, title: string): Promise<void> {
  await openFromMore(device, 'Goals & Habits');
  await device.page.getByRole('button', { name: 'Add a goal or habit' }).click();
  await device.page.getByRole('button', { name: 'New goal' }).click();
  await device.page.getByRole('textbox', { name: 'Name' }).fill(title);
}

test('a target of 0 gets an inline message', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  await openGoalEditor(device, 'Run');
  await device.page.getByRole('textbox', { name: 'Target' }).fill('0');

  await device.page.getByRole('button', { name: 'Save goal' }).click();

  await expect(device.page.getByText('The target must be more than 0.')).toBeVisible();
});

test('a logged entry moves the goal and its pace', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await openGoalEditor(device, 'Run');
  await page.getByRole('textbox', { name: 'Target' }).fill('100');
  await page.getByRole('textbox', { name: 'Unit' }).fill('km');
  await pickValue(device, 'Due date', '2027-03-01');
  await saveEditor(device);
  await page.getByRole('button', { name: '0%, Run, 0 of 100 km, Due Mar 1' }).click();

  await page.getByRole('button', { name: 'Log progress' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('12.5');
  await saveEditor(device);

  await page.getByRole('button', { name: 'Back to Goals & Habits' }).click();
  await expect(
    page.getByRole('button', { name: '13%, Run, 12.5 of 100 km, On pace for Mar 1' }),
  ).toBeVisible();
});

test('deleting an entry takes back its progress', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  const { page } = device;
  await openFromMore(device, 'Goals & Habits');
  await page.getByRole('button', { name: '64%, Lisbon trip' }).click();
  await page.getByRole('button', { name: '+$180' }).click();

  await page.getByRole('button', { name: 'Delete entry' }).click();

  await expect(page.getByRole('progressbar', { name: 'Progress' })).toHaveText('55%');
});

test('a goal follows a project', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  const { page } = device;
  await openGoalEditor(device, 'Ready to go');
  await page.getByRole('tab', { name: 'A project' }).click();
  await page.getByRole('button', { name: /^Project/ }).click();
  await page.getByRole('radio', { name: 'Lisbon trip' }).click();
  await expect(page.getByRole('button', { name: 'Project Lisbon trip' })).toBeVisible();

  await saveEditor(device);

  await expect(
    page.getByRole('button', { name: /%, Ready to go, \d+ of \d+ tasks/ }),
  ).toBeVisible();
});
