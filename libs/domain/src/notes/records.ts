import { z } from 'zod';
import { createTitleSchema } from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const MAX_NOTE_BODY_LENGTH = 1_200_000;

export const noteSchema = z.looseObject({
  title: createTitleSchema(120, 'Give the note a title.'),
  body: z
    .string()
    .max(MAX_NOTE_BODY_LENGTH, 'This note is too long. Move part of it to another note.')
    .default(''),
  tags: z.array(createTitleSchema(40, 'Give the tag a name.')).default([]),
  pinned: z.boolean().default(false),
});
export type Note = RecordWith<typeof noteSchema>;

export const noteDefinition = defineRecord({
  schema: noteSchema,
  isLoadDeferred: () => true,
  keepsConflictCopies: true,
});
