import {
  chooseFromMenu,
  chooseOption,
  createFirstAccount,
  createFirstBudget,
  getButton,
  getField,
  selectSegment,
  startFinance,
  startTransaction,
  waitForSheetToClose,
} from '../finance/financeFlows';
import { openTab } from '../support/flows';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

test('Finance, empty', async ({ createDevice }) => {
  const device = await startFinance(createDevice);
  const { page } = device;
  await captureScreen(device, 'finance-empty');
  await selectSegment(page, 'Transactions');
  await captureScreen(device, 'finance-transactions-empty');
  await selectSegment(page, 'Accounts');
  await captureScreen(device, 'finance-accounts-empty');
  await getButton(page, 'Add transaction').click();
  await getButton(page, 'Save expense').click();
  await captureScreen(device, 'finance-editor-validation');
  await getButton(page, /^Account Add/).click();
  await captureScreen(device, 'finance-new-account');
});

test('Finance, budgets and categories', async ({ createDevice }) => {
  const device = await startFinance(createDevice, { includeRecords: true });
  const { page } = device;
  await captureScreen(device, 'finance', { allWidths: true });
  await getButton(page, 'Previous month').click();
  await captureScreen(device, 'finance-previous-month');
  await getButton(page, 'Edit').click();
  await captureScreen(device, 'finance-budgets');
  await getButton(page, 'Food $200.00').click();
  await captureScreen(device, 'finance-budget-editor');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back to Finance').click();
  await chooseFromMenu(page, 'Finance menu', 'Categories');
  await captureScreen(device, 'finance-categories');
  await getButton(page, /^Food \d/).click();
  await captureScreen(device, 'finance-category-editor');
});

test('Finance, transactions', async ({ createDevice }) => {
  const device = await startFinance(createDevice, { includeRecords: true });
  const { page } = device;
  await selectSegment(page, 'Transactions');
  await captureScreen(device, 'finance-transactions', { allWidths: true });
  await getButton(page, 'Search transactions').click();
  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Groceries' }).click();
  await captureScreen(device, 'finance-filter');
  await getButton(page, /^Show \d/).click();
  await captureScreen(device, 'finance-search');
  await page.getByPlaceholder('Note, category, account or amount').fill('zebra');
  await captureScreen(device, 'finance-search-no-results');
});

test('Finance, accounts', async ({ createDevice }) => {
  const device = await startFinance(createDevice, { includeRecords: true });
  const { page } = device;
  await selectSegment(page, 'Accounts');
  await captureScreen(device, 'finance-accounts');
  await getButton(page, /^Credit card/).click();
  await captureScreen(device, 'finance-account');
  await getButton(page, 'Reconcile').click();
  await getField(page, 'Balance at your bank').fill('-420');
  await captureScreen(device, 'finance-reconcile');
});

test('Finance, editor', async ({ createDevice }) => {
  const device = await startFinance(createDevice, { includeRecords: true });
  const { page } = device;
  await startTransaction(page, '42.80', 'Groceries');
  await captureScreen(device, 'finance-editor', { allWidths: true });
  await getButton(page, /^Note None/).click();
  await captureScreen(device, 'finance-editor-note');
  await getButton(page, 'Done').click();
  await waitForSheetToClose(page);
  await getButton(page, 'Split').click();
  await getField(page, 'Amount of part 1').fill('30');
  await getField(page, 'Amount of part 2').fill('5');
  await getButton(page, 'Save expense').click();
  await captureScreen(device, 'finance-editor-split');
  await selectSegment(page, 'Transfer');
  await chooseOption(page, 'To', 'Savings');
  await captureScreen(device, 'finance-editor-transfer');
});

test('Finance, long text', async ({ createDevice }) => {
  const device = await startFinance(createDevice, { viewport: { width: 320, height: 693 } });
  const { page } = device;
  const categoryName = 'Household repairs and garden maintenance';
  await createFirstBudget(page, categoryName, '123456789');
  await startTransaction(page, '999999999.99', categoryName);
  await createFirstAccount(page, 'Joint account for the holiday cottage and everything in it');
  await captureScreen(device, 'finance-long-editor', { allWidths: true });
  await getButton(page, 'Save expense').click();
  await captureScreen(device, 'finance-long', { allWidths: true });
  await selectSegment(page, 'Transactions');
  await captureScreen(device, 'finance-long-transactions', { allWidths: true });
  await openTab(device, 'Home');
  await captureScreen(device, 'finance-long-home', { allWidths: true });
});

test('Finance, at twice the text size', async ({ createDevice }) => {
  const device = await startFinance(createDevice, {
    includeRecords: true,
    settings: { textScale: 2 },
  });
  await captureScreen(device, 'finance-large-text');
  await selectSegment(device.page, 'Transactions');
  await captureScreen(device, 'finance-large-text-transactions');
  await startTransaction(device.page, '42.80', 'Groceries');
  await captureScreen(device, 'finance-large-text-editor');
});
