import { groupBy } from '@daykeep/domain/collections';
import {
  compareOpenTasks,
  getProjectProgress,
  OPEN_TASK_PARTITION,
  type Project,
  type ProjectProgress,
  type Task,
} from '@daykeep/domain/tasks';
import { compareText } from '@daykeep/domain/text';
import { createSelector } from '@reduxjs/toolkit';
import {
  createIncrementalGroups,
  memoizeByIdentity,
  selectRecords,
  type RecordsState,
} from '../records';
import { selectAllOpenTasks, selectDoneTaskPartitions, selectTaskTable } from './taskSelectors';

type State = { records: RecordsState };

const NO_TASKS: readonly Task[] = [];

const groupTasksByProject = memoizeByIdentity((tasks: readonly Task[]) =>
  groupBy(tasks, ({ projectId }) => projectId),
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

const selectOpenTasksByProjectId = createSelector(
  [selectAllOpenTasks],
  createIncrementalGroups(({ projectId }: Task) => projectId, compareOpenTasks),
);

/** In due order. */
export function selectProjectOpenTasks(state: State, projectId: string): readonly Task[] {
  return selectOpenTasksByProjectId(state).get(projectId) ?? NO_TASKS;
}

const selectDoneGroupsByMonth = createSelector([selectTaskTable], (table) =>
  Object.keys(table)
    .filter((partition) => partition !== OPEN_TASK_PARTITION)
    .map((month) => groupTasksByProject(table[month] ?? NO_TASKS)),
);

export const selectProjectProgress = createSelector(
  [selectDoneGroupsByMonth, selectProjectOpenTasks, selectProjectId],
  (doneGroupsByMonth, openTasks, projectId): ProjectProgress => {
    const doneCount = doneGroupsByMonth.reduce(
      (count, groups) => count + (groups.get(projectId)?.length ?? 0),
      0,
    );
    return getProjectProgress(doneCount, doneCount + openTasks.length);
  },
);

/** The most recently completed task is first. */
export const selectProjectDoneTasks = createSelector(
  [selectDoneTaskPartitions, selectProjectId],
  (partitions, projectId): readonly Task[] =>
    partitions.flatMap((tasks) => groupTasksByProject(tasks).get(projectId) ?? NO_TASKS),
);
