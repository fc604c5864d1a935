import { addLocalMonths, getLocalMonth } from '@daykeep/domain/dates';
import type { ColorName } from '@daykeep/domain/records';
import { SeededRandom } from '../SeededRandom';
import type { SampleContext } from './SampleContext';

const EARLIER_MONTH_COUNT = 11;

const CATEGORIES: [name: string, icon: string, color: ColorName, limitCents: number | null][] = [
  ['Food', 'utensils', 'orange', 200_00],
  ['Groceries', 'shopping-basket', 'green', 450_00],
  ['Transport', 'tram-front', 'blue', 150_00],
  ['Fun', 'ticket', 'pink', 400_00],
  ['Home', 'house', 'indigo', null],
  ['Salary', 'briefcase', 'teal', null],
];

type SampleExpense = [day: number, categoryName: string, note: string, amountCents: number];

const CURRENT_EXPENSES: SampleExpense[] = [
  [2, 'Groceries', 'Supermarket', 88_40],
  [3, 'Food', 'Birthday dinner', 120_00],
  [4, 'Transport', 'Travel card', 45_00],
  [6, 'Fun', 'Concert tickets', 50_00],
  [7, 'Groceries', 'Supermarket', 55_10],
  [9, 'Food', 'Sushi with Sam', 76_50],
  [11, 'Transport', 'Taxi', 19_50],
  [11, 'Food', 'Lunch', 18_50],
  [12, 'Groceries', 'Farmers’ market', 42_80],
];

/** Each month varies these amounts. */
const EARLIER_EXPENSES: SampleExpense[] = [
  [3, 'Groceries', 'Supermarket', 140_00],
  [4, 'Transport', 'Travel card', 90_00],
  [8, 'Food', 'Dinner out', 110_00],
  [13, 'Fun', 'Cinema and drinks', 170_00],
  [17, 'Groceries', 'Farmers’ market', 120_00],
  [22, 'Food', 'Lunch', 35_00],
];

export async function addSampleFinance({ records, today }: SampleContext): Promise<void> {
  const random = new SeededRandom(2027);
  const currentMonth = getLocalMonth(today);
  const firstMonth = addLocalMonths(currentMonth, -EARLIER_MONTH_COUNT);
  const createAccount = (name: string, openingBalanceCents: number): string =>
    records.create('account', { name, openingBalanceCents }).id;
  const everydayId = createAccount('Everyday', 1_850_00);
  const savingsId = createAccount('Savings', 2_400_00);
  const cardId = createAccount('Credit card', -310_00);

  const categoryIds: Record<string, string> = {};
  for (const [name, icon, color, limitCents] of CATEGORIES) {
    const categoryId = records.create('category', { name, icon, color }).id;
    categoryIds[name] = categoryId;
    if (limitCents) records.create('budget', { categoryId, month: firstMonth, limitCents });
  }

  function getDate(month: string, day: number): string {
    const date = `${month}-${String(day).padStart(2, '0')}`;
    return date < today ? date : today;
  }

  function addEntry(
    type: 'income' | 'expense' | 'refund',
    month: string,
    [day, categoryName, note, amountCents]: SampleExpense,
  ): void {
    const accountId = categoryName === 'Fun' ? cardId : everydayId;
    const categoryId = categoryIds[categoryName];
    const date = getDate(month, day);
    records.create('transaction', { type, accountId, categoryId, date, note, amountCents });
  }

  function addEarlierMonth(month: string): void {
    const transfer = { type: 'transfer', accountId: everydayId, date: getDate(month, 26) } as const;
    addEntry('income', month, [1, 'Salary', 'Pay', 3_200_00]);
    addEntry('expense', month, [1, 'Home', 'Rent', 1_850_00]);
    for (const [day, categoryName, note, typicalCents] of EARLIER_EXPENSES) {
      const amountCents = Math.round((typicalCents * (70 + random.getInteger(70))) / 100);
      addEntry('expense', month, [day, categoryName, note, amountCents]);
    }
    addEntry('refund', month, [19, 'Groceries', 'Bottle deposit', 4_25]);
    records.create('transaction', {
      ...transfer,
      destinationAccountId: savingsId,
      amountCents: 300_00,
    });
    records.create('transaction', {
      ...transfer,
      destinationAccountId: cardId,
      amountCents: 170_00,
    });
    records.create('transaction', {
      type: 'expense',
      accountId: everydayId,
      date: getDate(month, 27),
      note: 'Department store',
      amountCents: 96_00,
      splits: [
        { categoryId: categoryIds.Groceries ?? null, amountCents: 61_00 },
        { categoryId: categoryIds.Home ?? null, amountCents: 35_00 },
      ],
    });
  }

  const earlierMonths = Array.from({ length: EARLIER_MONTH_COUNT }, (_, index) =>
    addLocalMonths(firstMonth, index),
  );
  await records.store.forEachInBatches(earlierMonths, addEarlierMonth);
  addEntry('income', currentMonth, [1, 'Salary', 'Pay', 3_200_00]);
  CURRENT_EXPENSES.forEach((expense) => addEntry('expense', currentMonth, expense));
}
