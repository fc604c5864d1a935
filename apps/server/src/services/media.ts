import { randomUUID } from 'node:crypto';
import {
  deleteBlobRow,
  discardUpload,
  findDiscardedBlobs,
  findStoredBlobs,
  insertUpload,
  markUploadStored,
  renewStoredBlob,
} from '../database/blobs';
import { runTransaction } from '../database/connection';
import { lockActiveOwner, type Owner } from '../database/owners';
import type { BlobLocation, Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { MAX_BLOB_BYTES, ROW_OVERHEAD_BYTES } from '../sync/limits';

export interface BlobContent {
  /** For an upload: the declared length, or 0 if there is none. */
  sizeBytes: number;
  content: AsyncIterable<Buffer>;
}

function checkBlobSize({ settings }: Dependencies, storageBytes: number, sizeBytes: number): void {
  if (sizeBytes > MAX_BLOB_BYTES) {
    throw new ApiError('payload_too_large', `A blob holds at most ${MAX_BLOB_BYTES} bytes.`);
  }
  const { ownerStorageBytes } = settings.syncLimits;
  if (storageBytes + sizeBytes + ROW_OVERHEAD_BYTES > ownerStorageBytes) {
    throw new ApiError('storage_limit', `An account holds at most ${ownerStorageBytes} bytes.`);
  }
}

/** Returns the size written. Stops reading as soon as a limit is exceeded. */
async function writeContent(
  dependencies: Dependencies,
  owner: Owner,
  location: BlobLocation,
  content: AsyncIterable<Buffer>,
): Promise<number> {
  let sizeBytes = 0;
  async function* readWithinLimits(): AsyncGenerator<Buffer> {
    for await (const buffer of content) {
      sizeBytes += buffer.length;
      checkBlobSize(dependencies, owner.storageBytes, sizeBytes);
      yield buffer;
    }
  }
  await dependencies.blobStorage.write(location, readWithinLimits());
  if (sizeBytes === 0) throw new ApiError('invalid_request', 'The blob is empty.');
  return sizeBytes;
}

/** Makes the upload visible, unless a concurrent upload of the same key finished first. */
async function commitUpload(
  dependencies: Dependencies,
  location: BlobLocation,
  sizeBytes: number,
): Promise<void> {
  await runTransaction(dependencies.database, async (transaction) => {
    const { storageBytes } = await lockActiveOwner(transaction, location.ownerId);
    const [existingBlob] = await findStoredBlobs(transaction, location.ownerId, [location.blobKey]);
    if (existingBlob) return;
    checkBlobSize(dependencies, storageBytes, sizeBytes);
    await markUploadStored(transaction, location, sizeBytes);
  });
}

/** Blobs are immutable: for an existing `blobKey` this succeeds without reading the content. */
export async function uploadBlob(
  dependencies: Dependencies,
  owner: Owner,
  blobKey: string,
  upload: BlobContent,
): Promise<void> {
  const { database, clock } = dependencies;
  const now = new Date(clock.now());
  if (await renewStoredBlob(database, owner.id, blobKey, now)) return;
  checkBlobSize(dependencies, owner.storageBytes, upload.sizeBytes);

  const location = { ownerId: owner.id, blobKey, uploadId: randomUUID() };
  await insertUpload(database, location, now);
  try {
    const sizeBytes = await writeContent(dependencies, owner, location, upload.content);
    await commitUpload(dependencies, location, sizeBytes);
  } finally {
    await discardUpload(database, location);
    await removeDiscardedBlobs(dependencies, owner.id);
  }
}

/** Content that is removed during a download must abort the response, not leave it waiting. */
async function* requireLength(
  content: AsyncIterable<Buffer>,
  expectedBytes: number,
): AsyncGenerator<Buffer> {
  let actualBytes = 0;
  for await (const buffer of content) {
    actualBytes += buffer.length;
    yield buffer;
  }
  if (actualBytes !== expectedBytes) {
    throw new RangeError(`Read ${actualBytes} bytes of a blob of ${expectedBytes} bytes`);
  }
}

export async function openBlob(
  { database, blobStorage }: Dependencies,
  owner: Owner,
  blobKey: string,
): Promise<BlobContent> {
  const [blob] = await findStoredBlobs(database, owner.id, [blobKey]);
  if (!blob) throw new ApiError('blob_not_found', 'No blob has this blobKey.');
  return {
    sizeBytes: blob.sizeBytes,
    content: requireLength(blobStorage.read(blob), blob.sizeBytes),
  };
}

/** Removes content before its row, so that an interrupted removal is repeated later. */
export async function removeDiscardedBlobs(
  { database, blobStorage }: Dependencies,
  ownerId?: string,
): Promise<void> {
  for (const blob of await findDiscardedBlobs(database, ownerId)) {
    await blobStorage.remove(blob);
    await deleteBlobRow(database, blob);
  }
}
