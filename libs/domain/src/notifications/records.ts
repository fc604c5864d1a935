import { z } from 'zod';
import { instantSchema, recordIdSchema } from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

/** The `sourceType` of an exceeded budget, whose `sourceId` is the category's id. */
export const BUDGET_SOURCE_TYPE = 'budget';

export const notificationSchema = z.looseObject({
  title: z.string(),
  body: z.string(),
  sourceType: z.string(),
  sourceId: recordIdSchema.nullable(),
  read: z.boolean().default(false),
  firedAt: instantSchema,
  /** The occurrence of the source that was reminded: see `Reminder.occurrenceKey`. */
  occurrenceKey: z.string().optional(),
  /** Takes the place of `firedAt` in the id, so a source has one notification for each key. */
  deduplicationKey: z.string().optional(),
});
export type Notification = RecordWith<typeof notificationSchema>;

export function getNotificationIdentity(
  fields: Pick<Notification, 'sourceType' | 'sourceId' | 'firedAt' | 'deduplicationKey'>,
): string[] {
  return [fields.sourceType, fields.sourceId ?? '', fields.deduplicationKey ?? fields.firedAt];
}

export const notificationDefinition = defineRecord({
  schema: notificationSchema,
  getPartition: ({ firedAt }) => firedAt.slice(0, 7),
  getIdentity: getNotificationIdentity,
});
