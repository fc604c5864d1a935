import { addLocalDays, parseLocalDate } from '@daykeep/domain/dates';
import {
  compareDoneTasks,
  compareOpenTasks,
  countTasksDueBy,
  getDueDate,
  OPEN_TASK_PARTITION,
  type Task,
} from '@daykeep/domain/tasks';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../environment';
import {
  createIncrementalGroups,
  createIncrementalSort,
  memoizeByIdentity,
  selectPartition,
  selectRecords,
  selectTable,
  type RecordsState,
  type RecordTable,
} from '../records';

type State = { records: RecordsState };

const NO_TASKS: readonly Task[] = [];

export const selectTaskTable = (state: State): RecordTable<'task'> => selectTable(state, 'task');
export const sortDoneTasks = memoizeByIdentity((tasks: readonly Task[]) =>
  [...tasks].sort(compareDoneTasks),
);

/** Tasks that are not done, those of archived projects included, in due order. */
export const selectAllOpenTasks = createSelector(
  [(state: State) => selectPartition(state, 'task', OPEN_TASK_PARTITION)],
  createIncrementalSort(compareOpenTasks),
);

/** Tasks that are not done and not in an archived project, in due order. */
export const selectOpenTasks = createSelector(
  [selectAllOpenTasks, (state: State) => selectRecords(state, 'project')],
  (tasks, projects): readonly Task[] => {
    const archivedIds = new Set(projects.filter(({ archived }) => archived).map(({ id }) => id));
    if (archivedIds.size === 0) return tasks;
    return tasks.filter(({ projectId }) => !projectId || !archivedIds.has(projectId));
  },
);

export const selectOpenTasksWithStatus = createSelector(
  [selectOpenTasks, (_state: State, status: 'todo' | 'doing') => status],
  (tasks, status): readonly Task[] => tasks.filter((task) => task.status === status),
);

/** One list for each month. The most recently completed task is first. */
export const selectDoneTaskPartitions = createSelector([selectTaskTable], (table) =>
  Object.keys(table)
    .filter((partition) => partition !== OPEN_TASK_PARTITION)
    .sort()
    .reverse()
    .map((month): readonly Task[] => sortDoneTasks(table[month] ?? NO_TASKS)),
);

/** The most recently completed task is first. */
export const selectDoneTasks = createSelector(
  [selectDoneTaskPartitions],
  (partitions): readonly Task[] => NO_TASKS.concat(...partitions),
);

/** Tasks without a due date are under the key null. */
export const selectOpenTasksByDueDate = createSelector(
  [selectOpenTasks],
  createIncrementalGroups(({ dueAt }: Task) => dueAt && getDueDate(dueAt), compareOpenTasks),
);

/** The open tasks that are due on the local `date`. */
export function selectTasksDueOn(state: State, date: string): readonly Task[] {
  return selectOpenTasksByDueDate(state).get(date) ?? NO_TASKS;
}

/** The open tasks that are overdue or due today. */
export const selectTasksDueByToday = createSelector(
  [selectOpenTasks, selectToday],
  (tasks, today): readonly Task[] => tasks.slice(0, countTasksDueBy(tasks, today)),
);

/** The tasks completed from the local `startDate` through `endDate`, most recent first. */
export const selectTasksDoneBetween = createSelector(
  [
    selectTaskTable,
    (_state: State, startDate: string) => startDate,
    (_state: State, _startDate: string, endDate: string) => endDate,
  ],
  (table, startDate, endDate): readonly Task[] => {
    const startTime = parseLocalDate(startDate).toISOString();
    const endTime = parseLocalDate(addLocalDays(endDate, 1)).toISOString();
    return Object.keys(table)
      .filter((month) => month >= startTime.slice(0, 7) && month <= endTime.slice(0, 7))
      .sort()
      .reverse()
      .flatMap((month) => sortDoneTasks(table[month] ?? NO_TASKS))
      .filter(({ doneAt }) => doneAt !== null && doneAt >= startTime && doneAt < endTime);
  },
);
