import { z } from 'zod';
import { createTextSchema, localDateOrTimeSchema, recordIdSchema } from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const MAX_QUESTION_LENGTH = 1000;

const suggestionSchema = z.looseObject({
  /** The id that the task gets, so that adding it twice, or on two devices, makes one task. */
  taskId: recordIdSchema,
  title: z.string(),
  dueAt: localDateOrTimeSchema.nullable(),
});
export type TaskSuggestion = z.output<typeof suggestionSchema>;

export const assistantMessageSchema = z.looseObject({
  role: z.enum(['user', 'assistant']),
  text: createTextSchema(20_000),
  intent: z.enum(['plan', 'focus', 'wellness', 'prioritize', 'free']),
  suggestions: z.array(suggestionSchema).optional(),
  /** On a reply: everything that the request for it held. */
  sent: z.looseObject({ summary: z.string(), message: z.string().optional() }).optional(),
});
export type AssistantMessage = RecordWith<typeof assistantMessageSchema>;
export type AssistantIntent = AssistantMessage['intent'];

export const assistantMessageDefinition = defineRecord({
  schema: assistantMessageSchema,
  isLoadDeferred: () => true,
});
