import {
  getProjectProgress,
  groupTasks,
  OPEN_TASK_PARTITION,
  type Project,
  type ProjectProgress,
  type Task,
} from '@daykeep/domain/tasks';
import { compareText } from '@daykeep/domain/text';
import { createSelector } from '@reduxjs/toolkit';
import { memoizeByIdentity, selectRecords, type RecordsState } from '../records';
import { selectAllOpenTasks, selectDoneTaskPartitions, selectTaskTable } from './taskSelectors';

type State = { records: RecordsState };

const NO_TASKS: readonly Task[] = [];

const groupTasksByProject = memoizeByIdentity((tasks: readonly Task[]) =>
  groupTasks(tasks, ({ projectId }) => projectId),
);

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

/** In due order. */
export const selectProjectOpenTasks = createSelector(
  [selectAllOpenTasks, selectProjectId],
  (tasks, projectId): readonly Task[] => tasks.filter((task) => task.projectId === projectId),
);

/** The most recently completed task is first. */
export const selectProjectDoneTasks = createSelector(
  [selectDoneTaskPartitions, selectProjectId],
  (partitions, projectId): readonly Task[] =>
    partitions.flatMap((tasks) => groupTasksByProject(tasks).get(projectId) ?? NO_TASKS),
);
