import { z } from 'zod';
import { instantSchema, recordIdSchema } from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const notificationSchema = z.looseObject({
  title: z.string(),
  body: z.string(),
  sourceType: z.string(),
  sourceId: recordIdSchema.nullable(),
  read: z.boolean().default(false),
  firedAt: instantSchema,
});
export type Notification = RecordWith<typeof notificationSchema>;

export const notificationDefinition = defineRecord({
  schema: notificationSchema,
  getPartition: ({ firedAt }) => firedAt.slice(0, 7),
  getIdentity: ({ sourceType, sourceId, firedAt }) => [sourceType, sourceId ?? '', firedAt],
});
