import { recordIdSchema } from '@daykeep/domain/records';
import type { FileSystem } from '../platform';
import {
  openEncryptedFile,
  openPlainFile,
  writeEncryptedFile,
  writePlainFile,
  type ChunkSource,
  type FileServices,
} from './fileCipher';
import { createTemporaryFile, type TemporaryFile } from './temporaryFiles';

const FILE_KEY_BYTES = 32;

/** An encrypted file in the blob directory, with the base64 key that decrypts it. */
export interface EncryptedBlob {
  blobKey: string;
  fileKey: string;
}

export function getBlobDirectory({ dataDirectory }: FileSystem): string {
  return `${dataDirectory}/blobs`;
}

/** Throws unless `blobKey` is a UUID, so that it cannot name any other path. */
export function getBlobPath(fileSystem: FileSystem, blobKey: string): string {
  if (!recordIdSchema.safeParse(blobKey).success) throw new Error('blobKey is not a UUID');
  return `${getBlobDirectory(fileSystem)}/${blobKey}`;
}

/** The blob appears only once `writeFile` has resolved, so it is never partial. */
export async function storeBlob(
  services: FileServices,
  blobKey: string,
  writeFile: (path: string) => Promise<void>,
): Promise<void> {
  const { fileSystem } = services;
  const blobPath = getBlobPath(fileSystem, blobKey);
  const stagedFile = await createTemporaryFile(services, 'blob', writeFile);
  try {
    await fileSystem.createDirectory(getBlobDirectory(fileSystem));
    // A concurrent download of the same immutable blob may have finished first.
    if (!(await fileSystem.exists(blobPath))) await fileSystem.move(stagedFile.path, blobPath);
  } finally {
    await stagedFile.remove();
  }
}

export async function encryptFile(services: FileServices, path: string): Promise<EncryptedBlob> {
  return createBlob(services, await openPlainFile(services, path));
}

/** Copies `blob` under a new `blobKey` and file key. No plaintext reaches the disk. */
export async function reencryptBlob(
  services: FileServices,
  blob: EncryptedBlob,
): Promise<EncryptedBlob> {
  return createBlob(services, await openBlob(services, blob));
}

export async function decryptBlob(
  services: FileServices,
  blob: EncryptedBlob,
  fileName: string,
): Promise<TemporaryFile> {
  const source = await openBlob(services, blob);
  return createTemporaryFile(services, fileName, (path) => writePlainFile(services, source, path));
}

function openBlob(services: FileServices, blob: EncryptedBlob): Promise<ChunkSource> {
  const path = getBlobPath(services.fileSystem, blob.blobKey);
  return openEncryptedFile(services, path, services.crypto.toBytes(blob.fileKey, 'base64'));
}

async function createBlob(services: FileServices, source: ChunkSource): Promise<EncryptedBlob> {
  const { crypto } = services;
  const blobKey = crypto.createUuid();
  const fileKey = crypto.getRandomBytes(FILE_KEY_BYTES);
  await storeBlob(services, blobKey, (path) => writeEncryptedFile(services, source, path, fileKey));
  return { blobKey, fileKey: crypto.toText(fileKey, 'base64') };
}
