import { expect, type Locator, type Page } from '@playwright/test';
import type { Device } from '../support/Device';
import { openTab, startApp, type StartOptions } from '../support/flows';

type FinanceView = 'Budgets' | 'Transactions' | 'Accounts';

export async function startFinance(
  createDevice: Parameters<typeof startApp>[0],
  options?: StartOptions,
): Promise<Device> {
  const device = await startApp(createDevice, options);
  await openTab(device, 'Finance');
  return device;
}

/** A string matches the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getFigure(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function selectSegment(
  page: Page,
  name: FinanceView | 'Expense' | 'Income' | 'Transfer' | 'Refund',
): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function typeOnKeypad(page: Page, amount: string): Promise<void> {
  for (const key of amount) await getButton(page, /\d/.test(key) ? key : 'Decimal point').click();
}

export async function waitForSheetToClose(page: Page): Promise<void> {
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Opens a picker row and chooses the option whose name starts with `optionName`. */
export async function chooseOption(
  page: Page,
  rowTitle: string,
  optionName: string,
): Promise<void> {
  const row = getButton(page, new RegExp(`^${rowTitle}(?! menu)\\b`));
  await row.click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: new RegExp(`^${optionName}`) })
    .click();
  await expect(row).toContainText(optionName);
}

export async function chooseFromMenu(
  page: Page,
  menuName: string,
  actionName: string,
): Promise<void> {
  await getButton(page, menuName).click();
  await getButton(page, new RegExp(`^${actionName}`)).click();
}

/** Fills the sheet that the editor's Account row opens while there is no account. */
export async function createFirstAccount(
  page: Page,
  name: string,
  openingBalance = '',
): Promise<void> {
  await getButton(page, /^Account Add an account/).click();
  await getField(page, 'Account name').fill(name);
  await getField(page, 'Opening balance').fill(openingBalance);
  await getButton(page, 'Add account').click();
  await waitForSheetToClose(page);
}

export async function submitNewCategory(page: Page, name: string): Promise<void> {
  await getField(page, 'Category name').fill(name);
  await getButton(page, 'Add category').click();
  await waitForSheetToClose(page);
}

/** Starts from Finance with no categories. */
export async function createFirstBudget(
  page: Page,
  categoryName: string,
  limit: string,
): Promise<void> {
  await getButton(page, 'Set a budget').click();
  await getButton(page, /^Category/).click();
  await submitNewCategory(page, categoryName);
  await getField(page, 'Monthly limit').fill(limit);
  await getButton(page, 'Save budget').click();
}

export async function startTransaction(
  page: Page,
  amount: string,
  categoryName?: string,
): Promise<void> {
  await getButton(page, 'Add transaction').click();
  await typeOnKeypad(page, amount);
  if (categoryName) await page.getByRole('radio', { name: categoryName, exact: true }).click();
}
