import { addLocalDays } from '../dates';
import { findNextRepeatDate, splitRepeatRule } from '../recurrence';
import { getDueDate, replaceDueDate } from './dueDate';
import { taskContentSchema, type Task, type TaskContent } from './records';

export type SeriesScope = 'single' | 'following';
export type TaskOccurrence = TaskContent & Required<Pick<Task, 'repeat' | 'occurrence'>>;

/** The content that later occurrences of `task` get, with every step unticked. */
export function getSeriesContent(task: TaskContent & Pick<Task, 'repeat'>): TaskContent {
  const content = taskContentSchema.parse(task.repeat?.template ?? task);
  return {
    ...content,
    checklist: (content.checklist ?? []).map((step) => ({ ...step, isDone: false })),
    reminderOffsetsMin: content.reminderOffsetsMin ?? [],
  };
}

/**
 * Identifies the occurrence after `task`, or returns null at the end of the series. The result
 * does not depend on the day of completion, so every device derives the same record id.
 */
export function getNextOccurrenceIdentity(task: Task): TaskOccurrence['occurrence'] | null {
  const nextDate = findNextDate(task, getScheduledDate(task));
  if (!nextDate) return null;
  if (!task.occurrence) return { seriesId: task.id, date: nextDate };
  // Dates only increase, so a series that was moved earlier never reuses an id.
  const earliestDate = addLocalDays(task.occurrence.date, 1);
  return { seriesId: task.occurrence.seriesId, date: getLatestDate(nextDate, earliestDate) };
}

/** Returns the task that follows `task`. Dates before `today` are skipped. */
export function createNextOccurrence(task: Task, today: string): TaskOccurrence | null {
  const occurrence = getNextOccurrenceIdentity(task);
  if (!task.repeat || !occurrence) return null;
  const { template, ...repeat } = task.repeat;
  const afterDate = getLatestDate(
    getScheduledDate(task),
    getDueDate(task.dueAt ?? ''),
    addLocalDays(today, -1),
  );
  const dueDate = findNextDate(task, afterDate);
  if (!dueDate) return null;
  const content = getSeriesContent(task);
  return { ...content, dueAt: replaceDueDate(content.dueAt, dueDate), repeat, occurrence };
}

/** Whether `nextTask` is still as it was created when `task` was completed. */
export function isUneditedOccurrence(nextTask: Task, task: Task): boolean {
  const serialize = (content: TaskContent, { repeat }: Task): string =>
    JSON.stringify([{ ...content, dueAt: null }, repeat?.rule, repeat?.startAt]);
  return (
    nextTask.status === 'todo' &&
    !nextTask.repeat?.template &&
    serialize(taskContentSchema.parse(nextTask), nextTask) ===
      serialize(getSeriesContent(task), task)
  );
}

/** Returns the `repeat` that keeps the series as it is while `task` alone is edited. */
export function detachOccurrence(task: Task): Task['repeat'] {
  return task.repeat && { ...task.repeat, template: getSeriesContent(task) };
}

/** The date that the series gave `task`, whatever date it was moved to. */
export function getScheduledDate({ repeat, dueAt }: Task): string {
  return getDueDate(repeat?.template?.dueAt ?? dueAt ?? repeat?.startAt ?? '');
}

/** The rule from `task` onward: a count is reduced by the occurrences before it. */
export function getRemainingRule(task: Task): string | null {
  if (!task.repeat) return null;
  const { rule, startAt } = task.repeat;
  return splitRepeatRule(rule, getDueDate(startAt), getScheduledDate(task)).ruleAfter;
}

function findNextDate({ repeat }: Task, afterDate: string): string | null {
  return repeat ? findNextRepeatDate(repeat.rule, getDueDate(repeat.startAt), afterDate) : null;
}

function getLatestDate(...dates: string[]): string {
  return dates.reduce((latest, date) => (date > latest ? date : latest));
}
