import { z } from 'zod';
import { createTextSchema } from '../records/fieldSchemas';
import { documentSchema } from './records';

const MAX_DOCUMENT_TEXT_LENGTH = 100_000;

const { title, folderId, locked, expiryDate } = documentSchema.shape;

/** What the owner chooses for a document. `text` is ignored for a file. */
export const documentFormSchema = z.object({
  title,
  folderId,
  locked,
  expiryDate,
  text: createTextSchema(MAX_DOCUMENT_TEXT_LENGTH),
});
export type DocumentFormInput = z.input<typeof documentFormSchema>;
export type DocumentFormValues = z.output<typeof documentFormSchema>;
