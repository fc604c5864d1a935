import { MINUTES_PER_UNIT } from '@daykeep/domain/calendar';
import { createTaskReminders, getCandidateDates } from '@daykeep/domain/reminders';
import { getDueDate } from '@daykeep/domain/tasks';
import { completeTask, selectOpenTasks } from '../tasks';
import { collectReminders, type ReminderSource } from './ReminderSource';

export const taskReminderSource: ReminderSource = {
  type: 'task',
  // The tasks of an archived project have no reminders.
  recordTypes: ['task', 'project'],

  listReminders(state, reminderWindow) {
    const { firstDate, lastDate } = getCandidateDates(reminderWindow, MINUTES_PER_UNIT.week);
    return collectReminders(selectOpenTasks(state), (task) => {
      if (!task.dueAt || !task.reminderOffsetsMin?.length) return [];
      const dueDate = getDueDate(task.dueAt);
      if (dueDate < firstDate || dueDate > lastDate) return [];
      return createTaskReminders(task, reminderWindow);
    });
  },

  isPending: (state, { sourceId, occurrenceKey }) =>
    selectOpenTasks(state).some(({ id, dueAt }) => id === sourceId && dueAt === occurrenceKey),

  complete(records, { sourceId, occurrenceKey }, now) {
    const task = records.get('task', sourceId);
    const isOtherOccurrence = task?.repeat !== undefined && task.dueAt !== occurrenceKey;
    if (!isOtherOccurrence) completeTask(records, sourceId, now);
  },
};
