import { addLocalDays } from '@daykeep/domain/dates';
import type { RecordInput } from '@daykeep/domain/records';
import type { SampleContext } from './SampleContext';

const HISTORY_DAY_COUNT = 160;

interface SampleHabit extends Pick<RecordInput<'habit'>, 'title' | 'icon' | 'color'> {
  reminderTime?: string;
  streak: number;
  isCheckedToday: boolean;
}

const SAMPLE_HABITS: SampleHabit[] = [
  { title: 'Read', icon: 'book-open', color: 'indigo', streak: 12, isCheckedToday: true },
  { title: 'Walk', icon: 'footprints', color: 'green', streak: 4, isCheckedToday: true },
  { title: 'Water', icon: 'glass-water', color: 'blue', streak: 21, isCheckedToday: false },
  {
    title: 'Spanish',
    icon: 'languages',
    color: 'orange',
    reminderTime: '19:30',
    streak: 3,
    isCheckedToday: false,
  },
];

export async function addSampleHabits({ records, today }: SampleContext): Promise<void> {
  await records.store.forEachInBatches(SAMPLE_HABITS, ({ streak, isCheckedToday, ...fields }) => {
    const habit = records.create('habit', { ...fields, frequency: 'daily' });
    const firstDaysAgo = isCheckedToday ? 0 : 1;
    const missedDaysAgo = firstDaysAgo + streak;
    for (let daysAgo = firstDaysAgo; daysAgo < HISTORY_DAY_COUNT; daysAgo++) {
      const isOlderDayChecked = daysAgo > missedDaysAgo && (daysAgo * daysAgo + streak) % 11 > 2;
      if (daysAgo < missedDaysAgo || isOlderDayChecked) {
        records.create('habitCheck', { habitId: habit.id, date: addLocalDays(today, -daysAgo) });
      }
    }
  });
}
