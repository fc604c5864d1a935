import { getApiErrorCode, type ApiErrorCode } from '@daykeep/api-client';
import type { VaultDocument } from '@daykeep/domain/vault';
import type { LocalDatabase } from '../database';
import type { PlatformServices } from '../platform';
import { getBlobPath, storeBlob } from './blobFiles';
import { getEncryptedSize } from './fileCipher';
import { FileError, type FileErrorReason } from './FileError';

const REASONS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, FileErrorReason>> = {
  blob_not_found: 'missing',
  account_deleted: 'missing',
  unauthorized: 'signInRequired',
};

/** A `Runtime` has this shape. */
export interface StorageContext {
  services: PlatformServices;
  database: LocalDatabase;
}

export type ProgressListener = (fraction: number) => void;

export function uploadBlob(
  { services: { fileSystem }, database }: StorageContext,
  blobKey: string,
  onProgress: ProgressListener,
): Promise<void> {
  const path = getBlobPath(fileSystem, blobKey);
  return database.api.transferMedia(blobKey, (request) =>
    fileSystem.upload({ ...request, path, onProgress }),
  );
}

/** Resolves to the path of the document's encrypted blob. Needs no key. */
export async function downloadBlobIfMissing(
  { services, database }: StorageContext,
  { blobKey, sizeBytes }: Pick<VaultDocument, 'blobKey' | 'sizeBytes'>,
  onProgress?: ProgressListener,
): Promise<string> {
  const { fileSystem, networkMonitor } = services;
  if (!blobKey) throw new FileError('missing');
  const blobPath = getBlobPath(fileSystem, blobKey);
  if (await fileSystem.exists(blobPath)) return blobPath;
  if (!database.syncSettings.get().account) throw new FileError('missing');
  if (!networkMonitor.isConnected()) throw new FileError('offline');

  await storeBlob(services, blobKey, async (path) => {
    await database.api
      .transferMedia(blobKey, (request) => fileSystem.download({ ...request, path, onProgress }))
      .catch(throwDownloadError);
    const isComplete = (await fileSystem.getSize(path)) === getEncryptedSize(sizeBytes);
    if (!isComplete) throw new FileError('damaged');
  });
  return blobPath;
}

function throwDownloadError(error: unknown): never {
  const errorCode = getApiErrorCode(error);
  throw new FileError((errorCode && REASONS_BY_ERROR_CODE[errorCode]) ?? 'downloadFailed');
}
