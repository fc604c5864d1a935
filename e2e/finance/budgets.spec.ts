import { synchronizeDevices } from '../support/flows';
import { expect, test } from '../support/test';
import {
  chooseFromMenu,
  createFirstBudget,
  getButton,
  getField,
  startFinance,
} from './financeFlows';

test('a changed limit carries forward and leaves earlier months alone', async ({
  createDevice,
}) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await getButton(page, 'Edit').click();
  await getButton(page, 'Food $200.00').click();
  await getField(page, 'Monthly limit').fill('260');
  await getButton(page, 'Save budget').click();
  await getButton(page, 'Back to Finance').click();

  await getButton(page, 'Next month').click();
  await expect(getButton(page, /^Food, .* of \$260\.00/)).toBeVisible();
  await getButton(page, 'Previous month').click();
  await getButton(page, 'Previous month').click();
  await expect(getButton(page, /^Food, .* of \$200\.00/)).toBeVisible();
});

test('a renamed category keeps its spending', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await chooseFromMenu(page, 'Finance menu', 'Categories');
  await getButton(page, /^Food \d/).click();

  await getField(page, 'Category name').fill('Eating out');
  await getButton(page, 'Save category').click();
  await getButton(page, 'Back to Finance').click();

  await expect(getButton(page, /^Eating out, −\$15\.00/)).toBeVisible();
});

test('a merge adds up the spending and the limits', async ({ createDevice }) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await chooseFromMenu(page, 'Finance menu', 'Categories');
  await getButton(page, /^Food \d/).click();

  await getButton(page, /^Merge into another category/).click();
  await page.getByRole('radio', { name: 'Groceries' }).click();
  await getButton(page, 'Back to Finance').click();

  await expect(getButton(page, /^Groceries, .* \$401\.30 of \$650\.00/)).toBeVisible();
});

test('deleting a category in use explains the result and can be undone', async ({
  createDevice,
}) => {
  const { page } = await startFinance(createDevice, { includeRecords: true });
  await chooseFromMenu(page, 'Finance menu', 'Categories');
  await getButton(page, /^Food \d/).click();

  await getButton(page, 'Delete category').click();
  await expect(page.getByText(/Its 25 transactions will stay, under “No category”/)).toBeVisible();
  await getButton(page, 'Delete category').last().click();
  await expect(getButton(page, 'New category')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Food 25 transactions')).toBeVisible();
});

test('a category created on two offline devices becomes one, with the later limit', async ({
  createDevice,
  mailbox,
}) => {
  const first = await startFinance(createDevice, { mailbox });
  const second = await startFinance(createDevice, { mailbox });
  await first.setOffline(true);
  await second.setOffline(true);
  await createFirstBudget(first.page, 'Food', '200');
  await createFirstBudget(second.page, 'food ', '250');

  await first.setOffline(false);
  await second.setOffline(false);
  await synchronizeDevices(first, second, first);

  await expect(getButton(first.page, /^food, /i)).toHaveAccessibleName(/^Food, \$250\.00 left/);
  await expect(getButton(second.page, /^food, /i)).toHaveAccessibleName(/^Food, \$250\.00 left/);
});
