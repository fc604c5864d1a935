import { z } from 'zod';
import {
  colorSchema,
  createTextSchema,
  createTitleSchema,
  instantSchema,
  localDateOrTimeSchema,
  recordIdSchema,
  repeatRuleSchema,
} from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const projectSchema = z.looseObject({
  name: createTitleSchema(80, 'Give the project a name.'),
  color: colorSchema,
  archived: z.boolean().default(false),
});
export type Project = RecordWith<typeof projectSchema>;

export const projectDefinition = defineRecord({ schema: projectSchema });

export const MAX_STEP_COUNT = 200;
export const MAX_STEP_TITLE_LENGTH = 200;

export const checklistItemSchema = z.looseObject({
  id: z.string(),
  title: createTitleSchema(MAX_STEP_TITLE_LENGTH, 'Give the step a title.'),
  isDone: z.boolean(),
});
export type ChecklistItem = z.output<typeof checklistItemSchema>;

/** The fields that a repeating task passes on to its next occurrence. */
export const taskContentSchema = z.object({
  title: createTitleSchema(200, 'Give the task a title.'),
  notes: createTextSchema(20_000).nullable().default(null),
  projectId: recordIdSchema.nullable().default(null),
  dueAt: localDateOrTimeSchema.nullable().default(null),
  priority: z.enum(['low', 'med', 'high']).default('low'),
  checklist: z
    .array(checklistItemSchema)
    .max(MAX_STEP_COUNT, `A task holds up to ${MAX_STEP_COUNT} steps.`)
    .optional(),
  /** Minutes before the due time, or before 09:00 for a task without a time. */
  reminderOffsetsMin: z.array(z.int().min(0).max(10_080)).optional(),
});
export type TaskContent = z.output<typeof taskContentSchema>;

export const taskSchema = z.looseObject({
  ...taskContentSchema.shape,
  status: z.enum(['todo', 'doing', 'done']).default('todo'),
  doneAt: instantSchema.nullable().default(null),
  repeat: z
    .looseObject({
      rule: repeatRuleSchema,
      startAt: localDateOrTimeSchema,
      /** Set once this occurrence alone was edited: the content that the series continues with. */
      template: taskContentSchema.optional(),
    })
    .optional(),
  /** Set on a task that the app created as an occurrence of a repeating one. */
  occurrence: z.looseObject({ seriesId: recordIdSchema, date: z.iso.date() }).optional(),
  /** Set on the renewal task of a document. */
  sourceDocumentId: recordIdSchema.optional(),
});
export type Task = RecordWith<typeof taskSchema>;

export const OPEN_TASK_PARTITION = 'open';

export const taskDefinition = defineRecord({
  schema: taskSchema,
  // Done tasks are partitioned by the UTC month of completion.
  getPartition: ({ status, doneAt }) =>
    status === 'done' ? (doneAt?.slice(0, 7) ?? 'done') : OPEN_TASK_PARTITION,
  isLoadDeferred: (partition) => partition !== OPEN_TASK_PARTITION,
  getIdentity: ({ occurrence, sourceDocumentId }) => {
    if (occurrence) return [occurrence.seriesId, occurrence.date];
    return sourceDocumentId ? [sourceDocumentId] : null;
  },
});
