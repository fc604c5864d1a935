import { groupBy } from '@daykeep/domain/collections';
import { toLocalDate } from '@daykeep/domain/dates';
import {
  getGoalFraction,
  getGoalPace,
  getGoalPercentage,
  sumGoalEntries,
  type Goal,
  type GoalEntry,
  type GoalProgress,
  type GoalSource,
} from '@daykeep/domain/goals';
import { compareText } from '@daykeep/domain/text';
import { createSelector } from '@reduxjs/toolkit';
import { selectToday, type EnvironmentState } from '../environment';
import { selectAccountBalanceCents } from '../finance';
import { memoizeByIdentity, selectRecords, type RecordsState } from '../records';
import { selectProjectProgress, selectProjects } from '../tasks';

export type GoalsState = { records: RecordsState; environment: EnvironmentState };

const NO_ENTRIES: readonly GoalEntry[] = [];

const groupEntriesByGoal = memoizeByIdentity((entries: readonly GoalEntry[]) =>
  groupBy(entries, ({ goalId }) => goalId),
);

const sortEntries = memoizeByIdentity((entries: readonly GoalEntry[]): readonly GoalEntry[] =>
  [...entries].sort(
    (left, right) =>
      compareText(right.date, left.date) || compareText(right.createdAt, left.createdAt),
  ),
);

/** Newest first. */
export const selectGoals = createSelector(
  [(state: GoalsState) => selectRecords(state, 'goal')],
  (goals): readonly Goal[] =>
    [...goals].sort(
      (left, right) =>
        compareText(right.createdAt, left.createdAt) || compareText(left.title, right.title),
    ),
);

/** Newest first. A goal that follows a source keeps its entries, but they do not count. */
export function selectGoalEntries(state: GoalsState, goal: Goal): readonly GoalEntry[] {
  if (goal.source) return NO_ENTRIES;
  const entries = groupEntriesByGoal(selectRecords(state, 'goalEntry')).get(goal.id);
  return entries ? sortEntries(entries) : NO_ENTRIES;
}

/** An account's balance or a project's count of done tasks. Undefined if it was deleted. */
export function selectSourceValue(state: GoalsState, { type, id }: GoalSource): number | undefined {
  if (type === 'account') {
    const balanceCents = selectAccountBalanceCents(state, id);
    return balanceCents === undefined ? undefined : balanceCents / 100;
  }
  const isLive = selectProjects(state).some((project) => project.id === id);
  return isLive ? selectProjectProgress(state, id).doneCount : undefined;
}

function selectTarget(state: GoalsState, { source, target }: Goal): number {
  return source?.type === 'project' ? selectProjectProgress(state, source.id).totalCount : target;
}

export const selectGoalProgress: (state: GoalsState, goal: Goal) => GoalProgress = createSelector(
  [
    (_state: GoalsState, goal: Goal) => goal,
    (state: GoalsState, { source }: Goal) => source && selectSourceValue(state, source),
    selectGoalEntries,
    selectTarget,
    selectToday,
  ],
  (goal, sourceValue, entries, target, today): GoalProgress => {
    const value = goal.source ? (sourceValue ?? 0) : sumGoalEntries(goal.current, entries);
    const creationDate = toLocalDate(goal.createdAt);
    const firstEntryDate = entries.at(-1)?.date ?? creationDate;
    const startDate = firstEntryDate < creationDate ? firstEntryDate : creationDate;
    const fraction = getGoalFraction(value, target);
    const { current: startValue, dueDate } = goal;
    return {
      goal,
      value,
      target,
      fraction,
      percentage: getGoalPercentage(fraction),
      startDate,
      isSourceMissing: goal.source !== undefined && sourceValue === undefined,
      pace: getGoalPace({ startValue, value, target, startDate, dueDate }, today),
    };
  },
);
