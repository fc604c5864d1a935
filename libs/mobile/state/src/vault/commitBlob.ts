import { removeBlob, type StorageContext } from '@daykeep/core/files';

/** Queues a new blob and writes the record that refers to it. On failure the blob is removed. */
export async function commitBlob<Result>(
  context: StorageContext,
  blobKey: string,
  writeRecord: () => Result,
): Promise<Result> {
  try {
    // Queued first, so that sync never pushes the record ahead of its blob.
    context.database.blobUploads.add(blobKey);
    return writeRecord();
  } catch (error) {
    await removeBlob(context, blobKey).catch(() => undefined);
    throw error;
  }
}
