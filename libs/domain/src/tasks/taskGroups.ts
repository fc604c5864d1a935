import { toLocalDate } from '../dates';
import { getDueDate, isOverdue } from './dueDate';
import { findPartitionIndex } from './findPartitionIndex';
import type { Task } from './records';

export type DueGroup = 'overdue' | 'today' | 'upcoming' | 'noDate';

/** `tasks` must be in the order of `compareOpenTasks`. */
export function groupTasksByDue(tasks: readonly Task[], today: string): Record<DueGroup, Task[]> {
  const todayIndex = findPartitionIndex(tasks, ({ dueAt }) => !dueAt || !isOverdue(dueAt, today));
  const upcomingIndex = findPartitionIndex(
    tasks,
    ({ dueAt }) => !dueAt || getDueDate(dueAt) > today,
  );
  const noDateIndex = findPartitionIndex(tasks, ({ dueAt }) => !dueAt);
  return {
    overdue: tasks.slice(0, todayIndex),
    today: tasks.slice(todayIndex, upcomingIndex),
    upcoming: tasks.slice(upcomingIndex, noDateIndex),
    noDate: tasks.slice(noDateIndex),
  };
}

/** Groups done tasks by the local date of completion, and keeps their order. */
export function groupTasksByDoneDate(tasks: readonly Task[]): Map<string, Task[]> {
  return groupTasks(tasks, ({ doneAt, createdAt }) => toLocalDate(doneAt ?? createdAt));
}

/** Keeps the order of `tasks` within each group. */
export function groupTasks<Key>(
  tasks: readonly Task[],
  getKey: (task: Task) => Key,
): Map<Key, Task[]> {
  const tasksByKey = new Map<Key, Task[]>();
  for (const task of tasks) {
    const key = getKey(task);
    const group = tasksByKey.get(key);
    if (group) group.push(task);
    else tasksByKey.set(key, [task]);
  }
  return tasksByKey;
}
