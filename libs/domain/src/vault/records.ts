import { z } from 'zod';
import { createTitleSchema, localDateSchema, recordIdSchema } from '../records/fieldSchemas';
import { defineRecord, type RecordWith } from '../records/recordDefinition';

export const folderSchema = z.looseObject({
  name: createTitleSchema(40, 'Give the folder a name.'),
});
export type Folder = RecordWith<typeof folderSchema>;

export const folderDefinition = defineRecord({ schema: folderSchema, isLoadDeferred: () => true });

export const MAX_DOCUMENT_TITLE_LENGTH = 120;

export const documentSchema = z.looseObject({
  folderId: recordIdSchema.nullable().default(null),
  title: createTitleSchema(MAX_DOCUMENT_TITLE_LENGTH, 'Give the document a title.'),
  kind: z.enum(['file', 'text']),
  mime: z.string().nullable().default(null),
  /** Lower case, without the dot. The rest of the file's name is not kept. */
  fileExtension: z.string().nullable().default(null),
  sizeBytes: z.int().min(0),
  locked: z.boolean(),
  expiryDate: localDateSchema.nullable().default(null),
  blobKey: z.guid().nullable().default(null),
  /** The text, or the base64 file key, of a document that is not locked. */
  content: z.string().nullable().default(null),
  /** `content` encrypted with the vault key, for a locked document. */
  textCipher: z.string().nullable().default(null),
});
export type VaultDocument = RecordWith<typeof documentSchema>;

export const documentDefinition = defineRecord({
  schema: documentSchema,
  isLoadDeferred: () => true,
  getBlobKey: ({ blobKey }) => blobKey,
  isStoredUnpaged: () => true,
  keepsConflictCopies: true,
});
