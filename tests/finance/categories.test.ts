import type { Category } from '@daykeep/domain/finance';
import {
  deleteCategory,
  mergeCategory,
  saveCategoryEdits,
  selectCategory,
} from '@daykeep/state/finance';
import { setUpPhones, type FinancePhone } from './FinancePhone';

let phone: FinancePhone;
let otherPhone: FinancePhone;
let synchronizePhones: () => Promise<void>;
let foodId: string;
let cafeId: string;

beforeEach(async () => {
  ({ phone, otherPhone, synchronizePhones } = await setUpPhones());
  foodId = phone.addCategory('Food');
  cafeId = phone.addCategory('Cafe');
  phone.addTransaction(10_00, { categoryId: foodId });
  phone.addTransaction(3_00, { categoryId: cafeId });
});

async function addDuplicateFood(): Promise<void> {
  otherPhone.addTransaction(5_00, { categoryId: otherPhone.addCategory('FOOD') });
  await synchronizePhones();
}

test('a name that differs in case and spaces finds the existing category', () => {
  expect(phone.addCategory('food ')).toBe(foodId);
});

test('the same name created on two phones is one category', async () => {
  await addDuplicateFood();

  expect(otherPhone.getSpendingByName()).toEqual({ Food: 15_00, Cafe: 3_00 });
});

test('a rename keeps duplicates together', async () => {
  await addDuplicateFood();

  saveCategoryEdits(phone.records, phone.state, selectCategory(phone.state, foodId) as Category, {
    name: 'Meals',
  });

  expect(phone.getSpendingByName()).toEqual({ Meals: 15_00, Cafe: 3_00 });
});

test('a delete removes duplicates too', async () => {
  await addDuplicateFood();

  deleteCategory(phone.records, phone.state, foodId);

  expect(phone.getSpendingByName()).toEqual({ none: 15_00, Cafe: 3_00 });
});

test('duplicates share the latest limit', async () => {
  phone.setLimit(foodId, 200_00);
  otherPhone.setLimit(otherPhone.addCategory('food'), 250_00);

  await synchronizePhones();

  expect(phone.getSummary().totalBudget?.limitCents).toBe(250_00);
});

test('a merge writes one record', async () => {
  await synchronizePhones();

  mergeCategory(phone.records, phone.state, cafeId, foodId);

  expect(phone.records.store.getPendingCount()).toBe(1);
  expect(phone.getSpendingByName()).toEqual({ Food: 13_00 });
});

test.each([
  ['merge', () => mergeCategory(phone.records, phone.state, cafeId, foodId)],
  ['delete', () => deleteCategory(phone.records, phone.state, cafeId)],
])('a %s can be undone', (_name, write) => {
  const undo = write();

  undo();

  expect(phone.getSpendingByName()).toEqual({ Food: 10_00, Cafe: 3_00 });
});

test('opposite merges on two phones end in the older category', async () => {
  await synchronizePhones();
  mergeCategory(phone.records, phone.state, cafeId, foodId);
  mergeCategory(otherPhone.records, otherPhone.state, foodId, cafeId);

  await synchronizePhones();

  expect([phone.getSpendingByName(), otherPhone.getSpendingByName()]).toEqual([
    { Food: 13_00 },
    { Food: 13_00 },
  ]);
});

test('a limit set after a merge replaces the sum of both limits from its month on', () => {
  phone.setLimit(foodId, 200_00, '2026-12');
  phone.setLimit(cafeId, 50_00, '2026-12');
  mergeCategory(phone.records, phone.state, cafeId, foodId);

  phone.setLimit(foodId, 220_00);

  expect(phone.getSummary('2026-12').totalBudget?.limitCents).toBe(250_00);
  expect(phone.getSummary().totalBudget?.limitCents).toBe(220_00);
});
