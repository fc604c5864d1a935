import type { RecordRepository } from '@daykeep/core/records';
import type { Goal, GoalDraft } from '@daykeep/domain/goals';
import type { RecordInput } from '@daykeep/domain/records';
import { selectProjectProgress } from '../tasks';
import { selectSourceValue, type GoalsState } from './selectors';

function createGoalFields(
  state: GoalsState,
  draft: GoalDraft,
  loadedGoal: Goal | undefined,
): RecordInput<'goal'> {
  const { title, dueDate, color } = draft;
  if (draft.trackingType === 'entries') {
    const { target, current, unit } = draft;
    return { title, dueDate, color, target, current, unit, source: undefined };
  }
  const source = { type: draft.trackingType, id: draft.sourceId };
  // Pace is measured from the value that the source had when it was chosen.
  const current =
    loadedGoal?.source?.id === source.id
      ? loadedGoal.current
      : (selectSourceValue(state, source) ?? 0);
  // A project's live task count replaces this target whenever progress is read.
  const target =
    draft.trackingType === 'account'
      ? draft.target
      : Math.max(1, selectProjectProgress(state, source.id).totalCount);
  return { title, dueDate, color, target, current, unit: '', source };
}

export function saveGoal(
  records: RecordRepository,
  state: GoalsState,
  draft: GoalDraft,
  loadedGoal?: Goal,
): Goal {
  const fields = createGoalFields(state, draft, loadedGoal);
  return loadedGoal
    ? records.saveEdits('goal', loadedGoal, fields)
    : records.create('goal', fields);
}
