import { moveRepeatRule } from '../recurrence';
import { getDueDate, replaceDueDate } from './dueDate';
import type { Task, TaskContent } from './records';
import { convertTaskToDraft, type TaskDraft } from './taskDraft';
import {
  detachOccurrence,
  getRemainingRule,
  getScheduledDate,
  getSeriesContent,
  type SeriesScope,
} from './taskSeries';

export type TaskEdits = Partial<TaskContent> & Pick<Task, 'repeat'>;

/** Whether saving `draft` must ask if the change also applies to later occurrences. */
export function requiresSeriesScope(task: Task, draft: TaskDraft): boolean {
  return (
    task.status !== 'done' &&
    keepsRepeatRule(task, draft) &&
    Object.keys(getSeriesChanges(task, draft)).length > 0
  );
}

/** Returns the changed content of `task`, and its `repeat` after an edit of `scope`. */
export function getTaskEdits(task: Task, draft: TaskDraft, scope: SeriesScope): TaskEdits {
  const { status, repeatRule, ...content } = draft;
  return {
    ...pickChangedFields(convertTaskToDraft(task), content),
    repeat: getEditedRepeat(task, draft, scope),
  };
}

/** The date that a draft's rule counts from. `task` is undefined for a new task. */
export function getRepeatStartDate(task: Task | undefined, dueAt: string): string {
  return task?.repeat && !isDateChanged(task, dueAt) ? getScheduledDate(task) : getDueDate(dueAt);
}

/** Returns the `repeat` of a series that starts with `draft`. */
export function createRepeat({ repeatRule, dueAt }: TaskDraft, task?: Task): Task['repeat'] {
  if (!repeatRule || !dueAt) return undefined;
  return { rule: repeatRule, startAt: replaceDueDate(dueAt, getRepeatStartDate(task, dueAt)) };
}

function getEditedRepeat(task: Task, draft: TaskDraft, scope: SeriesScope): Task['repeat'] {
  if (!keepsRepeatRule(task, draft)) return createRepeat(draft, task);
  if (!requiresSeriesScope(task, draft)) return task.repeat;
  if (scope === 'single') return detachOccurrence(task);

  const repeat = isDateChanged(task, draft.dueAt) ? createRepeat(draft) : task.repeat;
  const template = task.repeat?.template;
  if (!repeat || !template) return repeat;
  const changes = getSeriesChanges(task, draft);
  const dueAt = replaceDueDate(
    changes.dueAt ?? template.dueAt,
    getRepeatStartDate(task, draft.dueAt ?? ''),
  );
  return { ...repeat, template: { ...template, ...changes, dueAt } };
}

/** True if the draft has the task's rule, as it is or as the editor adapts it to a new date. */
function keepsRepeatRule(task: Task, { repeatRule, dueAt }: TaskDraft): boolean {
  const rule = getRemainingRule(task);
  if (!rule || !dueAt) return false;
  const startDate = getRepeatStartDate(task, dueAt);
  return (
    repeatRule === rule || repeatRule === moveRepeatRule(rule, getScheduledDate(task), startDate)
  );
}

function isDateChanged(task: Task, dueAt: string | null): boolean {
  return getDueDate(dueAt ?? '') !== getDueDate(task.dueAt ?? '');
}

/** The changes that later occurrences could share. Ticking a step is not one. */
function getSeriesChanges(task: Task, draft: TaskDraft): Partial<TaskContent> {
  return pickChangedFields(getSeriesContent(convertTaskToDraft(task)), getSeriesContent(draft));
}

function pickChangedFields(previous: TaskContent, next: TaskContent): Partial<TaskContent> {
  const changedEntries = Object.entries(next).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(previous[name as keyof TaskContent]),
  );
  return Object.fromEntries(changedEntries);
}
