import { addLocalDays } from '@daykeep/domain/dates';
import type { SampleContext } from './SampleContext';

const TRIP_SAVINGS = [
  { daysAgo: 103, amount: 300 },
  { daysAgo: 72, amount: 250 },
  { daysAgo: 42, amount: 250 },
  { daysAgo: 18, amount: 180 },
  { daysAgo: 1, amount: 300 },
];

export async function addSampleGoals({ records, services, today }: SampleContext): Promise<void> {
  const booksGoal = records.create('goal', {
    title: 'Read 24 books',
    target: 24,
    unit: 'books',
    dueDate: `${today.slice(0, 4)}-12-31`,
    color: 'indigo',
  });
  records.create('goalEntry', { goalId: booksGoal.id, date: addLocalDays(today, -3), amount: 1 });

  const tripGoal = records.create('goal', {
    title: 'Lisbon trip',
    target: 2000,
    unit: services.locale.getSettings().currencyCode,
    dueDate: addLocalDays(today, 109),
    color: 'pink',
  });
  await records.store.forEachInBatches(TRIP_SAVINGS, ({ daysAgo, amount }) => {
    records.create('goalEntry', {
      goalId: tripGoal.id,
      date: addLocalDays(today, -daysAgo),
      amount,
    });
  });
}
