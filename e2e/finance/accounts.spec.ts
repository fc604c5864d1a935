import { expect, test } from '../support/test';
import {
  chooseFromMenu,
  createFirstAccount,
  getButton,
  getField,
  getFigure,
  selectSegment,
  startFinance,
  startTransaction,
} from './financeFlows';

test('yen are shown without decimals', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice, { locale: 'ja-JP' });
  await startTransaction(page, '1200');
  await createFirstAccount(page, 'Wallet', '80000');
  await getButton(page, 'Save expense').click();

  await selectSegment(page, 'Accounts');

  await expect(getButton(page, /^Wallet [¥￥]78,800$/)).toBeVisible();
  await expect(getFigure(page, 'Net worth')).toHaveText(/[¥￥]78,800$/);
});

test('an account can start negative', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice);
  await selectSegment(page, 'Accounts');
  await getButton(page, 'New account').click();

  await getField(page, 'Account name').fill('Card');
  await getField(page, 'Opening balance').fill('310');
  await getButton(page, 'Switch between plus and minus').click();
  await getButton(page, 'Save account').click();

  await expect(getButton(page, 'Card −$310.00')).toBeVisible();
});

test('reconciling changes the balance but neither spending nor income', async ({
  createDevice,
}) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await selectSegment(page, 'Accounts');
  await getButton(page, /^Savings/).click();

  await getButton(page, 'Reconcile').click();
  await getField(page, 'Balance at your bank').fill('5712.34');
  await getButton(page, 'Record the difference').click();

  await expect(getFigure(page, 'Balance')).toContainText('$5,712.34');
  await expect(getButton(page, /^Balance adjustment .* \+\$12\.34/)).toBeVisible();
  await getButton(page, 'Back to Finance').click();
  await selectSegment(page, 'Budgets');
  await expect(getFigure(page, 'Month total')).toContainText('+$2,684.20');
});

test('an archived account is no longer offered in the editor', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await selectSegment(page, 'Accounts');
  await getButton(page, /^Savings/).click();
  await chooseFromMenu(page, 'Account menu', 'Archive account');
  await expect(page.getByText('Account archived')).toBeVisible();
  await getButton(page, 'Back to Finance').click();

  await getButton(page, 'Add transaction').click();
  await getButton(page, 'Account Everyday').click();

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /^Credit card/,
    /^Everyday/,
    'New account',
  ]);
});

test('deleting an account in use explains the result and can be undone', async ({
  createDevice,
}) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await selectSegment(page, 'Accounts');
  await getButton(page, /^Savings/).click();

  await chooseFromMenu(page, 'Account menu', 'Delete account');
  await expect(page.getByText(/Its 11 transactions will stay in your history/)).toBeVisible();
  await getButton(page, 'Delete account').click();
  await expect(getFigure(page, 'Net worth')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Savings $5,700.00')).toBeVisible();
});

test('an account loads earlier months as it is scrolled', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await selectSegment(page, 'Accounts');
  await getButton(page, /^Everyday/).click();

  await getButton(page, /^Taxi/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('Feb 1, 2026')).toBeVisible({ timeout: 500 });
  }).toPass();
});
