import { findPartitionIndex, groupBy } from '../collections';
import { toLocalDate } from '../dates';
import { getDueDate, isOverdue } from './dueDate';
import type { Task } from './records';

export type DueGroup = 'overdue' | 'today' | 'upcoming' | 'noDate';

/** `tasks` must be in the order of `compareOpenTasks`, where those due by `date` come first. */
export function countTasksDueBy(tasks: readonly Task[], date: string): number {
  return findPartitionIndex(tasks, ({ dueAt }) => !dueAt || getDueDate(dueAt) > date);
}

/** `tasks` must be in the order of `compareOpenTasks`. */
export function groupTasksByDue(tasks: readonly Task[], today: string): Record<DueGroup, Task[]> {
  const todayIndex = findPartitionIndex(tasks, ({ dueAt }) => !dueAt || !isOverdue(dueAt, today));
  const upcomingIndex = countTasksDueBy(tasks, today);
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
  return groupBy(tasks, ({ doneAt, createdAt }) => toLocalDate(doneAt ?? createdAt));
}
