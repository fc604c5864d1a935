import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { BlobLocation } from '../dependencies';
import { ROW_OVERHEAD_BYTES } from '../sync/limits';
import type { Executor } from './connection';
import { addStorageBytes } from './owners';
import { blobs } from './tables';

export type BlobRow = typeof blobs.$inferSelect;

function matchUpload({ ownerId, uploadId }: BlobLocation): SQL | undefined {
  return and(eq(blobs.ownerId, ownerId), eq(blobs.uploadId, uploadId));
}

export function matchStoredBlobs(ownerId: string): SQL | undefined {
  return and(eq(blobs.ownerId, ownerId), sql`${blobs.status} = 'stored'`);
}

export async function findStoredBlobs(
  executor: Executor,
  ownerId: string,
  blobKeys: string[],
): Promise<BlobRow[]> {
  if (blobKeys.length === 0) return [];
  return executor
    .select()
    .from(blobs)
    .where(and(matchStoredBlobs(ownerId), inArray(blobs.blobKey, blobKeys)));
}

/** Restarts the grace period of a stored blob. Returns false if there is none. */
export async function renewStoredBlob(
  executor: Executor,
  ownerId: string,
  blobKey: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(blobs)
    .set({ unreferencedSince: now })
    .where(and(matchStoredBlobs(ownerId), eq(blobs.blobKey, blobKey)));
  return rowCount === 1;
}

export async function insertUpload(
  executor: Executor,
  location: BlobLocation,
  now: Date,
): Promise<void> {
  await executor.insert(blobs).values({ ...location, status: 'uploading', unreferencedSince: now });
}

/** The caller holds the owner's lock. */
export async function markUploadStored(
  transaction: Executor,
  location: BlobLocation,
  sizeBytes: number,
): Promise<void> {
  await transaction.update(blobs).set({ status: 'stored', sizeBytes }).where(matchUpload(location));
  await addStorageBytes(transaction, location.ownerId, sizeBytes + ROW_OVERHEAD_BYTES);
}

/** Leaves a stored blob alone, since a commit whose reply was lost may have succeeded. */
export async function discardUpload(executor: Executor, location: BlobLocation): Promise<void> {
  await executor
    .update(blobs)
    .set({ status: 'discarded' })
    .where(and(matchUpload(location), eq(blobs.status, 'uploading')));
}

/** Discards the owner's stored blobs that meet `condition`. The caller holds the owner's lock. */
export async function discardStoredBlobs(
  transaction: Executor,
  ownerId: string,
  condition?: SQL,
): Promise<void> {
  const rows = await transaction
    .update(blobs)
    .set({ status: 'discarded' })
    .where(and(matchStoredBlobs(ownerId), condition))
    .returning({ sizeBytes: blobs.sizeBytes });
  const freedBytes = rows.reduce((total, row) => total + row.sizeBytes + ROW_OVERHEAD_BYTES, 0);
  if (freedBytes > 0) await addStorageBytes(transaction, ownerId, -freedBytes);
}

/** Of one owner, or of all owners if `ownerId` is omitted. */
export async function findDiscardedBlobs(executor: Executor, ownerId?: string): Promise<BlobRow[]> {
  return executor
    .select()
    .from(blobs)
    .where(and(eq(blobs.status, 'discarded'), ownerId ? eq(blobs.ownerId, ownerId) : undefined));
}

export async function deleteBlobRow(executor: Executor, location: BlobLocation): Promise<void> {
  await executor.delete(blobs).where(matchUpload(location));
}
