import { openTab, unlockApp } from '../support/flows';
import { expect, test } from '../support/test';
import {
  chooseFromMenu,
  chooseOption,
  createFirstAccount,
  getButton,
  getField,
  getFigure,
  selectSegment,
  startFinance,
  startTransaction,
  submitNewCategory,
  waitForSheetToClose,
} from './financeFlows';

test('the first account and category are created inside the editor, and survive a restart', async ({
  createDevice,
}) => {
  const device = await startFinance(createDevice);
  const { page } = device;

  await startTransaction(page, '4.6');
  await getButton(page, 'New category').click();
  await submitNewCategory(page, 'Coffee');
  await createFirstAccount(page, 'Cash', '50');
  await getButton(page, 'Save expense').click();
  await expect(getFigure(page, 'Month total')).toContainText('−$4.60');
  await device.reload();
  await unlockApp(device);
  await openTab(device, 'Finance');
  await selectSegment(page, 'Accounts');

  await expect(getButton(page, 'Cash $45.40')).toBeVisible();
});

test('a repeat expense takes the amount and three taps, and updates Home', async ({
  createDevice,
}) => {
  const device = await startFinance(createDevice, { includeRecords: true });

  await startTransaction(device.page, '84.2', 'Groceries');
  await expect(device.page.getByText('Groceries will have $179.50 left')).toBeVisible();
  await getButton(device.page, 'Save expense').click();
  await openTab(device, 'Home');

  await expect(
    getButton(device.page, 'Budget left in January, $600.00, $30.00 a day for 20 days'),
  ).toBeVisible();
});

test('a pasted amount is read whatever its separators', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice);
  await getButton(page, 'Add transaction').click();

  await getField(page, 'Amount').fill('2.450,75 €');

  await expect(getField(page, 'Amount')).toHaveValue('2450.75');
});

test('in a German locale 4,60 stays 4,60 through two saves', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice, { locale: 'de-DE' });
  await selectSegment(page, 'Transactions');
  await startTransaction(page, '4,60');
  await createFirstAccount(page, 'Giro');
  await getButton(page, 'Save expense').click();

  await getButton(page, /^Expense .* −4,60/).click();
  await expect(getField(page, 'Amount')).toHaveValue('4,60');
  await getButton(page, 'Save expense').click();

  await expect(getButton(page, /^Expense .* −4,60/)).toBeVisible();
});

test('a transfer needs two accounts and is not spending', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await startTransaction(page, '75');
  await selectSegment(page, 'Transfer');
  await chooseOption(page, 'To', 'Everyday');
  await getButton(page, 'Save transfer').click();
  await expect(page.getByText('Choose two different accounts.')).toBeVisible();

  await chooseOption(page, 'To', 'Savings');
  await getButton(page, 'Save transfer').click();

  await expect(getFigure(page, 'Month total')).toContainText('+$2,684.20');
  await selectSegment(page, 'Accounts');
  await expect(getButton(page, 'Savings $5,775.00')).toBeVisible();
});

test('a split must add up, and each part counts toward its own budget', async ({
  createDevice,
}) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await startTransaction(page, '50', 'Groceries');
  await getButton(page, 'Split').click();
  await chooseOption(page, 'Part 2', 'Fun');
  await getField(page, 'Amount of part 1').fill('30');
  await getField(page, 'Amount of part 2').fill('5');
  await getButton(page, 'Save expense').click();
  await expect(page.getByText('The parts must add up to the amount.')).toBeVisible();

  await getButton(page, 'Assign the rest').click();
  await getButton(page, 'Save expense').click();

  await expect(getButton(page, /^Groceries, \$233\.70 left/)).toBeVisible();
  await expect(getButton(page, /^Fun, \$330\.00 left/)).toBeVisible();
});

test('a refund of an expense restores its budget and is not income', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await selectSegment(page, 'Transactions');
  await getButton(page, /^Lunch/).click();

  await chooseFromMenu(page, 'Transaction menu', 'Record a refund');
  await getButton(page, 'Save refund').click();
  await selectSegment(page, 'Budgets');

  await expect(getButton(page, /^Food, \$3\.50 left/)).toBeVisible();
  await expect(getFigure(page, 'Income')).toContainText('$3,200.00');
});

test('an earlier note brings its category and account', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await startTransaction(page, '20');

  await getButton(page, /^Note None/).click();
  await getField(page, 'Note').fill('concert tickets');
  await getButton(page, 'Done').click();
  await waitForSheetToClose(page);

  await expect(page.getByRole('radio', { name: 'Fun' })).toBeChecked();
  await expect(getButton(page, 'Account Credit card')).toBeVisible();
});

test('a failed save says so and keeps the amount', async ({ createDevice }) => {
  const device = await startFinance(createDevice, { includeRecords: true });
  await startTransaction(device.page, '12');
  await device.setWritesFailing(true);

  await getButton(device.page, 'Save expense').click();

  await expect(device.page.getByText(/^Couldn’t save/)).toBeVisible();
  await expect(getField(device.page, 'Amount')).toHaveValue('12');
});

test('a small phone shows the account, date and note above the keypad', async ({
  createDevice,
}) => {
  const viewport = { width: 320, height: 693 };
  const { page } = await startFinance(createDevice, { includeRecords: true, viewport });

  await startTransaction(page, '42.80', 'Groceries');

  for (const name of ['Account Everyday', 'Date Today', 'Note None']) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 0.95 });
  }
});
