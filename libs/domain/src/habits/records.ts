import { z } from 'zod';
import {
  colorSchema,
  createTitleSchema,
  localDateSchema,
  localTimeSchema,
  recordIdSchema,
} from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const habitSchema = z
  .looseObject({
    title: createTitleSchema(80, 'Give the habit a name.'),
    frequency: z.enum(['daily', 'weekdays', 'chosenDays']),
    /** The due days of a `chosenDays` habit. 0 is Sunday. */
    chosenDays: z.array(z.int().min(0).max(6)).default([]),
    reminderTime: localTimeSchema.nullable().default(null),
    icon: z.string().max(40),
    color: colorSchema,
    archived: z.boolean().default(false),
  })
  .refine(({ frequency, chosenDays }) => frequency !== 'chosenDays' || chosenDays.length > 0, {
    path: ['chosenDays'],
    error: 'Choose at least one day.',
  });
export type Habit = RecordWith<typeof habitSchema>;

export const habitDefinition = defineRecord({ schema: habitSchema });

export const habitCheckSchema = z.looseObject({ habitId: recordIdSchema, date: localDateSchema });
export type HabitCheck = RecordWith<typeof habitCheckSchema>;

export const habitCheckDefinition = defineRecord({
  schema: habitCheckSchema,
  getPartition: ({ date }) => date.slice(0, 7),
  isLoadDeferred: (partition, today) => !today.startsWith(partition),
  getIdentity: ({ habitId, date }) => [habitId, date],
});
