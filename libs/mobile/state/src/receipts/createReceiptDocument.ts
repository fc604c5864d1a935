import type { StorageContext } from '@daykeep/core/files';
import type { PickedFile } from '@daykeep/core/platform';
import type { Transaction } from '@daykeep/domain/finance';
import type { DateFormatter } from '@daykeep/domain/formatting';
import { findChunkEnd } from '@daykeep/domain/text';
import { MAX_DOCUMENT_TITLE_LENGTH, type VaultDocument } from '@daykeep/domain/vault';
import { createFileDocument } from '../vault';

/** Encrypts `file` into the vault under a title that identifies its transaction. */
export function createReceiptDocument(
  context: StorageContext,
  file: PickedFile,
  { date, note }: Pick<Transaction, 'date' | 'note'>,
  { formatDate }: DateFormatter,
): Promise<VaultDocument> {
  const title = ['Receipt', formatDate(date, 'dayMonthYear'), note].filter(Boolean).join(' · ');
  return createFileDocument(context, file, {
    title: title.slice(0, findChunkEnd(title, 0, MAX_DOCUMENT_TITLE_LENGTH)),
  });
}
