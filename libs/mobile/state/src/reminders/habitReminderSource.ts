import { createHabitReminders } from '@daykeep/domain/reminders';
import {
  selectActiveHabits,
  selectCheckHistory,
  selectIsHabitChecked,
  setHabitChecked,
} from '../habits';
import { collectReminders, type ReminderSource } from './ReminderSource';

export const habitReminderSource: ReminderSource = {
  type: 'habit',
  recordTypes: ['habit', 'habitCheck'],

  listReminders: (state, reminderWindow) =>
    collectReminders(selectActiveHabits(state), (habit) =>
      createHabitReminders(habit, selectCheckHistory(state, habit.id), reminderWindow),
    ),

  isPending: (state, { sourceId, occurrenceKey }) =>
    selectActiveHabits(state).some(({ id }) => id === sourceId) &&
    !selectIsHabitChecked(state, sourceId, occurrenceKey),

  complete(records, { sourceId, occurrenceKey }) {
    if (records.get('habit', sourceId)) setHabitChecked(records, sourceId, occurrenceKey, true);
  },
};
