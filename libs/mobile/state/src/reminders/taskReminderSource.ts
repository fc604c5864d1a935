import { MINUTES_PER_UNIT } from '@daykeep/domain/calendar';
import { createTaskReminders, getCandidateDates } from '@daykeep/domain/reminders';
import { getDueDate, type Task } from '@daykeep/domain/tasks';
import { createSelector } from '@reduxjs/toolkit';
import { completeTask, selectOpenTasks } from '../tasks';
import { collectReminders, memoizeByWindow, type ReminderSource } from './ReminderSource';

const selectTasksWithReminders = createSelector([selectOpenTasks], (tasks) =>
  tasks.filter(({ reminderOffsetsMin }) => reminderOffsetsMin?.length),
);

const listTaskReminders = memoizeByWindow((tasks: readonly Task[], reminderWindow) => {
  const { firstDate, lastDate } = getCandidateDates(reminderWindow, MINUTES_PER_UNIT.week);
  return collectReminders(tasks, (task) => {
    const dueDate = getDueDate(task.dueAt ?? '');
    if (dueDate < firstDate || dueDate > lastDate) return [];
    return createTaskReminders(task, reminderWindow);
  });
});

export const taskReminderSource: ReminderSource = {
  type: 'task',
  // The tasks of an archived project have no reminders.
  recordTypes: ['task', 'project'],

  listReminders: (state, reminderWindow) =>
    listTaskReminders(selectTasksWithReminders(state), reminderWindow),

  isPending: (state, { sourceId, occurrenceKey }) =>
    selectTasksWithReminders(state).some(
      ({ id, dueAt }) => id === sourceId && dueAt === occurrenceKey,
    ),

  complete(records, { sourceId, occurrenceKey }, now) {
    const task = records.get('task', sourceId);
    const isOtherOccurrence = task?.repeat !== undefined && task.dueAt !== occurrenceKey;
    if (!isOtherOccurrence) completeTask(records, sourceId, now);
  },
};
