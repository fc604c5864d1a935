import { addLocalDays } from '@daykeep/domain/dates';
import { getRecordFields, type RecordType } from '@daykeep/domain/records';
import {
  buildRepeatRule,
  createRepeatChoice,
  type RepeatFrequency,
} from '@daykeep/domain/recurrence';
import type { SampleContext } from './SampleContext';

type SampleBill = [
  title: string,
  amountCents: number,
  dayOffset: number,
  frequency: RepeatFrequency,
  categoryName?: string,
];

const BILLS: SampleBill[] = [
  ['Internet', 39_00, 0, 'monthly'],
  ['Music streaming', 10_99, 4, 'monthly', 'Fun'],
  ['Rent', 1_850_00, 20, 'monthly', 'Home'],
  ['Paycheck', 3_200_00, 20, 'monthly', 'Salary'],
  ['Bike insurance', 96_00, 47, 'yearly', 'Transport'],
];

/** Uses the accounts and categories of `addSampleFinance`. */
export function addSampleBills({ records, today }: SampleContext): void {
  const findId = (type: RecordType, name: string | undefined): string | undefined =>
    records.store
      .listLoadedEntries()
      .find((entry) => entry.type === type && getRecordFields(entry.record).name === name)?.record
      .id;

  for (const [title, amountCents, dayOffset, frequency, categoryName] of BILLS) {
    const startDate = addLocalDays(today, dayOffset);
    records.create('bill', {
      title,
      amountCents,
      startDate,
      type: categoryName === 'Salary' ? 'income' : 'expense',
      accountId: findId('account', 'Everyday') ?? '',
      categoryId: findId('category', categoryName),
      repeatRule: buildRepeatRule(createRepeatChoice(frequency, startDate), startDate),
    });
  }
}
