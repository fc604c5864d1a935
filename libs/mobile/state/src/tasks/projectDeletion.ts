import type { RecordRepository } from '@daykeep/core/records';

/**
 * Deletes a project and the tasks of `taskIds`. Its other tasks keep their `projectId`, so they
 * return to the project if it is restored. The project goes last, so a failed run can be repeated.
 */
export async function deleteProject(
  records: RecordRepository,
  projectId: string,
  taskIds: readonly string[],
): Promise<void> {
  await records.store.forEachInBatches(taskIds, (taskId) => records.remove('task', taskId));
  records.remove('project', projectId);
}

/** Reverses `deleteProject`. */
export async function restoreProject(
  records: RecordRepository,
  projectId: string,
  taskIds: readonly string[],
): Promise<void> {
  records.restore('project', projectId);
  await records.store.forEachInBatches(taskIds, (taskId) => records.restore('task', taskId));
}
