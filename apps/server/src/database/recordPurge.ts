import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from './connection';
import { addStorageBytes } from './owners';
import { joinUnion } from './recordReads';
import { RECORD_TABLES } from './recordTables';

function matchPurgeable(cutoffMs: number): SQL {
  return sql`deleted_at is not null and ciphertext is not null and server_updated_at <= ${cutoffMs}`;
}

export async function findOwnersToPurge(executor: Executor, cutoffMs: number): Promise<string[]> {
  const queries = Object.values(RECORD_TABLES).map(
    (table) => sql`select owner_id from ${table} where ${matchPurgeable(cutoffMs)}`,
  );
  const { rows } = await executor.execute<{ owner_id: string }>(
    sql`select distinct owner_id from (${joinUnion(queries)}) as purgeable`,
  );
  return rows.map((row) => row.owner_id);
}

/**
 * Reduces expired deletes to markers and returns the blob keys that they referred to.
 * `server_updated_at` is kept: a device that already has the delete needs no second download.
 * The caller holds the owner's lock.
 */
export async function purgeOwnerRecords(
  transaction: Executor,
  ownerId: string,
  cutoffMs: number,
): Promise<string[]> {
  const blobKeys: string[] = [];
  let freedBytes = 0;
  for (const table of Object.values(RECORD_TABLES)) {
    const { rows } = await transaction.execute<{ size_bytes: number; blob_key: string | null }>(sql`
      update ${table} as marker set ciphertext = null, blob_key = null, original_record_id = null
      from (
        select id, octet_length(ciphertext) as size_bytes, blob_key from ${table}
        where owner_id = ${ownerId} and ${matchPurgeable(cutoffMs)}
      ) as expired
      where marker.owner_id = ${ownerId} and marker.id = expired.id
      returning expired.size_bytes, expired.blob_key`);
    for (const row of rows) {
      freedBytes += row.size_bytes;
      if (row.blob_key) blobKeys.push(row.blob_key);
    }
  }
  await addStorageBytes(transaction, ownerId, -freedBytes);
  return blobKeys;
}
