import { z } from 'zod';
import { createTitleSchema } from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const MAX_NOTE_BODY_LENGTH = 1_200_000;
export const MAX_NOTE_TITLE_LENGTH = 120;
export const MAX_TAG_LENGTH = 40;

export const noteSchema = z.looseObject({
  title: createTitleSchema(MAX_NOTE_TITLE_LENGTH, 'Give the note a title.'),
  body: z
    .string()
    .max(MAX_NOTE_BODY_LENGTH, 'This note is too long. Move part of it to another note.')
    .default(''),
  tags: z.array(createTitleSchema(MAX_TAG_LENGTH, 'Give the tag a name.')).default([]),
  pinned: z.boolean().default(false),
});
export type Note = RecordWith<typeof noteSchema>;

export const noteDefinition = defineRecord({
  schema: noteSchema,
  isLoadDeferred: () => true,
  isStoredUnpaged: () => true,
  keepsConflictCopies: true,
});
