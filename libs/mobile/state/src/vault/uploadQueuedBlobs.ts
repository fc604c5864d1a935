import { getApiErrorCode } from '@daykeep/api-client';
import { getBlobPath, uploadBlob, type StorageContext } from '@daykeep/core/files';
import type { Dispatch } from '@reduxjs/toolkit';
import { syncRequested } from '../sync';
import { uploadPassEnded, uploadProgressed, type UploadFailure } from './uploadsSlice';

/** Tries each queued blob once, so one failure blocks no other upload. Never rejects. */
export async function uploadQueuedBlobs(
  context: StorageContext,
  dispatch: Dispatch,
): Promise<UploadFailure | null> {
  let failure: UploadFailure | null = null;
  for (const blobKey of context.database.blobUploads.list()) {
    if (!canUpload(context)) break;
    try {
      await uploadQueuedBlob(context, blobKey, dispatch);
    } catch (error) {
      failure = getApiErrorCode(error) === 'storage_limit' ? 'storageFull' : 'failed';
    }
  }
  dispatch(uploadPassEnded(failure));
  return failure;
}

function canUpload({ services, database }: StorageContext): boolean {
  const { account, syncEnabled } = database.syncSettings.get();
  return account !== null && syncEnabled && services.networkMonitor.isConnected();
}

async function uploadQueuedBlob(
  context: StorageContext,
  blobKey: string,
  dispatch: Dispatch,
): Promise<void> {
  const { fileSystem } = context.services;
  const { blobUploads } = context.database;
  if (!(await fileSystem.exists(getBlobPath(fileSystem, blobKey)))) {
    // Only another device can supply this blob. The regular sync retries the record; a request
    // now would have the server queue the key again in a tight loop.
    blobUploads.remove(blobKey);
    return;
  }
  const reportProgress = (fraction: number): void => {
    dispatch(uploadProgressed({ blobKey, percent: Math.floor(fraction * 100) }));
  };
  reportProgress(0);
  await uploadBlob(context, blobKey, reportProgress);
  blobUploads.remove(blobKey);
  dispatch(syncRequested());
}
