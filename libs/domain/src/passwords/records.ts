import { z } from 'zod';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const passwordEntrySchema = z.looseObject({
  /** The whole entry, title and site included, encrypted with the vault key. */
  passwordCipher: z.string(),
});
export type PasswordEntry = RecordWith<typeof passwordEntrySchema>;

export const passwordEntryDefinition = defineRecord({
  schema: passwordEntrySchema,
  isLoadDeferred: () => true,
  isStoredUnpaged: () => true,
  keepsConflictCopies: true,
});
