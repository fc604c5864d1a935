import type { TransactionFilter } from '@daykeep/domain/finance';
import {
  findLatestWithNote,
  findNoteSuggestions,
  findTransactions,
  getSuggestedValues,
  selectCategoriesByUse,
} from '@daykeep/state/finance';
import { setUpPhones, type FinancePhone } from './FinancePhone';

let phone: FinancePhone;
let foodId: string;
let savingsId: string;

beforeEach(async () => {
  ({ phone } = await setUpPhones());
  foodId = phone.addCategory('Food');
  savingsId = phone.addAccount('Savings');
  const splits = [
    { categoryId: foodId, amountCents: 20_00 },
    { categoryId: null, amountCents: 10_00 },
  ];
  phone.addTransaction(4_60, { note: 'Café Nord', categoryId: foodId, date: '2026-11-02' });
  phone.addTransaction(30_00, { note: 'Market', splits, date: '2026-12-24' });
  phone.addTransaction(50_00, {
    note: 'Top-up',
    type: 'transfer',
    destinationAccountId: savingsId,
    date: '2027-01-03',
  });
  phone.addTransaction(900_00, {
    note: 'Pay',
    type: 'income',
    categoryId: phone.addCategory('Bonus'),
  });
});

const findNotes = (filter: TransactionFilter, limit?: number) =>
  findTransactions(phone.state, filter, limit).map(({ note }) => note);

test.each<[TransactionFilter, string[]]>([
  [{ query: 'cafe' }, ['Café Nord']],
  [{ query: 'food' }, ['Market', 'Café Nord']],
  [{ query: 'food nord' }, ['Café Nord']],
  [{ query: 'savings' }, ['Top-up']],
  [{ query: '4.60' }, ['Café Nord']],
  [{ query: 'zebra' }, []],
  [{ kinds: ['income', 'transfer'] }, ['Pay', 'Top-up']],
  [{ categoryIds: [null] }, ['Market']],
  [{ startDate: '2026-12-24', endDate: '2027-01-03' }, ['Top-up', 'Market']],
  [{ minAmountCents: 30_00, maxAmountCents: 50_00 }, ['Top-up', 'Market']],
])('the filter %j finds %j', (filter, expectedNotes) => {
  expect(findNotes(filter)).toEqual(expectedNotes);
});

test('an account filter includes transfers into the account', () => {
  expect(findNotes({ accountIds: [savingsId] })).toEqual(['Top-up']);
});

test('a limit keeps the newest matches', () => {
  expect(findNotes({}, 1)).toEqual(['Pay']);
});

test('note suggestions come from transactions of the same type', () => {
  const suggestions = findNoteSuggestions(phone.state, 'a', 'expense');

  expect(suggestions.map(({ note }) => note)).toEqual(['Market', 'Café Nord']);
});

test('the latest transaction with the same note is suggested', () => {
  phone.addTransaction(5_10, { note: 'café nord' });

  expect(findLatestWithNote(phone.state, 'Cafe Nord ', 'expense')?.amountCents).toBe(5_10);
});

test('an archived account is not suggested', () => {
  const earlier = phone.addTransaction(1_00, { accountId: savingsId, categoryId: foodId });
  phone.records.update('account', savingsId, { archived: true });

  expect(getSuggestedValues(phone.state, earlier)).toEqual({ categoryId: foodId });
});

test('for an expense, used categories rank before unused ones and those of income', () => {
  phone.addCategory('Car');

  expect(selectCategoriesByUse(phone.state, 'expense').map(({ name }) => name)).toEqual([
    'Food',
    'Car',
    'Bonus',
  ]);
});
