import {
  discardTemporaryPath,
  encryptFile,
  FileError,
  type StorageContext,
} from '@daykeep/core/files';
import type { SecretKey } from '@daykeep/core/keys';
import type { FileSystem, PickedFile } from '@daykeep/core/platform';
import type { RecordRepository } from '@daykeep/core/records';
import type { RecordInput } from '@daykeep/domain/records';
import {
  getFileExtension,
  getTitleFromFileName,
  MAX_FILE_BYTES,
  type DocumentFormValues,
  type VaultDocument,
} from '@daykeep/domain/vault';
import { commitBlob } from './commitBlob';
import { createContentFields } from './documentContent';
import { updateRenewalTask } from './renewalTask';

/** Measures the copy, since pickers can omit the size. Rejects with the reason `tooLarge`. */
export async function measurePickedFile(fileSystem: FileSystem, file: PickedFile): Promise<number> {
  const sizeBytes = await fileSystem.getSize(file.path);
  if (sizeBytes > MAX_FILE_BYTES) throw new FileError('tooLarge');
  return sizeBytes;
}

/**
 * Encrypts `file` into the vault and removes the picked copy. On failure nothing is saved, and
 * the copy stays for another attempt. A locked document needs `vaultKey`.
 */
export async function createFileDocument(
  context: StorageContext,
  file: PickedFile,
  details: Partial<Omit<DocumentFormValues, 'text'>> = {},
  vaultKey: SecretKey | null = null,
): Promise<VaultDocument> {
  const { services, database } = context;
  const { title = getTitleFromFileName(file.name), folderId, expiryDate, locked = false } = details;
  const sizeBytes = await measurePickedFile(services.fileSystem, file);
  const { blobKey, fileKey } = await encryptFile(services, file.path);
  const document = await commitBlob(context, blobKey, () =>
    createDocument(database.records, {
      title,
      folderId,
      expiryDate,
      kind: 'file',
      mime: file.mimeType,
      fileExtension: getFileExtension(file.name),
      sizeBytes,
      blobKey,
      ...createContentFields(services.crypto, fileKey, locked, vaultKey),
    }),
  );
  await discardTemporaryPath(services.fileSystem, file.path);
  return document;
}

export function createTextDocument(
  { database: { crypto, records } }: StorageContext,
  { text, locked, ...details }: DocumentFormValues,
  vaultKey: SecretKey | null = null,
): VaultDocument {
  return createDocument(records, {
    ...details,
    kind: 'text',
    mime: 'text/plain',
    fileExtension: 'txt',
    sizeBytes: crypto.toBytes(text, 'utf8').length,
    ...createContentFields(crypto, text, locked, vaultKey),
  });
}

function createDocument(records: RecordRepository, input: RecordInput<'document'>): VaultDocument {
  const document = records.create('document', input);
  try {
    updateRenewalTask(records, document);
  } catch {
    // The document is saved, so a failure here must not remove its blob or invite a second save.
    // Its next edit creates the task.
  }
  return document;
}
