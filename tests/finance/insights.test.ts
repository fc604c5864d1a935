import { selectMonthlyTrend } from '@daykeep/state/insights';
import { setUpPhones } from './FinancePhone';

test('the trend covers the 12 months up to this one', async () => {
  const { phone } = await setUpPhones();

  const months = selectMonthlyTrend(phone.state).map(({ month }) => month);

  expect([months.length, months[0], months[11]]).toEqual([12, '2026-02', '2027-01']);
});

test('net worth carries forward what happened before the first month', async () => {
  const { phone } = await setUpPhones();
  phone.addTransaction(30_00, { date: '2024-05-01' });
  phone.addTransaction(50_00, { date: '2026-12-31', type: 'income' });
  phone.addTransaction(5_00);

  expect(selectMonthlyTrend(phone.state).slice(-3)).toEqual([
    { month: '2026-11', incomeCents: 0, spendingCents: 0, netWorthCents: 70_00 },
    { month: '2026-12', incomeCents: 50_00, spendingCents: 0, netWorthCents: 120_00 },
    { month: '2027-01', incomeCents: 0, spendingCents: 5_00, netWorthCents: 115_00 },
  ]);
});

test('a transfer leaves the trend unchanged', async () => {
  const { phone } = await setUpPhones();

  phone.addTransaction(40_00, { type: 'transfer', destinationAccountId: phone.addAccount('Cash') });

  expect(selectMonthlyTrend(phone.state)[11]).toMatchObject({
    spendingCents: 0,
    netWorthCents: 100_00,
  });
});

test('net worth leaves out a deleted account', async () => {
  const { phone } = await setUpPhones();
  const accountId = phone.addAccount('Cash', 20_00);
  phone.addTransaction(5_00, { accountId });

  phone.records.remove('account', accountId);

  expect(selectMonthlyTrend(phone.state)[11]?.netWorthCents).toBe(100_00);
});
