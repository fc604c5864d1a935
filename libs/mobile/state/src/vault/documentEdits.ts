import type { StorageContext } from '@daykeep/core/files';
import type { SecretKey } from '@daykeep/core/keys';
import type { RecordRepository } from '@daykeep/core/records';
import type { DocumentFormValues, VaultDocument } from '@daykeep/domain/vault';
import { createContentFields, readDocumentContent } from './documentContent';
import { lockDocument, unlockDocument } from './documentLocking';
import { removeRenewalTask, updateRenewalTask } from './renewalTask';

/** `vaultKey` is required if the document is locked before or after the edit. */
export async function saveDocumentEdits(
  context: StorageContext,
  loadedDocument: VaultDocument,
  { text, locked: isLockChosen, ...details }: DocumentFormValues,
  vaultKey: SecretKey | null,
): Promise<void> {
  const { crypto, records } = context.database;
  const { id } = loadedDocument;
  const currentDocument = records.get('document', id) ?? loadedDocument;
  const isLockChanged = isLockChosen !== loadedDocument.locked;
  // An untouched switch must not undo a lock that another device set meanwhile.
  const locked = isLockChanged ? isLockChosen : currentDocument.locked;
  // Ciphertexts always differ, so the plaintext decides whether the text is written.
  const isTextChanged =
    loadedDocument.kind === 'text' &&
    text !== readDocumentContent(crypto, loadedDocument, vaultKey);

  const savedDocument = records.saveEdits('document', loadedDocument, {
    ...details,
    ...(isTextChanged && {
      sizeBytes: crypto.toBytes(text, 'utf8').length,
      ...createContentFields(crypto, text, locked, vaultKey),
    }),
  });
  updateRenewalTask(records, savedDocument, currentDocument);

  if (!isLockChanged) return;
  if (!vaultKey) throw new Error(`vaultKey is required to change the lock of document ${id}`);
  if (locked) await lockDocument(context, id, vaultKey);
  else unlockDocument(context, id, vaultKey);
}

/** Also removes the open renewal task. Returns the function that restores both. */
export function deleteDocument(records: RecordRepository, documentId: string): () => void {
  const restoreTask = removeRenewalTask(records, documentId);
  records.remove('document', documentId);
  return () => {
    records.restore('document', documentId);
    restoreTask();
  };
}

/** Turns a conflict copy into a document of its own. */
export function keepDocumentCopy(records: RecordRepository, copyId: string): void {
  updateRenewalTask(records, records.update('document', copyId, { conflictOfId: undefined }));
}
