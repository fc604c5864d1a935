import {
  getProjectProgress,
  OPEN_TASK_PARTITION,
  type Project,
  type ProjectProgress,
  type Task,
} from '@daykeep/domain/tasks';
import { compareText } from '@daykeep/domain/text';
import { createSelector } from '@reduxjs/toolkit';
import { memoizeByIdentity, selectRecords, selectTable, type RecordsState } from '../records';

type State = { records: RecordsState };

const NO_TASKS: readonly Task[] = [];

const groupTasksByProject = memoizeByIdentity((tasks: readonly Task[]) => {
  const tasksByProjectId = new Map<string | null, Task[]>();
  for (const task of tasks) {
    const projectTasks = tasksByProjectId.get(task.projectId);
    if (projectTasks) projectTasks.push(task);
    else tasksByProjectId.set(task.projectId, [task]);
  }
  return tasksByProjectId;
});

const selectTaskTable = (state: State) => selectTable(state, 'task');
const selectProjectId = (_state: State, projectId: string): string => projectId;

/** Every project, oldest first. */
export const selectProjects = createSelector(
  [(state: State) => selectRecords(state, 'project')],
  (projects): readonly Project[] =>
    [...projects].sort(
      (left, right) =>
        compareText(left.createdAt, right.createdAt) || compareText(left.name, right.name),
    ),
);

export const selectActiveProjects = createSelector([selectProjects], (projects) =>
  projects.filter(({ archived }) => !archived),
);

export const selectArchivedProjects = createSelector([selectProjects], (projects) =>
  projects.filter(({ archived }) => archived),
);

/** The open and done tasks of a project, unordered. */
export const selectProjectTasks = createSelector(
  [selectTaskTable, selectProjectId],
  (table, projectId): readonly Task[] =>
    Object.values(table).flatMap((tasks) => groupTasksByProject(tasks).get(projectId) ?? NO_TASKS),
);

export const selectProjectProgress = createSelector(
  [selectTaskTable, selectProjectId],
  (table, projectId): ProjectProgress => {
    let doneCount = 0;
    let totalCount = 0;
    for (const [partition, tasks] of Object.entries(table)) {
      const taskCount = groupTasksByProject(tasks).get(projectId)?.length ?? 0;
      totalCount += taskCount;
      if (partition !== OPEN_TASK_PARTITION) doneCount += taskCount;
    }
    return getProjectProgress(doneCount, totalCount);
  },
);
