import { sql } from 'drizzle-orm';
import type { Executor } from './connection';
import { syncEpoch } from './tables';

/**
 * The current epoch, or null after a restore. Two properties of PostgreSQL reveal one:
 * - The table is unlogged, so crash recovery, a base backup and a promoted standby leave it empty.
 * - `origin` names the table and the transaction that wrote the row. Loading a dump inserts the
 *   row again, so its system columns no longer match.
 */
export const currentSyncEpoch = sql<string | null>`(
  select epoch from sync_epoch where origin = sync_epoch.tableoid || ':' || sync_epoch.xmin
)`;

const currentOrigin = sql`'sync_epoch'::regclass::oid || ':' || pg_current_xact_id()::xid`;

/** Starts an epoch unless another request already has, and returns the current one. */
export async function ensureSyncEpoch(executor: Executor): Promise<string> {
  const [row] = await executor
    .insert(syncEpoch)
    .values({ epoch: sql`gen_random_uuid()`, origin: currentOrigin })
    .onConflictDoUpdate({
      target: syncEpoch.isSingleton,
      set: {
        epoch: sql`case when sync_epoch.origin = sync_epoch.tableoid || ':' || sync_epoch.xmin
          then sync_epoch.epoch else excluded.epoch end`,
        origin: sql`excluded.origin`,
      },
    })
    .returning();
  if (!row) throw new Error('The sync_epoch upsert returned no row');
  return row.epoch;
}

export async function resetSyncEpoch(executor: Executor): Promise<string> {
  await executor.delete(syncEpoch);
  return ensureSyncEpoch(executor);
}
