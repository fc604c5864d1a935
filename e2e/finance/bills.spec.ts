import type { Locator, Page } from '@playwright/test';
import { pickValue } from '../calendar/calendarFlows';
import { openTab, startApp, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import {
  chooseFromMenu,
  createFirstAccount,
  getButton,
  getField,
  getFigure,
  startFinance,
} from './financeFlows';

function getPayButton(page: Page, title: string): Locator {
  return getButton(page, new RegExp(`^(Pay|Paid) ${title}`));
}

async function createRent(page: Page, date: string): Promise<void> {
  await chooseFromMenu(page, 'Finance menu', 'Bills');
  await getButton(page, 'New bill').click();
  await getField(page, 'Name').fill('Rent');
  await getField(page, 'Amount').fill('900');
  await pickValue(page, 'Next due', date);
  await createFirstAccount(page, 'Everyday');
  await getButton(page, 'Save bill').click();
}

test('rent from 31 January falls on the last day of each month', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice);
  await createRent(page, '2027-01-31');
  await expect(getFigure(page, 'Bills in an average month')).toContainText('$900.00');

  for (const dateText of ['Jan 31', 'Feb 28', 'Mar 31']) {
    await getButton(page, new RegExp(`^Rent Due ${dateText}`)).click();
    await getButton(page, 'Record payment').click();
  }

  await expect(getButton(page, /^Rent Due Apr 30/)).toBeVisible();
});

test('an empty bill shows what is missing', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice);
  await chooseFromMenu(page, 'Finance menu', 'Bills');
  await getButton(page, 'New bill').click();

  await getButton(page, 'Save bill').click();

  for (const message of ['Give the bill a name.', 'Enter an amount.', 'Choose an account.']) {
    await expect(page.getByText(message)).toBeVisible();
  }
});

test('a double tap on Home records one payment', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  const { page } = device;

  await getPayButton(page, 'Internet').dblclick();

  await expect(page.getByText('Internet paid')).toBeVisible();
  await openTab(device, 'Finance');
  await expect(getFigure(page, 'Month summary')).toContainText('$554.80');
});

test('Undo makes a paid bill due again', async ({ createDevice }) => {
  const { page } = await startApp(createDevice, { includeRecords: true });
  await getPayButton(page, 'Internet').click();
  await expect(getPayButton(page, 'Internet')).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(getPayButton(page, 'Internet')).toBeVisible();
});

test('the calendar lists a bill and skips one occurrence', async ({ createDevice }) => {
  const device = await startApp(createDevice, { includeRecords: true });
  const { page } = device;
  await openTab(device, 'Calendar');

  await getButton(page, 'Internet Bill due today $39.00').click();
  await getButton(page, 'Skip this one').click();

  await expect(getButton(page, /^Internet Skipped/)).toBeVisible();
});

test('paid bills stay off Home after a new due date and a restart', async ({ createDevice }) => {
  const device = await startFinance(createDevice);
  const { page } = device;
  await createRent(page, '2026-12-25');
  await getPayButton(page, 'Rent').click();
  await expect(page.getByText('Rent paid')).toBeVisible();

  await getButton(page, /^Rent Due Jan 25/).click();
  await getButton(page, 'Edit bill').click();
  await pickValue(page, 'Next due', '2027-01-27');
  await getButton(page, 'Save bill').click();
  await expect(getButton(page, /^Rent Due Jan 27/)).toBeVisible();
  await device.reload();
  await unlockApp(device);

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Bills due/ })).toBeHidden();
});

test('a deleted bill comes back with Undo', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice);
  await createRent(page, '2027-01-25');
  await getButton(page, /^Rent Due/).click();
  await getButton(page, 'Edit bill').click();
  await getButton(page, 'Delete bill').click();
  await expect(page.getByText('No bills yet')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Rent Due Jan 25/)).toBeVisible();
});
