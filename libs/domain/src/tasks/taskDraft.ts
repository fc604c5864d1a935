import { z } from 'zod';
import { createTextSchema, repeatRuleSchema } from '../records/fieldSchemas';
import { getDueTime } from './dueDate';
import {
  checklistItemSchema,
  MAX_STEP_TITLE_LENGTH,
  taskContentSchema,
  taskSchema,
  type Task,
} from './records';
import { getRemainingRule } from './taskSeries';

const fields = taskContentSchema.shape;

/** A task as the editor and the add bar hold it. Parsing drops blank notes and steps. */
export const taskDraftSchema = z.object({
  title: fields.title,
  notes: fields.notes.unwrap().transform((notes) => notes?.trim() || null),
  projectId: fields.projectId.unwrap(),
  dueAt: fields.dueAt.unwrap(),
  priority: fields.priority.unwrap(),
  status: taskSchema.shape.status.unwrap(),
  checklist: z
    .array(checklistItemSchema.extend({ title: createTextSchema(MAX_STEP_TITLE_LENGTH).trim() }))
    .transform((steps) => steps.filter(({ title }) => title !== '')),
  reminderOffsetsMin: fields.reminderOffsetsMin.unwrap(),
  repeatRule: repeatRuleSchema.nullable(),
});
export type TaskDraft = z.output<typeof taskDraftSchema>;

export function createTaskDraft(values: Partial<TaskDraft> = {}): TaskDraft {
  const dueAt = values.dueAt ?? null;
  return {
    title: values.title ?? '',
    notes: values.notes ?? null,
    projectId: values.projectId ?? null,
    dueAt,
    priority: values.priority ?? 'low',
    status: values.status ?? 'todo',
    checklist: values.checklist ?? [],
    reminderOffsetsMin: values.reminderOffsetsMin ?? getDefaultReminderOffsets(dueAt),
    repeatRule: values.repeatRule ?? null,
  };
}

export function convertTaskToDraft(task: Task): TaskDraft {
  return createTaskDraft({
    ...task,
    reminderOffsetsMin: task.reminderOffsetsMin ?? [],
    repeatRule: getRemainingRule(task),
  });
}

/** Sets the due date, and adjusts the reminders and the repeat, which depend on it. */
export function changeDraftDueAt(
  draft: TaskDraft,
  dueAt: string | null,
): Pick<TaskDraft, 'dueAt' | 'reminderOffsetsMin' | 'repeatRule'> {
  if (!dueAt) return { dueAt, reminderOffsetsMin: [], repeatRule: null };
  const hasDefaultReminders =
    draft.reminderOffsetsMin.join() === getDefaultReminderOffsets(draft.dueAt).join();
  return {
    dueAt,
    reminderOffsetsMin: hasDefaultReminders
      ? getDefaultReminderOffsets(dueAt)
      : draft.reminderOffsetsMin,
    repeatRule: draft.repeatRule,
  };
}

function getDefaultReminderOffsets(dueAt: string | null): number[] {
  return dueAt && getDueTime(dueAt) ? [0] : [];
}
