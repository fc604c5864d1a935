import { z } from 'zod';
import { createTextSchema } from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const assistantMessageSchema = z.looseObject({
  role: z.enum(['user', 'assistant']),
  text: createTextSchema(20_000),
  intent: z.enum(['plan', 'focus', 'wellness', 'prioritize', 'free']),
});
export type AssistantMessage = RecordWith<typeof assistantMessageSchema>;

export const assistantMessageDefinition = defineRecord({
  schema: assistantMessageSchema,
  isLoadDeferred: () => true,
});
