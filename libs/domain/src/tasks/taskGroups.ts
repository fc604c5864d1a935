import { toLocalDate } from '../dates';
import { getDueDate } from './dueDate';
import type { Task } from './records';

export type DueGroup = 'overdue' | 'today' | 'upcoming' | 'noDate';

/** Keeps the order of `tasks` within each group. */
export function groupTasksByDue(tasks: readonly Task[], today: string): Record<DueGroup, Task[]> {
  const groups: Record<DueGroup, Task[]> = { overdue: [], today: [], upcoming: [], noDate: [] };
  for (const task of tasks) groups[getDueGroup(task.dueAt, today)].push(task);
  return groups;
}

function getDueGroup(dueAt: string | null, today: string): DueGroup {
  if (!dueAt) return 'noDate';
  const date = getDueDate(dueAt);
  if (date === today) return 'today';
  return date < today ? 'overdue' : 'upcoming';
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
