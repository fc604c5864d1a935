import type { Locator, Page } from '@playwright/test';
import type { Device } from '../support/Device';
import { openTab, startApp, type StartOptions } from '../support/flows';
import { expect } from '../support/test';

export async function startCalendar(
  createDevice: Parameters<typeof startApp>[0],
  options?: StartOptions,
): Promise<Device> {
  const device = await startApp(createDevice, options);
  await openTab(device, 'Calendar');
  await expect(getButton(device.page, 'New event')).toBeVisible();
  return device;
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** The name of an event's row is its times, its title and its details. */
export function getEvent(page: Page, title: string): Locator {
  return page.getByRole('button', { name: title });
}

/** `monthDay` is text such as "January 12". */
export function getDay(page: Page, monthDay: string): Locator {
  return page.getByRole('radio', { name: new RegExp(`${monthDay}(,|$)`) });
}

export async function closeSheet(page: Page): Promise<void> {
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Done')).toBeHidden();
}

/** `value` is a local date or a local time. */
export async function pickValue(page: Page, rowTitle: string, value: string): Promise<void> {
  await getRow(page, rowTitle).click();
  await page.getByLabel(value.includes(':') ? 'Time picker' : 'Date picker').fill(value);
  await closeSheet(page);
}

export async function openNewEvent(page: Page, title: string): Promise<void> {
  await getButton(page, 'New event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

export async function saveEvent(page: Page, scopeLabel?: string): Promise<void> {
  await getButton(page, 'Save event').click();
  if (scopeLabel) await getButton(page, scopeLabel).click();
  await expect(getButton(page, 'Save event')).toBeHidden();
}
