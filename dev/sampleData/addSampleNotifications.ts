import { addLocalDays, parseLocalDate } from '@daykeep/domain/dates';
import type { SampleContext } from './SampleContext';

/** Each `title` is that of a sample record. */
const SAMPLE_NOTIFICATIONS = [
  {
    sourceType: 'task',
    title: 'Pay water bill',
    body: 'Due at the end of the day',
    daysAgo: 2,
    time: '09:00',
    read: true,
  },
  {
    sourceType: 'habit',
    title: 'Spanish',
    body: 'Time for your habit',
    daysAgo: 1,
    time: '19:30',
    read: false,
  },
  {
    sourceType: 'task',
    title: 'Book flights',
    body: 'Due at the end of the day',
    daysAgo: 1,
    time: '08:00',
    read: true,
  },
  {
    sourceType: 'task',
    title: 'Order a new monitor',
    body: 'Due at noon',
    daysAgo: 8,
    time: '08:00',
    read: true,
  },
];

export async function addSampleNotifications({ records, today }: SampleContext): Promise<void> {
  const entries = records.store.listLoadedEntries();
  await records.store.forEachInBatches(SAMPLE_NOTIFICATIONS, ({ daysAgo, time, ...fields }) => {
    const source = entries.find(
      ({ type, record }) => type === fields.sourceType && record.title === fields.title,
    );
    records.create('notification', {
      ...fields,
      sourceId: source?.record.id ?? null,
      firedAt: parseLocalDate(addLocalDays(today, -daysAgo), time).toISOString(),
    });
  });
}
