import {
  deleteCategory,
  mergeCategory,
  selectAccountBalances,
  selectAccounts,
  selectCategory,
  selectCategoryIndex,
  selectNetWorthCents,
} from '@daykeep/state/finance';
import fc from 'fast-check';
import { setUpPhones, type FinancePhone, type PhonePair } from './FinancePhone';

const RUN_PARAMETERS = { seed: 2027, numRuns: 40 };
const MONTHS = ['2026-11', '2026-12', '2027-01'];

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'create',
    'create',
    'create',
    'edit',
    'delete',
    'addCategory',
    'mergeCategory',
    'deleteCategory',
    'synchronize',
  ),
  kind: fc.constantFrom('expense', 'income', 'refund', 'transfer', 'split', 'adjustment'),
  isOnOtherPhone: fc.boolean(),
  month: fc.constantFrom(...MONTHS),
  amountCents: fc.integer({ min: 2, max: 99_999_999_999 }),
  categoryName: fc.constantFrom('Food', 'food ', 'Rent', 'Fun', 'Car'),
  firstIndex: fc.nat(50),
  secondIndex: fc.nat(50),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const pickId = (records: readonly { id: string }[], index: number) =>
  records[index % records.length]?.id;
const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

function createFields(
  phone: FinancePhone,
  { kind, month, amountCents, firstIndex, secondIndex }: Step,
) {
  const accounts = selectAccounts(phone.state);
  const categories = phone.phone.listRecords('category');
  const categoryId = pickId(categories, firstIndex) ?? null;
  const fields = {
    accountId: pickId(accounts, secondIndex) ?? '',
    date: `${month}-15`,
    amountCents,
  };
  switch (kind) {
    case 'transfer':
      return { ...fields, type: kind, destinationAccountId: pickId(accounts, secondIndex + 1) };
    case 'adjustment':
      return { ...fields, type: 'expense' as const, isAdjustment: true };
    case 'split': {
      const otherPart = { categoryId: pickId(categories, secondIndex) ?? null, amountCents: 1 };
      return {
        ...fields,
        type: 'expense' as const,
        splits: [{ categoryId, amountCents: amountCents - 1 }, otherPart],
      };
    }
    default:
      return { ...fields, type: kind, categoryId };
  }
}

async function applyStep(phones: PhonePair, step: Step): Promise<void> {
  const phone = step.isOnOtherPhone ? phones.otherPhone : phones.phone;
  const { records, state } = phone;
  const transactionId = pickId(phone.phone.listRecords('transaction'), step.firstIndex);
  const { categories } = selectCategoryIndex(state);
  const sourceId = pickId(categories, step.firstIndex);
  const targetId = pickId(categories, step.secondIndex);
  const { action } = step;
  if (action === 'create') records.create('transaction', createFields(phone, step));
  if (action === 'edit' && transactionId)
    records.put('transaction', transactionId, createFields(phone, step));
  if (action === 'delete' && transactionId) records.remove('transaction', transactionId);
  if (action === 'addCategory') phone.addCategory(step.categoryName);
  if (action === 'deleteCategory' && sourceId) deleteCategory(records, state, sourceId);
  if (action === 'mergeCategory' && sourceId && targetId && sourceId !== targetId) {
    mergeCategory(records, state, sourceId, targetId);
  }
  if (action === 'synchronize') await phones.synchronizePhones();
}

/** Runs `checkPhone` after every step of random edits and pulls on two phones. */
function assertAfterEveryStep(
  checkPhone: (phone: FinancePhone, step: Step) => void,
): Promise<void> {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const phones = await setUpPhones();
    phones.phone.addCategory('Food');
    phones.phone.addCategory('Rent');
    await phones.synchronizePhones();
    for (const step of steps) {
      await applyStep(phones, step);
      checkPhone(phones.phone, step);
      checkPhone(phones.otherPhone, step);
    }
  });
  return fc.assert(property, RUN_PARAMETERS);
}

/** Computed from the stored records, without the aggregates under test. */
function recomputeBalance(phone: FinancePhone, accountId: string): number {
  const changes = phone.phone
    .listRecords('transaction')
    .map(({ type, amountCents, ...transaction }) => {
      if (transaction.destinationAccountId === accountId) return amountCents;
      if (transaction.accountId !== accountId) return 0;
      return type === 'income' || type === 'refund' ? amountCents : -amountCents;
    });
  return (phone.records.get('account', accountId)?.openingBalanceCents ?? 0) + sumValues(changes);
}

function recomputeMonth(phone: FinancePhone, month: string) {
  const totals = { incomeCents: 0, spendingById: {} as Record<string, number> };
  for (const transaction of phone.phone.listRecords('transaction')) {
    const { type, date, isAdjustment, splits } = transaction;
    if (!date.startsWith(month) || type === 'transfer' || isAdjustment) continue;
    for (const { categoryId, amountCents } of splits ?? [transaction]) {
      const id = selectCategory(phone.state, categoryId)?.id ?? 'none';
      if (type === 'income') totals.incomeCents += amountCents;
      else
        totals.spendingById[id] =
          (totals.spendingById[id] ?? 0) + (type === 'refund' ? -amountCents : amountCents);
    }
  }
  return totals;
}

test('a transfer never changes net worth', () =>
  assertAfterEveryStep((phone, step) => {
    const expectedCents = selectNetWorthCents(phone.state);

    phone.records.create('transaction', createFields(phone, { ...step, kind: 'transfer' }));

    expect(selectNetWorthCents(phone.state)).toBe(expectedCents);
  }));

test('category totals add up to the month’s spending', () =>
  assertAfterEveryStep((phone, { month }) => {
    const { spendingByCategory, spendingCents } = phone.getSummary(month);

    expect(sumValues(spendingByCategory.map(({ amountCents }) => amountCents))).toBe(spendingCents);
  }));

test('memoized totals equal a plain recomputation', () =>
  assertAfterEveryStep((phone) => {
    for (const { account, balanceCents } of selectAccountBalances(phone.state)) {
      expect(balanceCents).toBe(recomputeBalance(phone, account.id));
    }
    for (const month of MONTHS) {
      const { incomeCents, spendingByCategory } = phone.getSummary(month);
      const spendingById = Object.fromEntries(
        spendingByCategory.map(({ category, amountCents }) => [
          category?.id ?? 'none',
          amountCents,
        ]),
      );
      expect({ incomeCents, spendingById }).toEqual(recomputeMonth(phone, month));
    }
  }));
