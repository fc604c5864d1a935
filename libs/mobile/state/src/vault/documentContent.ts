import {
  createTemporaryFile,
  decryptBlob,
  downloadBlobIfMissing,
  FileError,
  removeBlob,
  type EncryptedBlob,
  type ProgressListener,
  type StorageContext,
  type TemporaryFile,
} from '@daykeep/core/files';
import {
  decryptVaultText,
  encryptVaultText,
  getVaultKeyId,
  type SecretKey,
} from '@daykeep/core/keys';
import type { CryptoService } from '@daykeep/core/platform';
import { getDocumentFileName, type VaultDocument } from '@daykeep/domain/vault';

export type ContentFields = Pick<VaultDocument, 'locked' | 'content' | 'textCipher'>;

function requireVaultKey(vaultKey: SecretKey | null): SecretKey {
  if (!vaultKey) throw new Error('vaultKey is required for a locked document');
  return vaultKey;
}

/** `content` is a document's text or its file key. */
export function createContentFields(
  crypto: CryptoService,
  content: string,
  locked: boolean,
  vaultKey: SecretKey | null,
): ContentFields {
  if (!locked) return { locked, content, textCipher: null };
  const textCipher = encryptVaultText(crypto, requireVaultKey(vaultKey), content);
  return { locked, content: null, textCipher };
}

/** False for a locked document without its key, which a password reset may have replaced. */
export function canReadDocument(
  { textCipher }: ContentFields,
  vaultKey: SecretKey | null,
): boolean {
  return textCipher === null || getVaultKeyId(textCipher) === vaultKey?.id;
}

/** Returns the document's text or its file key. */
export function readDocumentContent(
  crypto: CryptoService,
  { content, textCipher }: ContentFields,
  vaultKey: SecretKey | null,
): string {
  if (textCipher === null) return content ?? '';
  return decryptVaultText(crypto, requireVaultKey(vaultKey), textCipher);
}

/** Downloads the document's blob if this device lacks it, and passes it to `readBlob`. */
export async function readDocumentBlob<Result>(
  context: StorageContext,
  document: VaultDocument,
  vaultKey: SecretKey | null,
  readBlob: (blob: EncryptedBlob) => Promise<Result>,
  onDownloadProgress?: ProgressListener,
): Promise<Result> {
  const { crypto, syncSettings, blobUploads } = context.database;
  const { blobKey } = document;
  if (!blobKey) throw new FileError('missing');
  const fileKey = readDocumentContent(crypto, document, vaultKey);
  await downloadBlobIfMissing(context, document, onDownloadProgress);
  try {
    return await readBlob({ blobKey, fileKey });
  } catch (error) {
    // Without the damaged copy, the next attempt downloads the server's.
    const isDamaged = error instanceof FileError && error.reason === 'damaged';
    const isOnServer = syncSettings.get().account !== null && !blobUploads.has(blobKey);
    if (isDamaged && isOnServer) await removeBlob(context, blobKey);
    throw error;
  }
}

/** Writes a plaintext copy, named after the document, which the caller must remove. */
export async function createPlaintextCopy(
  context: StorageContext,
  document: VaultDocument,
  vaultKey: SecretKey | null,
  onDownloadProgress?: ProgressListener,
): Promise<TemporaryFile> {
  const { services } = context;
  const fileName = getDocumentFileName(document);
  if (document.kind === 'text') {
    const text = readDocumentContent(services.crypto, document, vaultKey);
    return createTemporaryFile(services, fileName, (path) =>
      services.fileSystem.append(path, services.crypto.toBytes(text, 'utf8')),
    );
  }
  const decrypt = (blob: EncryptedBlob): Promise<TemporaryFile> =>
    decryptBlob(services, blob, fileName);
  return readDocumentBlob(context, document, vaultKey, decrypt, onDownloadProgress);
}
