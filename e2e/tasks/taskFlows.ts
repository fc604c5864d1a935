import { expect, type Locator, type Page } from '@playwright/test';

export function getTaskCheckbox(page: Page, title: string): Locator {
  return page.getByRole('checkbox', { name: title, exact: true });
}

/** The part of a row that opens the editor. Its name is the title, then the details. */
export function getTaskRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export function getAddBar(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Add a task' });
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function addTask(page: Page, text: string): Promise<void> {
  await getAddBar(page).fill(text);
  await getAddBar(page).press('Enter');
  await expect(getAddBar(page)).toHaveValue('');
}

/** Starts and ends on Tasks. */
export async function addProject(page: Page, name: string): Promise<void> {
  await pressButton(page, 'New project');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save project');
  await expect(page.getByRole('button', { name: `${name}, No tasks` })).toBeVisible();
}

export function openProject(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) }).click();
}
