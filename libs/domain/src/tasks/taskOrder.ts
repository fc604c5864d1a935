import { compareText } from '../text';
import type { Task } from './records';

const PRIORITY_RANKS = { high: 0, med: 1, low: 2 };

/** Orders by day, with timed tasks first within a day and undated tasks last, then by priority. */
export function compareOpenTasks(left: Task, right: Task): number {
  return (
    compareDueAt(left.dueAt ?? '', right.dueAt ?? '') ||
    PRIORITY_RANKS[left.priority] - PRIORITY_RANKS[right.priority] ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id)
  );
}

/** Orders the most recently completed task first. */
export function compareDoneTasks(left: Task, right: Task): number {
  return compareText(right.doneAt ?? '', left.doneAt ?? '') || compareText(left.id, right.id);
}

function compareDueAt(left: string, right: string): number {
  if (left.length === right.length) return compareText(left, right);
  // "~" sorts after every digit and after the "T" that precedes a time.
  return compareText(`${left}~`, `${right}~`);
}
