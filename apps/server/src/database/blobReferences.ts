import { and, eq, lte, not, or, sql } from 'drizzle-orm';
import { discardStoredBlobs, matchStoredBlobs } from './blobs';
import type { Executor } from './connection';
import { joinUnion } from './recordReads';
import { RECORD_TABLES } from './recordTables';
import { blobs } from './tables';

/** True for a `blobs` row that an unpurged record refers to. */
const isReferenced = sql`exists (${joinUnion(
  Object.values(RECORD_TABLES).map(
    (table) =>
      sql`select from ${table} where owner_id = blobs.owner_id and blob_key = blobs.blob_key`,
  ),
)})`;

/** True when `unreferenced_since` no longer agrees with the records. */
const hasStaleMark = sql`(${blobs.unreferencedSince} is not null) = ${isReferenced}`;

export async function findOwnersToSweep(executor: Executor, cutoff: Date): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ ownerId: blobs.ownerId })
    .from(blobs)
    .where(and(eq(blobs.status, 'stored'), or(lte(blobs.unreferencedSince, cutoff), hasStaleMark)));
  return rows.map(({ ownerId }) => ownerId);
}

/** Discards blobs that have been unreferenced since `cutoff`. The caller holds the owner's lock. */
export async function sweepOwnerBlobs(
  transaction: Executor,
  ownerId: string,
  now: Date,
  cutoff: Date,
): Promise<void> {
  await transaction
    .update(blobs)
    .set({
      unreferencedSince: sql`case when ${blobs.unreferencedSince} is null then ${now.toISOString()}::timestamptz end`,
    })
    .where(and(matchStoredBlobs(ownerId), hasStaleMark));
  await discardStoredBlobs(transaction, ownerId, lte(blobs.unreferencedSince, cutoff));
}

/** Discards those of `blobKeys` that no record refers to. The caller holds the owner's lock. */
export async function discardUnreferencedBlobs(
  transaction: Executor,
  ownerId: string,
  blobKeys: string[],
): Promise<void> {
  if (blobKeys.length === 0) return;
  const hasKey = sql`${blobs.blobKey} = any(${sql.param(blobKeys)}::uuid[])`;
  await discardStoredBlobs(transaction, ownerId, and(hasKey, not(isReferenced)));
}

/** Discards uploads that began before `cutoff` on an instance that then stopped. */
export async function discardAbandonedUploads(executor: Executor, cutoff: Date): Promise<void> {
  await executor
    .update(blobs)
    .set({ status: 'discarded' })
    .where(and(eq(blobs.status, 'uploading'), lte(blobs.unreferencedSince, cutoff)));
}
