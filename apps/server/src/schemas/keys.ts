import { z } from 'zod';

/** Printable ASCII that only devices interpret. */
const opaqueValueSchema = z
  .string()
  .regex(/^[!-~]+$/)
  .max(1024);
const positiveIntegerSchema = z.int32().min(1);

export const keyBundleSchema = z
  .object({
    syncKeyId: opaqueValueSchema,
    vaultKeyId: opaqueValueSchema,
    revision: positiveIntegerSchema,
    kdf: z.object({
      salt: opaqueValueSchema,
      memoryKib: positiveIntegerSchema,
      passes: positiveIntegerSchema,
      parallelism: positiveIntegerSchema,
    }),
    wrappedSyncKey: opaqueValueSchema,
    wrappedVaultKey: opaqueValueSchema,
    mac: opaqueValueSchema,
  })
  .meta({ id: 'KeyBundle' });

export type KeyBundle = z.infer<typeof keyBundleSchema>;
