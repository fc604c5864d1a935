import { z } from 'zod';
import {
  colorSchema,
  createTextSchema,
  createTitleSchema,
  localDateSchema,
  recordIdSchema,
} from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const goalSchema = z.looseObject({
  title: createTitleSchema(80, 'Give the goal a name.'),
  target: z.number().positive('The target must be more than 0.'),
  /** The progress at the start: before the first entry, or when `source` was chosen. */
  current: z.number().default(0),
  unit: createTextSchema(20),
  dueDate: localDateSchema.nullable().default(null),
  color: colorSchema,
  /** The account balance or project that the goal follows in place of entries. */
  source: z.looseObject({ type: z.enum(['account', 'project']), id: recordIdSchema }).optional(),
});
export type Goal = RecordWith<typeof goalSchema>;
export type GoalSource = NonNullable<Goal['source']>;

export const goalDefinition = defineRecord({ schema: goalSchema, isLoadDeferred: () => true });

export const goalEntrySchema = z.looseObject({
  goalId: recordIdSchema,
  date: localDateSchema,
  /** Negative for a correction. */
  amount: z.number().refine((amount) => amount !== 0, 'Enter a number other than 0.'),
});
export type GoalEntry = RecordWith<typeof goalEntrySchema>;

export const goalEntryDefinition = defineRecord({
  schema: goalEntrySchema,
  isLoadDeferred: () => true,
});
