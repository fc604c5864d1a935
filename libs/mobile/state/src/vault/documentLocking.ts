import { reencryptBlob, removeBlobIfUnreferenced, type StorageContext } from '@daykeep/core/files';
import type { SecretKey } from '@daykeep/core/keys';
import type { RecordStore } from '@daykeep/core/records';
import { commitBlob } from './commitBlob';
import { createContentFields, readDocumentBlob, readDocumentContent } from './documentContent';

/** Locks the conflict copies first, so that a failure never shows a partial lock as complete. */
export async function lockDocument(
  context: StorageContext,
  documentId: string,
  vaultKey: SecretKey,
): Promise<void> {
  const copyIds = listConflictCopyIds(context.database.store, documentId);
  for (const id of [...copyIds, documentId]) await lockVersion(context, id, vaultKey);
}

export function unlockDocument(
  { database: { crypto, records } }: StorageContext,
  documentId: string,
  vaultKey: SecretKey,
): void {
  const document = records.get('document', documentId);
  if (!document?.locked) return;
  const content = readDocumentContent(crypto, document, vaultKey);
  records.update('document', documentId, createContentFields(crypto, content, false, null));
}

function listConflictCopyIds(store: RecordStore, documentId: string): string[] {
  return store
    .listBlobEntries()
    .filter(({ record }) => record.conflictOfId === documentId)
    .map(({ record }) => record.id);
}

async function lockVersion(
  context: StorageContext,
  id: string,
  vaultKey: SecretKey,
): Promise<void> {
  const { crypto, records } = context.database;
  const document = records.get('document', id);
  if (!document || document.locked) return;
  if (!document.blobKey) {
    const text = readDocumentContent(crypto, document, null);
    records.update('document', id, createContentFields(crypto, text, true, vaultKey));
    return;
  }
  // Earlier versions of the record hold the file key without the vault key, so it is replaced.
  const { blobKey, fileKey } = await readDocumentBlob(context, document, null, (blob) =>
    reencryptBlob(context.services, blob),
  );
  const contentFields = createContentFields(crypto, fileKey, true, vaultKey);
  await commitBlob(context, blobKey, () =>
    records.update('document', id, { blobKey, ...contentFields }),
  );
  await removeBlobIfUnreferenced(context, document.blobKey);
}
