import { z } from 'zod';
import { MAX_CIPHERTEXT_BYTES } from '../sync/limits';
import { RECORD_TYPES } from '../sync/recordTypes';
import { timestampSchema, uuidSchema } from './common';

/** Only canonical base64 is returned unchanged after it has been stored as bytes. */
function isCanonicalBase64(value: string): boolean {
  return Buffer.from(value, 'base64').toString('base64') === value;
}

const commonFields = {
  id: uuidSchema,
  type: z.enum(RECORD_TYPES).meta({ id: 'RecordType' }),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  versionId: uuidSchema,
  baseVersionId: uuidSchema.nullable(),
};

export const pushEnvelopeSchema = z
  .object({
    ...commonFields,
    ciphertext: z
      .string()
      .min(1)
      .refine(isCanonicalBase64)
      .meta({ description: `Padded base64 of at most ${MAX_CIPHERTEXT_BYTES} bytes.` }),
    blobKey: uuidSchema.nullish(),
  })
  .meta({ id: 'PushEnvelope' });

const storedEnvelopeSchema = z
  .object({
    ...commonFields,
    ciphertext: z.string().nullable().meta({ description: 'Base64, or null once purged.' }),
    blobKey: uuidSchema.optional(),
    ownerId: uuidSchema,
    serverUpdatedAt: z.int().meta({ description: 'Milliseconds; unique within an owner.' }),
    originalRecordId: uuidSchema
      .optional()
      .meta({ description: 'On an unedited conflict copy: the id it was encrypted under.' }),
  })
  .meta({ id: 'StoredEnvelope' });

const rejectionReasonSchema = z.enum([
  'clock_ahead',
  'storage_limit',
  'blob_missing',
  'invalid_record',
]);

const pushResultSchema = z
  .discriminatedUnion('status', [
    z.object({ id: z.string(), status: z.literal('accepted') }),
    z.object({
      id: z.string(),
      status: z.literal('superseded'),
      storedRecord: storedEnvelopeSchema,
    }),
    z.object({ id: z.string(), status: z.literal('rejected'), reason: rejectionReasonSchema }),
  ])
  .meta({ id: 'PushResult' });

export const pushResponseSchema = z
  .object({
    results: z.array(pushResultSchema).meta({ description: 'In request order.' }),
    conflictCopies: z.array(storedEnvelopeSchema),
    previousCursor: z.int().meta({ description: "The owner's latest stamp before this push." }),
    nextCursor: z
      .int()
      .meta({ description: 'A client whose cursor is previousCursor may advance it to this.' }),
    serverTime: timestampSchema,
    syncEpoch: z.string(),
  })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  since: z
    .preprocess(
      (value) => (typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value),
      z.int().min(0),
    )
    .meta({ description: 'The last nextCursor, or 0.', param: { required: true } }),
});

export const pullResponseSchema = z
  .object({
    records: z.array(storedEnvelopeSchema),
    nextCursor: z.int(),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
    keyRevision: z.int(),
    syncEpoch: z.string(),
  })
  .meta({ id: 'PullResponse' });

export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
export type StoredEnvelope = z.infer<typeof storedEnvelopeSchema>;
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
