import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';
import { chooseFromMenu, getButton, startFinance } from './financeFlows';

async function openInsights(
  createDevice: Parameters<typeof startFinance>[0],
  includeRecords = true,
): Promise<Page> {
  const { page } = await startFinance(createDevice, { includeRecords });
  await chooseFromMenu(page, 'Finance menu', 'Insights');
  return page;
}

test('without transactions there is nothing to chart', async ({ createDevice }) => {
  const page = await openInsights(createDevice, false);

  await expect(page.getByText('Nothing to chart yet')).toBeVisible();
});

test('the ring describes the month and opens its spending', async ({ createDevice }) => {
  const page = await openInsights(createDevice);

  await getButton(page, /^Spending in January 2027: \$515\.80, Food 42%, Groceries 36%/).click();

  await expect(page.getByText('9 transactions')).toBeVisible();
});

test('a category opens its transactions', async ({ createDevice }) => {
  const page = await openInsights(createDevice);

  await getButton(page, 'Food 42% $215.00').click();

  await expect(page.getByText('$215.00 spent')).toBeVisible();
});

test('the current month opens its income and spending', async ({ createDevice }) => {
  const page = await openInsights(createDevice);

  await getButton(page, 'January 2027, Income $3,200.00, Spending $515.80').click();

  await expect(page.getByText('$515.80 spent · $3,200.00 income')).toBeVisible();
});

test('a month of net worth opens all its transactions', async ({ createDevice }) => {
  const page = await openInsights(createDevice);

  await getButton(page, 'Show December 2026').last().click();
  await getButton(page, /^December 2026, Net worth/).click();

  await expect(page.getByText('12 transactions')).toBeVisible();
});

test('a tap on a chart selects the month under it', async ({ createDevice }) => {
  const page = await openInsights(createDevice);

  await page.getByRole('img', { name: /^Over 12 months/ }).click({ position: { x: 40, y: 60 } });

  await expect(getButton(page, /^March 2026, Income/)).toBeVisible();
});
