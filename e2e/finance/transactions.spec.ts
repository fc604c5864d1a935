import { expect, test } from '../support/test';
import { getButton, getField, getFigure, selectSegment, startFinance } from './financeFlows';

test('search finds a word in notes across months', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await getButton(page, 'Search transactions').click();

  await page.getByPlaceholder('Note, category, account or amount').fill('bottle');

  await expect(page.getByText('11 transactions', { exact: true })).toBeVisible();
});

test('filters by type, account and amount combine', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await getButton(page, 'Search transactions').click();

  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Expense' }).click();
  await page.getByRole('checkbox', { name: 'Credit card' }).click();
  await getField(page, 'Highest amount').fill('50');
  await getButton(page, 'Show 1 transaction').click();

  await expect(getButton(page, /^Concert tickets .* −\$50\.00/)).toBeVisible();
});

test('a budget opens its month’s transactions, and the date filter can be removed', async ({
  createDevice,
}) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });

  await getButton(page, /^Food, /).click();
  await expect(page.getByText('$215.00 spent')).toBeVisible();
  await getButton(page, /^Remove filter Jan 1, 2027/).click();

  await expect(page.getByText('25 transactions', { exact: true })).toBeVisible();
});

test('a transaction deleted by a swipe can be restored', async ({ createDevice }) => {
  const device = await startFinance(createDevice, { includeRecords: true });
  const { page } = device;
  await selectSegment(page, 'Transactions');

  await device.swipe(getButton(page, /^Lunch/), 'left');
  await getButton(page, 'Delete').click();
  await expect(getFigure(page, 'Budget left')).toContainText('$702.70');
  await getButton(page, 'Undo').click();

  await expect(getFigure(page, 'Budget left')).toContainText('$684.20');
});
