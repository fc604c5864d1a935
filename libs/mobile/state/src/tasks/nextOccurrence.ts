import { EARLIEST_TIME, type RecordRepository } from '@daykeep/core/records';
import {
  createNextOccurrence,
  getNextOccurrenceIdentity,
  isUneditedOccurrence,
  type Task,
} from '@daykeep/domain/tasks';

/** Makes the occurrence after `task` exist, unless the series has ended. */
export function addNextOccurrence(records: RecordRepository, task: Task, today: string): void {
  const occurrence = createNextOccurrence(task, today);
  if (!occurrence || findNextOccurrence(records, task)) return;
  // `generate` would decline an id that an earlier Undo withdrew.
  records.regenerate('task', occurrence, EARLIEST_TIME);
}

export function findNextOccurrence(records: RecordRepository, task: Task): Task | undefined {
  const identity = getNextOccurrenceIdentity(task);
  if (!identity) return undefined;
  return records.get('task', records.deriveId('task', [identity.seriesId, identity.date]));
}

/**
 * Makes `task` the open occurrence of its series again and applies `changes` to it.
 * If the series has moved on or was edited, it is left alone and `task` no longer repeats.
 */
export function returnToOccurrence(
  records: RecordRepository,
  task: Task,
  changes: Partial<Pick<Task, 'status' | 'doneAt'>>,
): void {
  const nextTask = findNextOccurrence(records, task);
  const isNextRemovable = nextTask !== undefined && isUneditedOccurrence(nextTask, task);
  const isLatest = isNextRemovable || !getNextOccurrenceIdentity(task);
  records.update('task', task.id, { ...changes, repeat: isLatest ? task.repeat : undefined });
  if (isNextRemovable) records.withdraw('task', nextTask.id);
}
