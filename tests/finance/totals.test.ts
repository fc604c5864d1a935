import { getAdjustmentFields } from '@daykeep/domain/finance';
import {
  selectAccountBalanceCents,
  selectAccountBalanceOnDate,
  selectNetWorthCents,
} from '@daykeep/state/finance';
import { setUpPhones, type FinancePhone } from './FinancePhone';

let phone: FinancePhone;
let categoryId: string;

beforeEach(async () => {
  ({ phone } = await setUpPhones());
  categoryId = phone.addCategory('Food');
});

const getLimits = (...months: string[]) =>
  months.map((month) => phone.getSummary(month).totalBudget?.limitCents);

test('a balance is the opening balance plus income less expenses of all months', () => {
  phone.addTransaction(50_00, { type: 'income', date: '2025-06-01' });
  phone.addTransaction(20_00);

  expect(selectAccountBalanceCents(phone.state, phone.accountId)).toBe(130_00);
});

test('the balance on a date leaves out later transactions', () => {
  phone.addTransaction(20_00);
  phone.addTransaction(5_00, { date: '2027-01-13' });
  phone.addTransaction(7_00, { date: '2027-03-01' });

  expect(selectAccountBalanceOnDate(phone.state, phone.accountId, '2027-01-12')).toBe(80_00);
});

test('19.99, 0.29 and 1.15 leave exactly 0 of 21.43', () => {
  phone.setLimit(categoryId, 21_43);
  [19_99, 29, 1_15].forEach((cents) => phone.addTransaction(cents, { categoryId }));

  expect(phone.getSummary().totalBudget?.remainingCents).toBe(0);
});

test('spending without a budget does not reduce the budget left', () => {
  phone.setLimit(categoryId, 200_00);
  phone.addTransaction(900_00);

  expect(phone.getSummary().totalBudget?.remainingCents).toBe(200_00);
});

test('the daily series separate budgeted spending from all spending', () => {
  phone.setLimit(categoryId, 200_00);
  phone.addTransaction(3_00, { categoryId, date: '2027-01-31' });
  phone.addTransaction(4_00, { date: '2027-01-31' });

  const { spendingCentsByDay, budgetedCentsByDay } = phone.getSummary();

  expect([spendingCentsByDay[30], budgetedCentsByDay[30]]).toEqual([7_00, 3_00]);
});

test('a refund reduces spending and is not income', () => {
  phone.addTransaction(30_00, { categoryId });
  phone.addTransaction(12_00, { categoryId, type: 'refund' });

  expect(phone.getSummary()).toMatchObject({ spendingCents: 18_00, incomeCents: 0 });
});

test.each([75_00, 140_00])('an adjustment to %i changes only the balance', (bankBalanceCents) => {
  phone.addTransaction(0, getAdjustmentFields(100_00, bankBalanceCents) ?? {});

  expect(selectNetWorthCents(phone.state)).toBe(bankBalanceCents);
  expect(phone.getSummary()).toMatchObject({ spendingCents: 0, incomeCents: 0 });
});

test('a limit holds from its month until the next record', () => {
  phone.setLimit(categoryId, 200_00, '2026-11');
  phone.setLimit(categoryId, 250_00, '2027-01');

  expect(getLimits('2026-10', '2026-12', '2027-01', '2028-05')).toEqual([
    undefined,
    200_00,
    250_00,
    250_00,
  ]);
});

test('a removed budget stays in earlier months', () => {
  phone.setLimit(categoryId, 200_00, '2026-11');
  phone.setLimit(categoryId, null, '2027-01');

  expect(getLimits('2026-12', '2027-01')).toEqual([200_00, undefined]);
});

test('a deleted account leaves net worth, and its expenses stay spending', () => {
  const accountId = phone.addAccount('Card', -40_00);
  phone.addTransaction(10_00, { accountId });

  phone.records.remove('account', accountId);

  expect(selectNetWorthCents(phone.state)).toBe(100_00);
  expect(phone.getSummary().spendingCents).toBe(10_00);
});
