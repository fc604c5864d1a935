import { addFirstHabit } from '../habits/flows';
import { openFromMore, startApp } from '../support/flows';
import { expect, test } from '../support/test';

test('ticking today after three checked days shows a streak of 4', async ({ createDevice }) => {
  const device = await startApp(createDevice);
  const { page } = device;
  await openFromMore(device, 'Goals & Habits');
  await addFirstHabit(device, 'Walk');
  await page.getByRole('button', { name: 'Walk, Daily' }).click();
  for (const day of [9, 10, 11]) {
    await page.getByRole('checkbox', { name: new RegExp(`January ${day}$`) }).click();
  }
  await page.getByRole('button', { name: 'Back to Goals & Habits' }).click();
  await expect(page.getByRole('button', { name: 'Walk, 3-day streak' })).toBeVisible();

  await page.getByRole('checkbox', { name: 'Walk today' }).click();

  await expect(page.getByRole('button', { name: 'Walk, 4-day streak' })).toBeVisible();
});
