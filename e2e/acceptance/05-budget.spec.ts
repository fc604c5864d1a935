import {
  createFirstAccount,
  createFirstBudget,
  getButton,
  getFigure,
  startFinance,
  startTransaction,
} from '../finance/financeFlows';
import { expect, test } from '../support/test';

test('expenses of 120 and 95 against a Food budget of 200 leave −15 in red', async ({
  createDevice,
}) => {
  const { page } = await startFinance(createDevice);
  await createFirstBudget(page, 'Food', '200');

  await startTransaction(page, '120', 'Food');
  await createFirstAccount(page, 'Everyday');
  await getButton(page, 'Save expense').click();
  await startTransaction(page, '95', 'Food');
  await getButton(page, 'Save expense').click();

  await expect(getFigure(page, 'Budget left').getByText('−$15.00')).toHaveCSS(
    'color',
    'rgb(220, 38, 38)',
  );
  await expect(
    getButton(page, /^Food, −\$15\.00, \$215\.00 of \$200\.00 · over budget/),
  ).toBeVisible();
});
