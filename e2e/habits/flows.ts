import { expect } from '@playwright/test';
import type { Device } from '../support/Device';

export async function saveEditor({ page }: Device): Promise<void> {
  const saveButton = page.getByRole('button', { name: /^Save (habit|goal|entry)$/ });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

/** Picks `value` in the date or time row whose title is `rowTitle`. */
export async function pickValue({ page }: Device, rowTitle: string, value: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${rowTitle}`) }).click();
  const picker = page.getByLabel(value.includes(':') ? 'Time picker' : 'Date picker');
  await picker.fill(value);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(picker).toBeHidden();
}

/** Adds a daily habit from a screen that shows "No habits yet". */
export async function addFirstHabit(
  device: Device,
  title: string,
  reminderTime?: string,
): Promise<void> {
  const { page } = device;
  await page.getByRole('button', { name: 'Add habit' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(title);
  if (reminderTime) await pickValue(device, 'Reminder', reminderTime);
  await saveEditor(device);
}
