import type { VaultDocument } from '@daykeep/domain/vault';
import {
  downloadBlobIfMissing,
  FileError,
  getBlobPath,
  type FileErrorReason,
  type StorageContext,
} from '../files';
import type { RecordEntry } from '../records';
import { throwIfAborted } from '../scheduling';
import { UnavailableFilesError } from './BackupError';
import type { BackupJobOptions } from './BackupJobOptions';

/**
 * Downloads the blobs of live documents that the device lacks, and resolves to the size of every
 * blob by its key. The blob of a deleted document is included only if it is on the device.
 */
export async function collectBlobs(
  context: StorageContext,
  entries: readonly RecordEntry[],
  options: BackupJobOptions,
): Promise<Map<string, number>> {
  const { fileSystem } = context.services;
  const documents = entries
    .filter(({ type }) => type === 'document')
    .map(({ record }) => record as VaultDocument);
  const liveDocuments = documents.filter(({ blobKey, deletedAt }) => blobKey && !deletedAt);
  await downloadMissingBlobs(context, liveDocuments, options);

  const byteCountsByBlobKey = new Map<string, number>();
  for (const { blobKey, deletedAt } of documents) {
    if (!blobKey) continue;
    const path = getBlobPath(fileSystem, blobKey);
    if (deletedAt && !(await fileSystem.exists(path))) continue;
    byteCountsByBlobKey.set(blobKey, await fileSystem.getSize(path));
  }
  return byteCountsByBlobKey;
}

async function downloadMissingBlobs(
  context: StorageContext,
  documents: readonly VaultDocument[],
  { signal, onProgress }: BackupJobOptions,
): Promise<void> {
  const unavailableTitles: string[] = [];
  let firstReason: FileErrorReason | undefined;
  for (const [index, document] of documents.entries()) {
    throwIfAborted(signal);
    try {
      await downloadBlobIfMissing(context, document, (fraction) =>
        onProgress?.('downloading', (index + fraction) / documents.length),
      );
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      unavailableTitles.push(document.title);
      firstReason ??= error.reason;
    }
  }
  if (firstReason) throw new UnavailableFilesError(unavailableTitles, firstReason);
}
