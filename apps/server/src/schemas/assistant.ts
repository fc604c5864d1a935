import { z } from 'zod';
import { timestampSchema } from './common';

export const assistantRequestSchema = z
  .object({
    intent: z.enum(['plan', 'focus', 'wellness', 'prioritize', 'free']),
    summary: z
      .string()
      .max(6000)
      .meta({ description: "Its first line states the user's local date and time." }),
    message: z.string().max(1000).optional(),
  })
  .meta({ id: 'AssistantRequest' });

export const suggestedTaskSchema = z
  .object({
    title: z.string().trim().min(1).max(200),
    dueDate: z.iso.date().nullable(),
    dueTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
      .nullable(),
  })
  .meta({ id: 'SuggestedTask' });

export const assistantResponseSchema = z
  .object({
    text: z.string(),
    suggestedTasks: z.array(suggestedTaskSchema),
    remainingRequestCount: z.int().min(0),
    resetsAt: timestampSchema,
  })
  .meta({ id: 'AssistantResponse' });

export type AssistantRequest = z.infer<typeof assistantRequestSchema>;
export type AssistantIntent = AssistantRequest['intent'];
export type SuggestedTask = z.infer<typeof suggestedTaskSchema>;
export type AssistantResponse = z.infer<typeof assistantResponseSchema>;
